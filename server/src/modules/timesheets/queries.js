/** Returns the company's employees by name, leavers included. Both filters are optional. */
export function listTimesheetPeople(db, companyId, { teamId, employeeId }) {
    return db
        .selectFrom('employees')
        .innerJoin('accounts', 'accounts.id', 'employees.accountId')
        .innerJoin('teams', 'teams.id', 'employees.teamId')
        .select([
            'employees.id',
            'fullName',
            'email',
            'teams.name as teamName',
            'active',
            'startDate',
        ])
        .where('employees.companyId', '=', companyId)
        .$if(teamId !== undefined, query => query.where('teamId', '=', teamId))
        .$if(employeeId !== undefined, query => query.where('employees.id', '=', employeeId))
        .orderBy('fullName')
        .orderBy('email')
        .execute();
}
