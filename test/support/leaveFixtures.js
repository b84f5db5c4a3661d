import { listCountedDates, sumLeaveDays } from '@noonbell/domain/leave.js';
import { insertRow } from '../../dev/server/records.js';
import { listHolidays } from '../../server/src/modules/leave/absences.js';
import { saveAllowances, saveHolidays } from '../../server/src/modules/leave/setupService.js';
import { getCompany } from '../../server/src/modules/people/queries.js';

export function createLeaveType(context, company, overrides = {}) {
    return insertRow(context.db, 'leaveTypes', {
        companyId: company.id,
        name: 'Vacation',
        kind: 'vacation',
        countsAgainstAllowance: true,
        ...overrides,
    });
}

/**
 * Stores a request with its counted dates, without the checks of the leave API. values has
 * leaveTypeId, startDate, endDate and any other column.
 */
export async function insertLeaveRequest({ db }, employee, values) {
    const { workWeek } = await getCompany(db, employee.companyId);
    const holidays = (await listHolidays(db, employee.companyId, values)).map(({ date }) => date);
    const countedDates = listCountedDates({ ...values, workWeek, holidays });
    const days = sumLeaveDays(values, countedDates);
    return insertRow(db, 'leaveRequests', {
        employeeId: employee.id,
        countedDates,
        days,
        ...values,
    });
}

/** allowance is {leaveTypeId, year, totalDays}. */
export function setAllowance(context, employee, allowance) {
    return saveAllowances(context, employee.companyId, [{ ...allowance, employeeId: employee.id }]);
}

export function addHoliday(context, company, date) {
    return saveHolidays(context, company.id, [{ date, name: 'Town festival' }]);
}
