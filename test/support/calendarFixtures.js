import { randomUUID } from 'node:crypto';
import { insertRow } from '../../dev/server/records.js';
import { createLeaveType, insertLeaveRequest } from './leaveFixtures.js';

/** Stores a shift without the checks and notifications of the API. */
export function insertShift(context, employee, { start, end, label = '' }) {
    return insertRow(context.db, 'shifts', {
        employeeId: employee.id,
        startAt: new Date(start),
        endAt: new Date(end),
        label,
        createdBy: employee.managerId ?? employee.id,
    });
}

/** Stores leave of a new type. It is approved and lasts one day unless values says otherwise. */
export async function insertAbsence(context, employee, values) {
    const leaveType = await createLeaveType(
        context,
        { id: employee.companyId },
        { name: `Sick ${randomUUID()}`, kind: 'sick' },
    );
    return insertLeaveRequest(context, employee, {
        leaveTypeId: leaveType.id,
        endDate: values.startDate,
        status: 'approved',
        ...values,
    });
}

/** Returns {id, start, end, label} of every shift of employee, by start. */
export function listStoredShifts(context, employee) {
    return context.db
        .selectFrom('shifts')
        .select(['id', 'startAt as start', 'endAt as end', 'label'])
        .where('employeeId', '=', employee.id)
        .orderBy('startAt')
        .execute();
}
