import { useTranslation } from 'react-i18next';
import { leaveApi } from '../../store/leave/leave.api.js';
import { showErrorToast, showToast } from '../../utils/toast.js';
import DecisionControls from './DecisionControls.js';

// After these refusals the request leaves the screen, so the controls could not show them.
const FINAL_ERROR_CODES = ['leave_not_pending', 'not_found'];

export default function LeaveDecisionControls({ request }) {
    const { t } = useTranslation();
    const [decideRequest] = leaveApi.useDecideLeaveRequestMutation();

    async function handleDecide(decision) {
        const { error } = await decideRequest({ id: request.id, ...decision });
        if (!error) {
            showToast({
                title: t(`approvals.decided.${decision.status}`),
                message: request.fullName,
            });
        } else if (FINAL_ERROR_CODES.includes(error.code)) {
            showErrorToast(error);
        } else {
            throw error;
        }
    }

    // The list recycles its cards, so the key keeps a typed reason with its request.
    return <DecisionControls key={request.id} onDecide={handleDecide} />;
}
