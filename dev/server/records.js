// Inserts rows directly, without invitations or notifications, for demo data and test fixtures.

export function insertRow(db, tableName, values) {
    return db.insertInto(tableName).values(values).returningAll().executeTakeFirstOrThrow();
}

/** Creates the employee, their contract and, unless email has one, their account. */
export async function insertEmployee(db, { email, passwordHash, hoursPerWeek, ...columns }) {
    const account = await db
        .insertInto('accounts')
        .values({ email, passwordHash })
        .onConflict(conflict => conflict.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
    const employee = await insertRow(db, 'employees', { accountId: account.id, ...columns });
    await insertRow(db, 'contracts', {
        employeeId: employee.id,
        effectiveDate: employee.startDate,
        hoursPerWeek,
    });
    return { ...employee, email };
}

export function setTeamManager(db, teamId, managerId) {
    return db.updateTable('teams').set({ managerId }).where('id', '=', teamId).execute();
}
