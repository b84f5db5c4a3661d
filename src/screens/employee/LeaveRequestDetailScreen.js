import { canCancelLeave } from '@noonbell/domain/leave.js';
import { useTranslation } from 'react-i18next';
import LeaveDecisionControls from '../../components/approvals/LeaveDecisionControls.js';
import QueryView from '../../components/common/QueryView.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import CancelLeaveButton from '../../components/leave/CancelLeaveButton.js';
import LeaveRequestDetails from '../../components/leave/LeaveRequestDetails.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { leaveApi } from '../../store/leave/leave.api.js';

export default function LeaveRequestDetailScreen({ route }) {
    const { t } = useTranslation();
    const { employee } = useProfile();
    const today = useToday();
    const query = useCachedQuery(leaveApi.endpoints.getLeaveRequest, route.params.id);

    // The server shows a request only to its requester and its approver.
    function renderActions(request) {
        if (request.employeeId === employee.id) {
            return canCancelLeave(request, today) && <CancelLeaveButton request={request} />;
        }
        return request.status === 'pending' && <LeaveDecisionControls request={request} />;
    }

    return (
        <ScreenLayout
            title={t('leave.detail.title')}
            footer={query.data && renderActions(query.data)}
            onRefresh={query.refetch}
        >
            <QueryView query={query}>
                {request => <LeaveRequestDetails request={request} />}
            </QueryView>
        </ScreenLayout>
    );
}
