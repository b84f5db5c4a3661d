import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat.js';
import { spacing } from '../../theme/tokens.js';
import OverlapBanner from '../approvals/OverlapBanner.js';
import RequestStatusPill from '../common/RequestStatusPill.js';
import TimezoneNote from '../common/TimezoneNote.js';
import AppText from '../ui/AppText.js';
import ListGroup from '../ui/ListGroup.js';
import ListRow from '../ui/ListRow.js';
import SectionHeader from '../ui/SectionHeader.js';
import AttachmentRow from './AttachmentRow.js';
import BalanceRow from './BalanceRow.js';
import { APPEARANCE_BY_KIND } from './leaveAppearance.js';
import NoApproverBanner from './NoApproverBanner.js';
import RequestHistory from './RequestHistory.js';

export default function LeaveRequestDetails({ request }) {
    const { t } = useTranslation();
    const { formatDates, formatHalfDays } = useLeaveFormat();
    const durationLabels = [
        t('leave.workingDays', { count: request.days }),
        formatHalfDays(request),
    ];
    return (
        <>
            <ListGroup>
                <ListRow
                    {...APPEARANCE_BY_KIND[request.leaveKind]}
                    title={request.leaveTypeName}
                    subtitle={request.fullName}
                    trailing={<RequestStatusPill status={request.status} />}
                />
                <View accessible tabIndex={0} style={styles.period}>
                    <AppText variant="headline">{formatDates(request)}</AppText>
                    <AppText color="textSecondary">
                        {durationLabels.filter(Boolean).join(' · ')}
                    </AppText>
                    {request.note !== '' && (
                        <AppText style={styles.note}>
                            {t('leave.quote', { text: request.note })}
                        </AppText>
                    )}
                </View>
                {request.attachmentName !== null && <AttachmentRow request={request} />}
            </ListGroup>
            {request.overlap && <OverlapBanner overlap={request.overlap} />}
            {request.status === 'pending' && request.approverName === null && <NoApproverBanner />}
            {request.balances.length > 0 && (
                <ListGroup>
                    {request.balances.map(balance => (
                        <BalanceRow
                            key={balance.year}
                            title={t('leave.balance.title', { year: balance.year })}
                            kind={request.leaveKind}
                            balance={balance}
                        />
                    ))}
                </ListGroup>
            )}
            <SectionHeader title={t('leave.detail.history')} />
            <RequestHistory request={request} />
            <TimezoneNote />
        </>
    );
}

const styles = StyleSheet.create({
    period: { gap: 2, padding: 14 },
    note: { marginTop: spacing.sm },
});
