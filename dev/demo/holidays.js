import { addDays, getIsoWeekday } from '@noonbell/domain/dates.js';

const NAMES_BY_MONTH_DAY = {
    '01-01': "New Year's Day",
    '01-06': 'Epiphany',
    '05-01': 'Labour Day',
    '08-15': 'Assumption Day',
    '10-12': 'National Day',
    '11-01': "All Saints' Day",
    '12-06': 'Constitution Day',
    '12-08': 'Immaculate Conception',
    '12-25': 'Christmas Day',
};

/** Returns the Sunday after the paschal full moon. The constants hold from 1900 to 2199. */
function getEasterSunday(year) {
    const moonOffset = (19 * (year % 19) + 24) % 30;
    const fullMoon = addDays(`${year}-03-21`, moonOffset >= 28 ? moonOffset - 1 : moonOffset);
    return addDays(fullMoon, 7 - (getIsoWeekday(fullMoon) % 7));
}

/** Returns Spain's national holidays as {date, name}. */
export function listSpanishHolidays(year) {
    const fixedHolidays = Object.entries(NAMES_BY_MONTH_DAY).map(([monthDay, name]) => ({
        date: `${year}-${monthDay}`,
        name,
    }));
    return [...fixedHolidays, { date: addDays(getEasterSunday(year), -2), name: 'Good Friday' }];
}
