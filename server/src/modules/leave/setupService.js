// The writes behind the admin commands. Each save returns {created, updated, unchanged}.
import { sql } from 'kysely';
import { runInTransaction } from '../../database/transaction.js';
import { NotFoundError } from '../../errors.js';
import { emitDataChanged } from '../../realtime/emit.js';
import { getCompanyRoom } from '../../realtime/rooms.js';
import { recountLeaveRequests } from './recount.js';

/** upsert must skip unchanged rows. xmax is 0 for a row that it inserted. */
async function executeUpsert(db, upsert, inputCount) {
    const { rows } = await sql`${upsert} returning xmax = 0 as is_created`.execute(db);
    const created = rows.filter(row => row.isCreated).length;
    return { created, updated: rows.length - created, unchanged: inputCount - rows.length };
}

function emitLeaveChanged(context, companyId) {
    emitDataChanged(context, [getCompanyRoom(companyId)], ['Leave']);
}

/** Returns the company's leave types, archived ones included. */
export function listLeaveTypes({ db }, companyId) {
    return db
        .selectFrom('leaveTypes')
        .selectAll()
        .where('companyId', '=', companyId)
        .orderBy('name')
        .execute();
}

/**
 * Creates, updates or restores leave types by name. An omitted flag keeps its stored value. A new
 * type requires no attachment, and counts against the allowance unless its kind is sick.
 */
export async function saveLeaveTypes(context, companyId, leaveTypes) {
    const upsert = sql`
        insert into leave_types as target (company_id, name, kind, counts_against_allowance, requires_attachment)
        select ${companyId}, input.name, input.kind,
            coalesce(input."countsAgainstAllowance", stored.counts_against_allowance, input.kind <> 'sick'),
            coalesce(input."requiresAttachment", stored.requires_attachment, false)
        from json_to_recordset(${JSON.stringify(leaveTypes)})
            as input (name text, kind text, "countsAgainstAllowance" boolean, "requiresAttachment" boolean)
        left join leave_types stored on stored.company_id = ${companyId} and lower(stored.name) = lower(input.name)
        on conflict (company_id, lower(name)) do update
        set (name, kind, counts_against_allowance, requires_attachment, archived) =
            (excluded.name, excluded.kind, excluded.counts_against_allowance, excluded.requires_attachment, false)
        where to_jsonb(target) - 'id' <> to_jsonb(excluded) - 'id'
    `;
    const counts = await executeUpsert(context.db, upsert, leaveTypes.length);
    emitLeaveChanged(context, companyId);
    return counts;
}

/** An archived type cannot be requested. Its requests and allowances are kept. */
export async function archiveLeaveType(context, leaveType) {
    await context.db
        .updateTable('leaveTypes')
        .set({ archived: true })
        .where('id', '=', leaveType.id)
        .execute();
    emitLeaveChanged(context, leaveType.companyId);
}

/** Returns {id, email, teamId, active} of everyone who can be given an allowance, leavers included. */
export function listAllowanceHolders({ db }, companyId) {
    return db
        .selectFrom('employees')
        .innerJoin('accounts', 'accounts.id', 'employees.accountId')
        .select(['employees.id', 'email', 'teamId', 'active'])
        .where('companyId', '=', companyId)
        .execute();
}

/** allowances is [{employeeId, leaveTypeId, year, totalDays}]. */
export async function saveAllowances(context, companyId, allowances) {
    const upsert = sql`
        insert into leave_allowances (employee_id, leave_type_id, year, total_days)
        select * from json_to_recordset(${JSON.stringify(allowances)})
            as input ("employeeId" uuid, "leaveTypeId" uuid, year integer, "totalDays" numeric)
        on conflict (employee_id, leave_type_id, year) do update set total_days = excluded.total_days
        where leave_allowances.total_days <> excluded.total_days
    `;
    const counts = await executeUpsert(context.db, upsert, allowances.length);
    emitLeaveChanged(context, companyId);
    return counts;
}

/** holidays is [{date, name}]. The result also has `recountedCount`, the requests that changed. */
export function saveHolidays(rootContext, companyId, holidays) {
    const upsert = sql`
        insert into holidays (company_id, date, name)
        select ${companyId}, date, name
        from json_to_recordset(${JSON.stringify(holidays)}) as input (date date, name text)
        on conflict (company_id, date) do update set name = excluded.name
        where holidays.name <> excluded.name
    `;
    return runInTransaction(rootContext, async context => {
        const counts = await executeUpsert(context.db, upsert, holidays.length);
        return { ...counts, recountedCount: await recountLeaveRequests(context, companyId) };
    });
}

/** Returns the number of requests whose counted dates changed. */
export function removeHoliday(rootContext, companyId, date) {
    return runInTransaction(rootContext, async context => {
        const { numDeletedRows } = await context.db
            .deleteFrom('holidays')
            .where('companyId', '=', companyId)
            .where('date', '=', date)
            .executeTakeFirst();
        if (numDeletedRows === 0n) {
            throw new NotFoundError(`Holiday on ${date}`);
        }
        return recountLeaveRequests(context, companyId);
    });
}
