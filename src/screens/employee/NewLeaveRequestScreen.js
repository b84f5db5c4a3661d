import { useTranslation } from 'react-i18next';
import QueryView from '../../components/common/QueryView.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import LeaveRequestForm from '../../components/leave/LeaveRequestForm.js';
import NoLeaveTypesMessage from '../../components/leave/NoLeaveTypesMessage.js';
import { useLeaveSummary } from '../../hooks/leave/useLeaveSummary.js';

export default function NewLeaveRequestScreen() {
    const { t } = useTranslation();
    const query = useLeaveSummary();
    const summary = query.data;
    if (summary?.leaveTypes.length > 0) {
        return <LeaveRequestForm leaveTypes={summary.leaveTypes} balances={summary.balances} />;
    }
    return (
        <ScreenLayout title={t('leave.newRequest')}>
            <QueryView query={query}>{() => <NoLeaveTypesMessage />}</QueryView>
        </ScreenLayout>
    );
}
