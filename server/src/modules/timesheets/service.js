import { addDays, getMonthRange, getWeekStart, listDates } from '@noonbell/domain/dates.js';
import { buildWorkDays } from '@noonbell/domain/workTime.js';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { listCorrectionsByDate } from '../corrections/queries.js';
import { listApprovedLeaveDays } from '../leave/absences.js';
import { listTimeRecords } from '../workDays/queries.js';
import { listTimesheetPeople } from './queries.js';
import { buildRowsBySheet } from './rows.js';
import { createEmptySheets } from './sheets.js';

const BATCH_SIZE = 250;

function describeMonth(yearMonth, timezone) {
    const { startDate, endDate } = getMonthRange(yearMonth);
    const dates = listDates(startDate, endDate);
    const weeks = [...new Set(dates.map(getWeekStart))].map(weekStart => ({
        name: format(parseISO(weekStart), "RRRR-'W'II"),
        startDate: weekStart,
        endDate: addDays(weekStart, 6),
    }));
    // The dates whose minutes decide this month's overtime. They can begin in the month before.
    const overtimeDates = listDates(weeks[0].startDate, endDate);
    return { startDate, endDate, timezone, dates, weeks, overtimeDates };
}

/** Returns a Map from employee id to the record that buildRowsBySheet takes. */
async function readRecords(db, company, { employeeIds, month, now }) {
    const { timezone, weeks, startDate, endDate } = month;
    const weekRange = { startDate: weeks[0].startDate, endDate: weeks.at(-1).endDate };
    const timeRecords = await listTimeRecords(db, employeeIds, { ...weekRange, timezone });
    const corrections = await listCorrectionsByDate(db, { employeeIds, ...weekRange });
    const leaveDays = await listApprovedLeaveDays(db, company, { employeeIds, startDate, endDate });
    return new Map(
        timeRecords.map(({ employeeId, events, contracts }) => [
            employeeId,
            {
                days: buildWorkDays(events, { timezone, now, contracts }),
                contracts,
                corrections: corrections.filter(correction => correction.employeeId === employeeId),
                leaveDays: leaveDays.filter(leaveDay => leaveDay.employeeId === employeeId),
            },
        ]),
    );
}

function appendRows(sheets, { fullName, email, teamName }, rowsBySheet) {
    for (const { name, rows } of sheets) {
        rows.push(...rowsBySheet[name].map(row => ({ fullName, email, teamName, ...row })));
    }
}

async function readSheets(db, company, { month, now, ...filter }) {
    const sheets = createEmptySheets();
    const people = await listTimesheetPeople(db, company.id, filter);
    for (let offset = 0; offset < people.length; offset += BATCH_SIZE) {
        const batch = people.slice(offset, offset + BATCH_SIZE);
        const employeeIds = batch.map(person => person.id);
        const records = await readRecords(db, company, { employeeIds, month, now });
        for (const person of batch) {
            appendRows(sheets, person, buildRowsBySheet(person, records.get(person.id), month));
        }
    }
    return sheets;
}

/**
 * Returns the sheets of yearMonth (YYYY-MM) for company, or for its teamId or employeeId. They are
 * read from one snapshot, so an approval during the export cannot make them disagree.
 */
export function buildTimesheet(context, company, { yearMonth, teamId, employeeId }) {
    const month = describeMonth(yearMonth, company.timezone);
    const now = context.clock.now();
    return context.db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute(db => readSheets(db, company, { month, now, teamId, employeeId }));
}
