// Resolves the names that an operator types. Each function throws an error that names the way out.
import { sql } from 'kysely';
import { RequestError } from '../errors.js';
import { listCompanies } from '../modules/companies/queries.js';
import { normalizeText } from '../tables/text.js';

function createLookupError(message) {
    return new RequestError(404, 'not_found', message);
}

/** Returns the company with nameOrId, in any case, or the only company if nameOrId is undefined. */
export async function resolveCompany(context, nameOrId) {
    const companies = await listCompanies(context.db);
    if (companies.length === 0) {
        throw createLookupError('There is no company yet. Create one with "company create".');
    }
    const names = companies.map(({ name }) => `"${name}"`).join(', ');
    if (nameOrId === undefined) {
        if (companies.length > 1) {
            throw createLookupError(`Choose a company with --company: ${names}.`);
        }
        return companies[0];
    }
    const key = normalizeText(nameOrId).toLowerCase();
    const company = companies.find(({ id, name }) => id === key || name.toLowerCase() === key);
    if (!company) {
        throw createLookupError(`There is no company "${nameOrId}". The companies are ${names}.`);
    }
    return company;
}

/** Returns the team {id, companyId, name, managerId} of company with name, in any case. */
export async function resolveTeam(context, company, name) {
    const team = await context.db
        .selectFrom('teams')
        .selectAll()
        .where('companyId', '=', company.id)
        .where(sql`lower(name) = lower(${normalizeText(name)})`)
        .executeTakeFirst();
    if (!team) {
        throw createLookupError(`${company.name} has no team "${name}". See "teams list".`);
    }
    return team;
}

/** Returns the employees row of company for email, active or not, with `email` added. */
export async function resolvePerson(context, company, email) {
    const person = await context.db
        .selectFrom('employees')
        .innerJoin('accounts', 'accounts.id', 'employees.accountId')
        .selectAll('employees')
        .select('email')
        .where('companyId', '=', company.id)
        .where('email', '=', email.trim().toLowerCase())
        .executeTakeFirst();
    if (!person) {
        throw createLookupError(
            `Nobody in ${company.name} has the email ${email}. See "people list".`,
        );
    }
    return person;
}
