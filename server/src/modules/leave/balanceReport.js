import {
    buildLeaveBalances,
    findLeaveBalance,
    hasAllowance,
} from '@noonbell/domain/leaveBalances.js';
import { sql } from 'kysely';
import { listLeaveTypes } from './setupService.js';

async function listUsageByEmployee(db, companyId, year) {
    const { rows } = await sql`
        select email, full_name,
            array(
                select json_build_object('leaveTypeId', leave_type_id, 'year', year, 'totalDays', total_days)
                from leave_allowances where employee_id = employees.id and year = ${year}
            ) as allowances,
            array(
                select json_build_object(
                    'leaveTypeId', leave_type_id, 'status', status, 'countedDates', counted_dates,
                    'startDate', start_date, 'endDate', end_date, 'startHalf', start_half, 'endHalf', end_half
                )
                from leave_requests
                where employee_id = employees.id and status in ('pending', 'approved')
                    and end_date >= make_date(${year}, 1, 1) and start_date <= make_date(${year}, 12, 31)
            ) as requests
        from employees
        join accounts on accounts.id = employees.account_id
        where company_id = ${companyId}
        order by full_name, email
    `.execute(db);
    return rows;
}

/** Returns the balance of every allowance of year, with email, fullName and leaveTypeName. */
export async function listCompanyBalances(context, companyId, year) {
    const leaveTypes = await listLeaveTypes(context, companyId);
    const usages = await listUsageByEmployee(context.db, companyId, year);
    return usages.flatMap(({ email, fullName, ...usage }) => {
        const balances = buildLeaveBalances(usage);
        return leaveTypes.flatMap(({ id, name: leaveTypeName }) => {
            const balance = findLeaveBalance(balances, id, year);
            return hasAllowance(balance) ? [{ ...balance, email, fullName, leaveTypeName }] : [];
        });
    });
}
