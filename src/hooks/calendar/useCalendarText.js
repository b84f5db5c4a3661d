import { addDays } from '@noonbell/domain/dates.js';
import { getCoveredDates, toWallClock } from '@noonbell/domain/schedule.js';
import { useTranslation } from 'react-i18next';
import { getFirstName } from '../../utils/names.js';
import { useFormat } from '../useFormat.js';
import { useProfile } from '../useProfile.js';

/** Returns the formatters of useFormat, plus those of calendar items. */
export function useCalendarText() {
    const { t } = useTranslation();
    const format = useFormat();
    const { employee, company } = useProfile();
    const { timezone } = company;

    /** "09:00–17:30" or "22:00–06:00 next day". On a later shownDate: "Until 06:00". */
    function formatHours(interval, shownDate) {
        const wallClock = toWallClock(interval, timezone);
        const { startDate, endDate } = getCoveredDates(interval, timezone);
        if (shownDate && shownDate > startDate) {
            return t('calendar.hours.until', wallClock);
        }
        if (endDate === startDate) {
            return t('calendar.hours.sameDay', wallClock);
        }
        const endsNextDay = endDate === addDays(startDate, 1);
        return t(endsNextDay ? 'calendar.hours.overnight' : 'calendar.hours.from', wallClock);
    }

    /** "You, Mei, Omar +4" for a group of shifts or absences. */
    function formatPeople({ people, count }) {
        const names = people.map(person =>
            person.id === employee.id ? t('calendar.you') : getFirstName(person.fullName),
        );
        const otherCount = count - people.length;
        return names.join(', ') + (otherCount > 0 ? ` +${format.formatNumber(otherCount)}` : '');
    }

    /** The dates of an absence, with its half days. */
    function formatAbsencePeriod({ startDate, endDate, startHalf, endHalf }) {
        const halfKey = startDate === endDate ? 'halfOfDay' : 'halfOfPeriod';
        return [
            format.formatDateRange(startDate, endDate),
            startHalf && t(`calendar.${halfKey}.start`),
            endHalf && t(`calendar.${halfKey}.end`),
        ]
            .filter(Boolean)
            .join(' · ');
    }

    const formatShiftLabel = shift => shift.label || t('calendar.kind.shift');

    return { ...format, formatAbsencePeriod, formatHours, formatPeople, formatShiftLabel };
}
