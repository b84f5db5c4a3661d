import { toZonedDate } from '@noonbell/domain/dates.js';
import { listCountedDates, sumLeaveDays } from '@noonbell/domain/leave.js';
import { sql } from 'kysely';
import { runInTransaction } from '../../database/transaction.js';
import { emitDataChanged } from '../../realtime/emit.js';
import { getCompanyRoom } from '../../realtime/rooms.js';
import { getCompany } from '../people/queries.js';
import { listHolidays } from './absences.js';
import { lockCompanyLeave } from './locks.js';

const ALL_DATES = { startDate: '-infinity', endDate: 'infinity' };

async function listRecountableRequests(db, companyId, today) {
    const { rows } = await sql`
        select request.id, status, request.start_date, end_date, start_half, end_half,
            to_json(counted_dates) as counted_dates
        from leave_requests request
        join employees on employees.id = request.employee_id
        where employees.company_id = ${companyId}
            and (status = 'pending' or (status = 'approved' and end_date >= ${today}))
    `.execute(db);
    return rows;
}

async function updateCounts(db, counts) {
    await sql`
        update leave_requests set days = recount.days, counted_dates = recount."countedDates"
        from json_to_recordset(${JSON.stringify(counts)})
            as recount (id uuid, days numeric, "countedDates" date[])
        where leave_requests.id = recount.id
    `.execute(db);
}

function recountDates(request, { workWeek, holidays, today }) {
    const isFinal = date => request.status === 'approved' && date < today;
    return [
        ...request.countedDates.filter(isFinal),
        ...listCountedDates({ ...request, workWeek, holidays }).filter(date => !isFinal(date)),
    ];
}

/**
 * Applies the company's current holidays and work week to pending leave, and to approved leave from
 * today on. Call it in the transaction that changed them. Returns the number of changed requests.
 */
export function recountLeaveRequests(rootContext, companyId) {
    return runInTransaction(rootContext, async context => {
        const { db } = context;
        await lockCompanyLeave(db, companyId);
        const { timezone, workWeek } = await getCompany(db, companyId);
        const today = toZonedDate(context.clock.now(), timezone);
        const holidays = (await listHolidays(db, companyId, ALL_DATES)).map(({ date }) => date);

        const changedCounts = [];
        for (const request of await listRecountableRequests(db, companyId, today)) {
            const countedDates = recountDates(request, { workWeek, holidays, today });
            if (countedDates.join() !== request.countedDates.join()) {
                const days = sumLeaveDays(request, countedDates);
                changedCounts.push({ id: request.id, countedDates, days });
            }
        }
        await updateCounts(db, changedCounts);
        emitDataChanged(context, [getCompanyRoom(companyId)], ['Leave', 'Calendar']);
        return changedCounts.length;
    });
}
