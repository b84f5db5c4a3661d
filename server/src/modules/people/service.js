import { toZonedDate } from '@noonbell/domain/dates.js';
import { findContractInForce } from '@noonbell/domain/workTime.js';
import { buildPage } from '../../database/paging.js';
import * as queries from './queries.js';

// An SSO session is bound to the provider's company, so it never learns of the account's others.
async function listSelectableCompanies(db, session) {
    if (session.method === 'sso') {
        return [];
    }
    const memberships = await queries.listMemberships(db, session.accountId);
    return memberships
        .filter(membership => membership.active)
        .map(membership => ({ id: membership.companyId, name: membership.companyName }));
}

export async function getProfile(context, session) {
    const { db } = context;
    const { actor } = session;
    const { id, email } = await queries.getAccount(db, session.accountId);
    const account = { id, email, signInMethod: session.method };
    if (!actor) {
        const companies = await listSelectableCompanies(db, session);
        return { account, employee: null, company: null, teams: [], companies };
    }

    const [details, company, teams, contracts, approver] = await Promise.all([
        queries.getEmployeeDetails(db, actor.id),
        queries.getCompany(db, actor.companyId),
        queries.listActorTeams(db, actor),
        queries.listContracts(db, actor.id),
        queries.findApprover(db, actor.id),
    ]);
    const today = toZonedDate(context.clock.now(), company.timezone);
    const employee = {
        ...actor,
        ...details,
        email,
        teamName: teams[0].name,
        managerId: approver?.id ?? null,
        managerName: approver?.fullName ?? null,
        contractHoursWeek: findContractInForce(contracts, today).hoursPerWeek,
    };
    return { account, employee, company, teams, companies: [] };
}

export async function updateProfile(context, actor, { language }) {
    await queries.updateEmployeeLanguage(context.db, actor.id, language);
}

export async function listPeople(context, actor, query) {
    const rows = await queries.searchPeople(context.db, actor, {
        ...query,
        limit: query.limit + 1,
    });
    return buildPage(rows, query.limit);
}
