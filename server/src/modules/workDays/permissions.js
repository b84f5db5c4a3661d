import { isManagerOf } from '../people/queries.js';

/** Time records and corrections are visible to their employee and that employee's managers. */
export async function canReadTimeRecords(db, actor, employeeId) {
    return employeeId === actor.id || isManagerOf(db, actor.id, employeeId);
}
