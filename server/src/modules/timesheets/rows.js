// Builds one employee's rows. `record` is {days, contracts, corrections, leaveDays}, whose days and
// corrections cover the whole ISO weeks of the month. `month` is the result of describeMonth.
import { toZonedDate, toZonedTime } from '@noonbell/domain/dates.js';
import { isRunning } from '@noonbell/domain/workHistory.js';
import { getContractMinutes, sumWorkDays } from '@noonbell/domain/workTime.js';

function filterByDates(items, { startDate, endDate }) {
    return items.filter(({ date }) => date >= startDate && date <= endDate);
}

function sumLeave(leaveDays) {
    return leaveDays.reduce((sum, leaveDay) => sum + leaveDay.days, 0);
}

function toDecimalHours(minutes) {
    return Math.round((minutes / 60) * 100) / 100;
}

function formatWorkTime(instant, workDate, timezone) {
    const suffix = toZonedDate(instant, timezone) > workDate ? ' next day' : '';
    return `${toZonedTime(instant, timezone)}${suffix}`;
}

function hasCorrection({ corrections }, date, status) {
    return corrections.some(correction => correction.date === date && correction.status === status);
}

/** Returns the reasons why the minutes of date are not final. */
function listProblems(record, date) {
    const day = record.days.find(candidate => candidate.date === date);
    return [
        day?.missingClockOut && 'Missing clock-out',
        day && isRunning(day) && 'Still clocked in',
        hasCorrection(record, date, 'pending') && 'Correction pending',
    ].filter(Boolean);
}

function buildDayRows(record, { dates, timezone }) {
    return dates.flatMap(date => {
        const day = record.days.find(candidate => candidate.date === date);
        const leaveDays = record.leaveDays.filter(leaveDay => leaveDay.date === date);
        const statuses = listProblems(record, date);
        if (hasCorrection(record, date, 'approved')) {
            statuses.push('Corrected');
        }
        if (!day && leaveDays.length === 0 && statuses.length === 0) {
            return [];
        }
        return {
            date,
            firstIn: day && toZonedTime(day.firstIn, timezone),
            lastOut: day?.lastOut && formatWorkTime(day.lastOut, date, timezone),
            ...sumWorkDays(day ? [day] : []),
            leaveDays: sumLeave(leaveDays),
            leaveType: [...new Set(leaveDays.map(leaveDay => leaveDay.leaveTypeName))].join('; '),
            status: statuses.join('; '),
        };
    });
}

function buildWeekRows({ days, contracts }, month) {
    return month.weeks.flatMap(week => {
        const weekDays = filterByDates(days, week);
        const monthDays = filterByDates(weekDays, month);
        if (monthDays.length === 0) {
            return [];
        }
        return {
            week: week.name,
            weekStart: week.startDate,
            contractMin: getContractMinutes(contracts, week.startDate),
            ...sumWorkDays(weekDays),
            monthOvertimeMin: sumWorkDays(monthDays).overtimeMin,
        };
    });
}

function buildCorrectionRow(correction, timezone) {
    const { date, status, reason, decidedByName, decidedAt, decisionReason } = correction;
    const formatTimestamp = at => `${toZonedDate(at, timezone)} ${toZonedTime(at, timezone)}`;
    const formatEvent = ({ type, at }) =>
        `${type.replace('_', ' ')} ${formatWorkTime(at, date, timezone)}`;
    return {
        date,
        status,
        recorded: correction.recordedEvents.map(formatEvent).join('; '),
        proposed: correction.proposedEvents.map(formatEvent).join('; '),
        reason,
        requestedAt: formatTimestamp(correction.createdAt),
        decidedByName,
        decidedAt: decidedAt && formatTimestamp(decidedAt),
        decisionReason,
    };
}

function buildUnresolvedRows(record, { overtimeDates }) {
    return overtimeDates
        .map(date => ({ date, problem: listProblems(record, date).join('; ') }))
        .filter(row => row.problem !== '');
}

function buildTotalsRow(record, month) {
    const monthDays = filterByDates(record.days, month);
    const totals = sumWorkDays(monthDays);
    return {
        ...totals,
        workedDayCount: monthDays.filter(day => day.workedMin > 0).length,
        workedHours: toDecimalHours(totals.workedMin),
        overtimeHours: toDecimalHours(totals.overtimeMin),
        leaveDays: sumLeave(record.leaveDays),
    };
}

/** Returns the rows of person by sheet name, without the columns that name them. */
export function buildRowsBySheet(person, record, month) {
    const dayRows = buildDayRows(record, month);
    const unresolvedRows = buildUnresolvedRows(record, month);
    const totalsRow = {
        ...buildTotalsRow(record, month),
        active: person.active,
        unresolvedDayCount: unresolvedRows.length,
    };
    const isEmployed = person.active && person.startDate <= month.endDate;
    return {
        Days: dayRows,
        Totals: isEmployed || dayRows.length > 0 ? [totalsRow] : [],
        Weeks: buildWeekRows(record, month),
        Corrections: filterByDates(record.corrections, month)
            .sort((a, b) => a.date.localeCompare(b.date) || a.createdAt.localeCompare(b.createdAt))
            .map(correction => buildCorrectionRow(correction, month.timezone)),
        Unresolved: unresolvedRows,
    };
}
