import { useTranslation } from 'react-i18next';
import StatusPill from '../ui/StatusPill.js';

const TONES_BY_STATUS = {
    pending: 'warning',
    approved: 'success',
    rejected: 'danger',
    cancelled: 'neutral',
};

/** The status of a leave request or a correction request. */
export default function RequestStatusPill({ status }) {
    const { t } = useTranslation();
    return <StatusPill label={t(`common.status.${status}`)} tone={TONES_BY_STATUS[status]} />;
}
