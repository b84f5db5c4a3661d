import { readFile, readdir } from 'node:fs/promises';
import { addDays, toZonedDate } from '@noonbell/domain/dates.js';
import { runInTransaction } from '../../server/src/database/transaction.js';
import { hashPassword } from '../../server/src/modules/auth/passwords.js';
import { insertEmployee, insertRow, setTeamManager } from '../server/records.js';
import { COMPANY_NAME, ROSTER, TEAMS } from './roster.js';

const SEEDS_DIRECTORY = new URL('./seeds/', import.meta.url);

export const DEMO_LOGINS = JSON.parse(
    await readFile(new URL('./logins.json', import.meta.url), 'utf8'),
);

async function insertPeople(db, { company, teams, today }) {
    const people = {};
    for (const [index, person] of ROSTER.entries()) {
        const email = `${person.key}@example.com`;
        const login = DEMO_LOGINS.find(candidate => candidate.email === email);
        const team = teams[person.teamName];
        const isManager = team.managerKey === person.key;
        const employee = await insertEmployee(db, {
            email,
            passwordHash: login ? await hashPassword(login.password) : null,
            hoursPerWeek: person.hoursPerWeek,
            companyId: company.id,
            teamId: team.id,
            managerId: people[person.managerKey]?.id ?? null,
            role: isManager ? 'manager' : 'employee',
            fullName: person.fullName,
            jobTitle: person.jobTitle,
            department: team.department,
            startDate: addDays(today, index * 67 - 1200),
        });
        if (isManager) {
            await setTeamManager(db, team.id, employee.id);
        }
        people[person.key] = { ...person, ...employee, hasLogin: Boolean(login) };
    }
    return people;
}

async function insertCompany({ db, clock }) {
    // The developer's own zone keeps the demo's working hours in step with their day.
    const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const company = await insertRow(db, 'companies', {
        name: COMPANY_NAME,
        timezone,
        country: 'ES',
        workWeek: [1, 2, 3, 4, 5],
    });
    const teams = {};
    for (const team of TEAMS) {
        const { id } = await insertRow(db, 'teams', { companyId: company.id, name: team.name });
        teams[team.name] = { ...team, id };
    }
    const today = toZonedDate(clock.now(), timezone);
    return { company, teams, today, people: await insertPeople(db, { company, teams, today }) };
}

/**
 * Creates the demo company. Each file in seeds/ then adds a feature's data, in name order, through
 * its default export (context, {company, teams, people, today}).
 */
export async function seedDemoCompany(rootContext) {
    await runInTransaction(rootContext, async context => {
        const demo = await insertCompany(context);
        const fileNames = (await readdir(SEEDS_DIRECTORY)).filter(name => name.endsWith('.js'));
        for (const fileName of fileNames.sort()) {
            const { default: seedFeature } = await import(new URL(fileName, SEEDS_DIRECTORY).href);
            await seedFeature(context, demo);
        }
    });
}
