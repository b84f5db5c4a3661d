import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import { useAgenda } from '../../hooks/calendar/useAgenda.js';
import { useFormat } from '../../hooks/useFormat.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import CardList from '../common/CardList.js';
import TimezoneNote from '../common/TimezoneNote.js';
import AppText from '../ui/AppText.js';
import EmptyMessage from '../ui/EmptyMessage.js';
import AgendaRow from './AgendaRow.js';
import AvailabilityRow from './AvailabilityRow.js';
import DayTimeline from './DayTimeline.js';
import MonthOverview from './MonthOverview.js';
import WeekStrip from './WeekStrip.js';

/** The week view lists the selected day and the rest of its week; the other views list one day. */
function listVisibleDays(days, { view, date }) {
    const isListed = day => day.date === date || (view === 'week' && day.date > date);
    return days.filter(day => isListed(day) && (day.isComplete || day.entries.length > 0));
}

function listDayRows({ date, entries }, view) {
    if (entries.length === 0) {
        return [{ id: `${date}:empty`, isEmptyDay: true }];
    }
    return view === 'day' ? entries.filter(entry => !entry.isTimed) : entries;
}

/** The scrolling content of the calendar, under `controls`. */
export default function CalendarBody({
    controls,
    view,
    teamId,
    date,
    emptyMessage,
    onDateChange,
    onSelectEntry,
}) {
    const { t } = useTranslation();
    const dispatch = useDispatch();
    const { formatDateLabel } = useFormat();
    const { query, days } = useAgenda({ teamId, date });
    const selectedDay = days.find(day => day.date === date);
    const isWeekEmpty = days.every(day => day.entries.length === 0);
    const items = listVisibleDays(days, { view, date }).flatMap(day => [
        { id: day.date, sectionTitle: formatDateLabel(day.date, 'long') },
        ...listDayRows(day, view),
    ]);

    // The month and the availability row have queries of their own.
    function refetchAll() {
        dispatch(calendarApi.util.invalidateTags(['Calendar']));
        return query.refetch();
    }

    const renderRow = row =>
        row.isEmptyDay ? (
            <AppText color="textSecondary" style={styles.emptyDay}>
                {t('calendar.emptyDay')}
            </AppText>
        ) : (
            <AgendaRow entry={row} onSelect={onSelectEntry} />
        );
    const header = (
        <>
            {controls}
            {view === 'month' ? (
                <MonthOverview teamId={teamId} date={date} onDateChange={onDateChange} />
            ) : (
                <WeekStrip days={days} date={date} onDateChange={onDateChange} />
            )}
            {teamId !== null && <AvailabilityRow teamId={teamId} day={selectedDay} />}
        </>
    );
    const footer = (
        <>
            {view === 'day' && !isWeekEmpty && (
                <DayTimeline day={selectedDay} onSelect={onSelectEntry} />
            )}
            <TimezoneNote />
        </>
    );
    return (
        <CardList
            query={{
                ...query,
                refetch: refetchAll,
                loadMore: view === 'week' ? query.loadMore : undefined,
            }}
            items={isWeekEmpty ? [] : items}
            renderItem={renderRow}
            contentKey={view}
            firstFrameItemCount={view === 'month' ? 1 : undefined}
            header={header}
            footer={footer}
            empty={
                <EmptyMessage
                    icon="calendar-blank-outline"
                    tone="schedule"
                    title={t('calendar.emptyWeek.title')}
                    message={emptyMessage}
                />
            }
        />
    );
}

const styles = StyleSheet.create({
    emptyDay: { padding: 14 },
});
