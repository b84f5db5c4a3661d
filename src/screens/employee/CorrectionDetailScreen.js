import { useTranslation } from 'react-i18next';
import QueryView from '../../components/common/QueryView.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import TimezoneNote from '../../components/common/TimezoneNote.js';
import CorrectionCard from '../../components/history/CorrectionCard.js';
import PendingCorrectionActions from '../../components/history/PendingCorrectionActions.js';
import Banner from '../../components/ui/Banner.js';
import ListGroup from '../../components/ui/ListGroup.js';
import ListRow from '../../components/ui/ListRow.js';
import { useHistoryFormat } from '../../hooks/history/useHistoryFormat.js';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useProfile } from '../../hooks/useProfile.js';
import { correctionsApi } from '../../store/history/corrections.api.js';

const STATUS_APPEARANCE = {
    pending: { tone: 'warning', icon: 'timer-sand' },
    approved: { tone: 'success', icon: 'check-circle-outline' },
    rejected: { tone: 'danger', icon: 'close-circle-outline' },
    cancelled: { tone: 'neutral', icon: 'cancel' },
};

export default function CorrectionDetailScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { employee } = useProfile();
    const { formatCorrectionStatus, formatDateTime } = useHistoryFormat();
    const query = useCachedQuery(correctionsApi.endpoints.getCorrection, route.params.id);
    const isOwn = query.data?.employeeId === employee.id;
    const isEditable = isOwn && query.data.status === 'pending';

    function renderCorrection(correction) {
        const { date, status, employeeId, employeeName, decisionReason } = correction;
        const person = isOwn ? {} : { employeeId, fullName: employeeName };
        const statusLines = [
            formatCorrectionStatus(correction),
            decisionReason && t('history.quote', { text: decisionReason }),
        ];
        return (
            <>
                <Banner
                    {...STATUS_APPEARANCE[status]}
                    title={t(`common.status.${status}`)}
                    message={statusLines.filter(Boolean).join('\n')}
                />
                <CorrectionCard correction={correction} />
                <TimezoneNote />
                <ListGroup>
                    <ListRow
                        icon="send-outline"
                        tone="neutral"
                        title={t('history.sent')}
                        subtitle={formatDateTime(correction.createdAt)}
                    />
                    <ListRow
                        icon="timeline-clock-outline"
                        title={t('history.openDay')}
                        subtitle={t('history.openDayHint')}
                        onPress={() => navigation.navigate('WorkDay', { ...person, date })}
                    />
                </ListGroup>
            </>
        );
    }

    return (
        <ScreenLayout
            title={t('history.correction')}
            footer={isEditable && <PendingCorrectionActions correction={query.data} />}
            onRefresh={query.refetch}
        >
            <QueryView query={query}>{renderCorrection}</QueryView>
        </ScreenLayout>
    );
}
