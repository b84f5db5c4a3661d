import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import { correctionsApi } from '../../store/history/corrections.api.js';
import { getFirstName } from '../../utils/names.js';
import { showToast } from '../../utils/toast.js';
import ApprovalCardHeader from '../approvals/ApprovalCardHeader.js';
import DecisionControls from '../approvals/DecisionControls.js';
import AppText from '../ui/AppText.js';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import CorrectionComparison from './CorrectionComparison.js';

/** What a correction request changes and why, with the decision controls for its approver. */
export default function CorrectionCard({ correction, onHeaderPress }) {
    const { t } = useTranslation();
    const { employee } = useProfile();
    const { formatRelativeDate } = useFormat();
    const [decideCorrection] = correctionsApi.useDecideCorrectionMutation();
    const { id, date, recordedEvents, proposedEvents, employeeName } = correction;
    const isOwn = correction.employeeId === employee.id;
    const canDecide = correction.status === 'pending' && correction.approverId === employee.id;

    async function handleDecide(decision) {
        await decideCorrection({ id, ...decision }).unwrap();
        showToast({ title: t(`history.toast.${decision.status}`), message: employeeName });
    }

    return (
        <Card>
            <ApprovalCardHeader
                fullName={employeeName}
                subtitle={formatRelativeDate(date, 'long')}
                label={t('history.correction')}
                tone="schedule"
                onPress={onHeaderPress}
            />
            <CorrectionComparison
                date={date}
                recordedEvents={recordedEvents}
                proposedEvents={proposedEvents}
                now={correction.createdAt}
            />
            <AppText>{t('history.quote', { text: correction.reason })}</AppText>
            {correction.isOutdated && (
                <Banner
                    tone="warning"
                    icon="alert-outline"
                    message={t(isOwn ? 'history.outdated.own' : 'history.outdated.other', {
                        name: getFirstName(employeeName),
                    })}
                />
            )}
            {canDecide && <DecisionControls key={id} onDecide={handleDecide} />}
        </Card>
    );
}
