import { capitalizeText } from '@noonbell/domain/format.js';
import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLeaveFormat } from '../../hooks/leave/useLeaveFormat.js';
import { TOUCH_TARGET } from '../../theme/tokens.js';
import AttachmentRow from '../leave/AttachmentRow.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import ApprovalCardHeader from './ApprovalCardHeader.js';
import LeaveDecisionControls from './LeaveDecisionControls.js';
import OverlapBanner from './OverlapBanner.js';

/** A leave request in the Approvals list. Its header opens the details. */
function LeaveApprovalCard({ request }) {
    const { t } = useTranslation();
    const navigation = useNavigation();
    const { formatHalfDays, formatRequestSummary } = useLeaveFormat();
    const subtitleLines = [formatRequestSummary(request), capitalizeText(formatHalfDays(request))];
    return (
        <Card>
            <ApprovalCardHeader
                fullName={request.fullName}
                subtitle={subtitleLines.filter(Boolean).join('\n')}
                label={request.leaveTypeName}
                tone="leave"
                onPress={() => navigation.navigate('LeaveRequestDetail', { id: request.id })}
            />
            {request.note !== '' && (
                <AppText numberOfLines={4}>{t('leave.quote', { text: request.note })}</AppText>
            )}
            {request.attachmentName !== null && (
                <AttachmentRow request={request} style={styles.attachment} />
            )}
            <OverlapBanner overlap={request.overlap} />
            <LeaveDecisionControls request={request} />
        </Card>
    );
}

export default memo(LeaveApprovalCard);

const styles = StyleSheet.create({
    attachment: { minHeight: TOUCH_TARGET, paddingHorizontal: 0, paddingVertical: 0 },
});
