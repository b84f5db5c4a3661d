import { getIsoWeekday } from '@noonbell/domain/dates.js';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useToday } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import MonthGrid from '../common/MonthGrid.js';
import AbsenceDay from './AbsenceDay.js';
import AbsenceMarker from './AbsenceMarker.js';

const NO_ABSENCES = { approvedCount: 0, pendingCount: 0 };

/** A month with the number of absent people on each date. counts is a reply of GET /absence-counts. */
export default function AbsenceGrid({ month, counts, selectedDate, onMonthChange, onDatePress }) {
    const { t } = useTranslation();
    const { formatDateLabel } = useFormat();
    const { workWeek } = useProfile().company;
    const today = useToday();
    // The first frame has the dates alone, so the screen opens at once.
    const dayCounts = useDeferredValue(counts?.days, null);

    function renderDay(date) {
        const isOnDate = item => item.date === date;
        const { approvedCount, pendingCount } = dayCounts?.find(isOnDate) ?? NO_ABSENCES;
        const holiday = counts?.holidays.find(isOnDate);
        const labels = [
            formatDateLabel(date, 'long'),
            holiday?.name,
            approvedCount > 0 && t('leave.team.approvedCount', { count: approvedCount }),
            pendingCount > 0 && t('leave.team.pendingCount', { count: pendingCount }),
            date === selectedDate && t('leave.selected'),
        ];
        return (
            <AbsenceDay
                date={date}
                label={labels.filter(Boolean).join(', ')}
                approvedCount={approvedCount}
                pendingCount={pendingCount}
                isSelected={date === selectedDate}
                isToday={date === today}
                isDayOff={Boolean(holiday) || !workWeek.includes(getIsoWeekday(date))}
                onPress={onDatePress}
            />
        );
    }

    const legend = ['approved', 'pending'].map(status => ({
        marker: <AbsenceMarker status={status} />,
        label: t(`leave.filter.${status}`),
    }));

    return (
        <MonthGrid
            month={month}
            onMonthChange={onMonthChange}
            renderDay={renderDay}
            legend={legend}
        />
    );
}
