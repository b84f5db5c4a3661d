import { useTranslation } from 'react-i18next';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat.js';
import { leaveApi } from '../../store/leave/leave.api.js';
import CancelRequestButton from '../common/CancelRequestButton.js';

export default function CancelLeaveButton({ request }) {
    const { t } = useTranslation();
    const { formatDates } = useLeaveFormat();
    const [cancelRequest, { isLoading }] = leaveApi.useCancelLeaveRequestMutation();
    return (
        <CancelRequestButton
            label={t('leave.cancel.action')}
            title={t('leave.cancel.title')}
            message={t('leave.cancel.message', { dates: formatDates(request) })}
            confirmLabel={t('leave.cancel.confirm')}
            cancelLabel={t('leave.cancel.keep')}
            successTitle={t('leave.cancel.done')}
            isLoading={isLoading}
            cancelRequest={() => cancelRequest(request.id)}
        />
    );
}
