import { randomUUID } from 'node:crypto';
import { insertEmployee, insertRow, setTeamManager } from '../../dev/server/records.js';
import { hashPassword } from '../../server/src/modules/auth/passwords.js';
import { createSession } from '../../server/src/modules/auth/sessions.js';
import { lockTimeline } from '../../server/src/modules/clock/queries.js';

const password = randomUUID();
const passwordHash = await hashPassword(password);

/** Creates a signed-in employee of team. The result has `email`, `password` and `token`. */
export async function createEmployee(context, team, overrides = {}) {
    const employee = await insertEmployee(context.db, {
        email: `${randomUUID()}@example.com`,
        passwordHash,
        hoursPerWeek: 40,
        companyId: team.companyId,
        teamId: team.id,
        managerId: team.managerId,
        role: 'employee',
        fullName: 'Robin Ortega',
        jobTitle: 'Receptionist',
        department: 'Guest services',
        startDate: '2020-01-06',
        ...overrides,
    });
    const session = { accountId: employee.accountId, employeeId: employee.id, method: 'password' };
    return { ...employee, password, token: await createSession(context, session) };
}

/** Returns {team, manager} for a new team of company. */
export async function createTeam(context, company, { name, managerName }) {
    const team = await insertRow(context.db, 'teams', { companyId: company.id, name });
    const manager = await createEmployee(context, team, { role: 'manager', fullName: managerName });
    await setTeamManager(context.db, team.id, manager.id);
    return { team: { ...team, managerId: manager.id }, manager };
}

/** Returns {company, team, manager, employee, colleague}: one team, in Madrid, Monday to Friday. */
export async function createCompany(context, overrides = {}) {
    const company = await insertRow(context.db, 'companies', {
        name: `Company ${randomUUID().slice(0, 8)}`,
        timezone: 'Europe/Madrid',
        country: 'ES',
        workWeek: [1, 2, 3, 4, 5],
        ...overrides,
    });
    const { team, manager } = await createTeam(context, company, {
        name: 'Front desk',
        managerName: 'Marta Ruiz',
    });
    const employee = await createEmployee(context, team, { fullName: 'Eva Lund' });
    const colleague = await createEmployee(context, team, { fullName: 'Carlos Vega' });
    return { company, team, manager, employee, colleague };
}

export function updateEmployee(context, employee, changes) {
    return context.db.updateTable('employees').set(changes).where('id', '=', employee.id).execute();
}

/** Gives the account of employee a new random email, and returns it. */
export async function assignNewEmail(context, employee) {
    const email = `${randomUUID()}@example.com`;
    await context.db
        .updateTable('accounts')
        .set({ email })
        .where('id', '=', employee.accountId)
        .execute();
    return email;
}

/** Stores past events, given as [type, at] pairs, without the checks of the clock API. */
export async function insertClockEvents(context, employee, typesAndInstants) {
    await lockTimeline(context.db, employee.id);
    const rows = typesAndInstants.map(([type, at]) => ({
        id: randomUUID(),
        employeeId: employee.id,
        type,
        at: new Date(at),
        receivedAt: new Date(at),
    }));
    return context.db.insertInto('clockEvents').values(rows).returningAll().execute();
}

/** Returns every stored event of employee, superseded ones included, in timeline order. */
export function listStoredEvents(context, employee) {
    return context.db
        .selectFrom('clockEvents')
        .selectAll()
        .where('employeeId', '=', employee.id)
        .orderBy('at')
        .orderBy('sequence')
        .execute();
}
