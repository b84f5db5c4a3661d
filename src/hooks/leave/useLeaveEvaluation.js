import { getIsoWeekday, listDates } from '@noonbell/domain/dates.js';
import { getYear, getYearRange } from '@noonbell/domain/leave.js';
import { evaluateLeaveRequest } from '@noonbell/domain/leaveEvaluation.js';
import { leavePeriodSchema } from '@noonbell/domain/schemas/leave.js';
import { describeError, describeIssue } from '../../i18n/describeError.js';
import { leaveApi } from '../../store/leave/leave.api.js';
import { useCachedQuery } from '../useCachedQuery.js';
import { useProfile } from '../useProfile.js';

// A period inside one year shares the query of the month grid, so its count needs no request.
function getCalendarRange({ startDate, endDate }) {
    const year = getYear(startDate);
    return year === getYear(endDate) ? getYearRange(year) : { startDate, endDate };
}

function getSkippedDates({ startDate, endDate }, workWeek, holidays) {
    const dates = listDates(startDate, endDate);
    const workWeekDates = dates.filter(date => workWeek.includes(getIsoWeekday(date)));
    return {
        skippedHolidays: holidays.filter(holiday => workWeekDates.includes(holiday.date)),
        dayOffCount: dates.length - workWeekDates.length,
    };
}

/**
 * Applies the server's rules to the values of the request form. Returns {charges, errorMessage?},
 * with {days, skippedHolidays, dayOffCount} once the dates are valid and their holidays have loaded,
 * and with {hasLoadFailed} until then.
 */
export function useLeaveEvaluation(values, { leaveType, balances }) {
    const { workWeek } = useProfile().company;
    const { data: period, error } = leavePeriodSchema.safeParse(values, { error: describeIssue });
    const { data: calendar, error: calendarError } = useCachedQuery(
        leaveApi.endpoints.getLeaveCalendar,
        period && getCalendarRange(period),
        { skip: !period },
    );
    if (!period || !calendar) {
        const errorMessage = values.startDate ? error?.issues[0].message : undefined;
        return { charges: [], errorMessage, hasLoadFailed: Boolean(calendarError) };
    }

    const { days, charges, refusal } = evaluateLeaveRequest(period, {
        ...calendar,
        holidays: calendar.holidays.map(holiday => holiday.date),
        leaveType,
        workWeek,
        balances,
    });
    const skippedDates = getSkippedDates(period, workWeek, calendar.holidays);
    // After a lost reply, the absences and balances already include this request.
    if (calendar.absences.some(absence => absence.id === values.id)) {
        return { ...skippedDates, days, charges: [] };
    }
    const errorMessage = refusal && describeError({ code: refusal.code, body: refusal.details });
    return { ...skippedDates, days, charges, errorMessage };
}
