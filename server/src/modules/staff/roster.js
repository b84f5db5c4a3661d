import { toZonedDate } from '@noonbell/domain/dates.js';
import { findContractInForce } from '@noonbell/domain/workTime.js';
import { RequestError } from '../../errors.js';
import { lockCompanyStaff } from '../companies/queries.js';
import { listTeams } from '../teams/queries.js';
import { listStaffRows } from './queries.js';

export const getTeamKey = teamName => teamName.toLowerCase();

/** The error collector of an import, for a change of one entry: it throws at the first error. */
export const failFastErrors = {
    add(_entry, _key, message) {
        throw new RequestError(409, 'invalid_staff_change', message);
    },
    throwIfAny() {},
};

/** Returns everyone in company by name, with the hoursPerWeek in force on hoursDate or today. */
export async function listStaff(context, company, hoursDate) {
    const date = hoursDate ?? toZonedDate(context.clock.now(), company.timezone);
    const rows = await listStaffRows(context.db, company.id);
    const emailsById = new Map(rows.map(row => [row.id, row.email]));
    return rows.map(({ contracts, ...row }) => ({
        ...row,
        managerEmail: emailsById.get(row.managerId) ?? null,
        hoursPerWeek: findContractInForce(contracts, date).hoursPerWeek,
        firstContractDate: contracts[0].effectiveDate,
    }));
}

/** Returns the company's people and teams, which no other transaction can then change. */
export async function loadLockedRoster(transaction, company, hoursDate) {
    await lockCompanyStaff(transaction.db, company.id);
    const people = await listStaff(transaction, company, hoursDate);
    const teams = await listTeams(transaction.db, company.id);
    return {
        teams,
        peopleByEmail: new Map(people.map(person => [person.email, person])),
        teamsByKey: new Map(teams.map(team => [getTeamKey(team.name), team])),
    };
}
