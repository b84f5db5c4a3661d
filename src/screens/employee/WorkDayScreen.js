import { useTranslation } from 'react-i18next';
import QueryView from '../../components/common/QueryView.js';
import ScreenLayout from '../../components/common/ScreenLayout.js';
import TimezoneNote from '../../components/common/TimezoneNote.js';
import CorrectionRow from '../../components/history/CorrectionRow.js';
import DayEventRow from '../../components/history/DayEventRow.js';
import DaySummaryCard from '../../components/history/DaySummaryCard.js';
import Button from '../../components/ui/Button.js';
import EmptyMessage from '../../components/ui/EmptyMessage.js';
import ListGroup from '../../components/ui/ListGroup.js';
import SectionHeader from '../../components/ui/SectionHeader.js';
import { useWorkDay } from '../../hooks/history/useWorkDay.js';
import { useFormat } from '../../hooks/useFormat.js';

/** Params: {date, employeeId?, fullName?}. Without employeeId the day is one's own. */
export default function WorkDayScreen({ navigation, route }) {
    const { t } = useTranslation();
    const { formatRelativeDate } = useFormat();
    const { date, employeeId, fullName } = route.params;
    const query = useWorkDay(date, employeeId);
    const isClockOutMissing = query.data?.day?.missingClockOut;
    const hasPendingCorrection = query.data?.corrections.some(({ status }) => status === 'pending');

    const renderEvent = event => <DayEventRow key={event.id} date={date} event={event} />;

    function renderDay({ day, periods, events, supersededEvents, corrections }) {
        return (
            <>
                {day ? (
                    <DaySummaryCard day={day} periods={periods} corrections={corrections} />
                ) : (
                    <EmptyMessage icon="clock-outline" title={t('history.nothingRecorded')} />
                )}
                <TimezoneNote />
                {day && (
                    <>
                        <SectionHeader title={t('history.timeline')} />
                        <ListGroup>{events.map(renderEvent)}</ListGroup>
                    </>
                )}
                {corrections.length > 0 && <SectionHeader title={t('history.corrections')} />}
                {corrections.map(correction => (
                    <ListGroup key={correction.id}>
                        <CorrectionRow correction={correction} />
                        {supersededEvents
                            .filter(event => event.supersededByCorrectionId === correction.id)
                            .map(renderEvent)}
                    </ListGroup>
                ))}
            </>
        );
    }

    const correctionButton = (
        <Button
            variant={isClockOutMissing && !hasPendingCorrection ? 'filled' : 'tonal'}
            icon="pencil-outline"
            label={t(hasPendingCorrection ? 'history.editRequest' : 'clock.requestCorrection')}
            onPress={() => navigation.navigate('Correction', { date, isClockOutMissing })}
        />
    );
    return (
        <ScreenLayout
            title={formatRelativeDate(date, 'long')}
            subtitle={fullName}
            footer={!employeeId && correctionButton}
            onRefresh={query.refetch}
        >
            <QueryView query={query}>{renderDay}</QueryView>
        </ScreenLayout>
    );
}
