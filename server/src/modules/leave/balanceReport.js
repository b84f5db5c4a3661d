import {
    buildLeaveBalances,
    findLeaveBalance,
    hasAllowance,
} from '@noonbell/domain/leaveBalances.js';
import { sql } from 'kysely';
import { buildUsageColumns } from './balanceQueries.js';
import { listLeaveTypes } from './setupService.js';

async function listUsageByEmployee(db, companyId, year) {
    const { rows } = await sql`
        select email, full_name, ${buildUsageColumns({ firstYear: year, lastYear: year })}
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
