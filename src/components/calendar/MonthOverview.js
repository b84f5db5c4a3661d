import { getMonthRange } from '@noonbell/domain/dates.js';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useCachedQuery } from '../../hooks/useCachedQuery.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { calendarApi } from '../../store/calendar/calendar.api.js';
import MonthGrid from '../common/MonthGrid.js';
import Icon from '../ui/Icon.js';
import EntryMarks from './EntryMarks.js';
import MonthDayCell from './MonthDayCell.js';

const LEGEND_KINDS = ['absence', 'event', 'holiday'];

/** The month of date. A day shows its number of shifts for a team, or the person's start time. */
export default function MonthOverview({ teamId, date, onDateChange }) {
    const { t } = useTranslation();
    const format = useFormat();
    const today = useToday();
    const month = date.slice(0, 7);
    const { data } = useCachedQuery(calendarApi.endpoints.getDaySummaries, {
        teamId,
        ...getMonthRange(month),
    });
    // The first frame has the dates alone, so the view switches at once.
    const summaries = useDeferredValue(data?.days, null);

    const renderDay = cellDate => (
        <MonthDayCell
            date={cellDate}
            summary={summaries?.find(day => day.date === cellDate)}
            isTeam={teamId !== null}
            isSelected={cellDate === date}
            isToday={cellDate === today}
            t={t}
            format={format}
            onSelect={onDateChange}
        />
    );

    const legend = [
        {
            label: t(teamId ? 'calendar.legend.shiftCount' : 'calendar.legend.shiftStart'),
            marker: teamId && <Icon name="account" size={14} color="schedule" />,
            color: 'schedule',
        },
        ...LEGEND_KINDS.map(kind => ({
            marker: <EntryMarks kinds={[kind]} />,
            label: t(`calendar.kind.${kind}`),
        })),
    ];

    return (
        <MonthGrid
            month={month}
            onMonthChange={nextMonth =>
                onDateChange(today.startsWith(nextMonth) ? today : `${nextMonth}-01`)
            }
            renderDay={renderDay}
            legend={legend}
        />
    );
}
