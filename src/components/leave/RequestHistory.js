import { toZonedDate } from '@noonbell/domain/dates.js';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useProfile } from '../../hooks/useProfile.js';
import AppText from '../ui/AppText.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';

/** What has happened to a leave request, oldest first. */
export default function RequestHistory({ request }) {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const { formatRelativeDate, formatTime } = useFormat();
    const { status, approverName, decidedByName, decisionReason } = request;
    const isRejected = status === 'rejected';

    function formatInstant(instant) {
        return (
            instant &&
            `${formatRelativeDate(toZonedDate(instant, timezone))} · ${formatTime(instant)}`
        );
    }

    return (
        <ListGroup>
            <ListRow
                icon="send-outline"
                tone="neutral"
                title={t('leave.detail.requested')}
                subtitle={formatInstant(request.createdAt)}
            />
            {status === 'pending' && approverName !== null && (
                <ListRow
                    icon="timer-sand"
                    tone="warning"
                    title={t('leave.waitingFor', { name: approverName })}
                />
            )}
            {decidedByName !== null && (
                <ListRow
                    icon={isRejected ? 'close' : 'check'}
                    tone={isRejected ? 'danger' : 'success'}
                    title={t(isRejected ? 'leave.detail.rejectedBy' : 'leave.detail.approvedBy', {
                        name: decidedByName,
                    })}
                    subtitle={formatInstant(request.decidedAt)}
                >
                    {Boolean(decisionReason) && (
                        <AppText>{t('leave.quote', { text: decisionReason })}</AppText>
                    )}
                </ListRow>
            )}
            {status === 'cancelled' && (
                <ListRow
                    icon="cancel"
                    tone="neutral"
                    title={t('leave.detail.cancelledBy', { name: request.fullName })}
                    subtitle={formatInstant(request.cancelledAt)}
                />
            )}
        </ListGroup>
    );
}
