// An entry is {email, fullName, role, teamName, managerEmail, jobTitle, department, hoursPerWeek,
// startDate, language, active}. A field that is undefined keeps its stored value.
import { toZonedDate } from '@noonbell/domain/dates.js';
import { runInTransaction } from '../../database/transaction.js';
import { RequestError } from '../../errors.js';
import { disconnectRooms, emitDataChanged } from '../../realtime/emit.js';
import { getCompanyRoom, getEmployeeRoom } from '../../realtime/rooms.js';
import { inviteEmployees } from '../auth/invitations.js';
import { lockCompanyStaff } from '../companies/queries.js';
import { unlinkSsoIdentity } from '../sso/connections.js';
import { upsertTeams } from '../teams/queries.js';
import { planStaffChanges } from './plan.js';
import * as queries from './queries.js';
import { listAffectedRooms, resyncRooms } from './resync.js';
import { failFastErrors, loadLockedRoster } from './roster.js';

const BULK_CHANGE_COUNT = 500;

const runAsOneBatch = (items, processBatch) => processBatch(items);

// The first contract is never in the future and nothing precedes it, so it cannot override a change.
function buildContract({ before, after }, { today, hoursFrom = today }) {
    const [earlierDate] = [after.startDate, today].sort();
    const effectiveDate = before
        ? [hoursFrom, before.firstContractDate].sort().at(-1)
        : earlierDate;
    return { employeeId: after.id, effectiveDate, hoursPerWeek: after.hoursPerWeek };
}

async function storeChanges(db, companyId, changes, contractDates) {
    if (changes.length >= BULK_CHANGE_COUNT) {
        await queries.refreshKeyStatistics(db);
    }
    const accountIds = await queries.ensureAccounts(
        db,
        changes.map(({ after }) => after.email),
    );
    const people = changes.map(({ after }) => ({
        ...after,
        accountId: accountIds.get(after.email),
    }));
    await queries.upsertEmployees(db, companyId, people);

    const contracts = changes
        .filter(({ changedKeys }) => changedKeys.includes('hoursPerWeek'))
        .map(change => buildContract(change, contractDates));
    await queries.upsertContracts(db, contracts);

    // Deactivation keeps sessions so that phones learn the reason. They must not become valid again.
    const reactivations = changes.filter(
        ({ before, after }) => before?.active === false && after.active,
    );
    await queries.deleteEmployeeSessions(
        db,
        reactivations.map(({ after }) => after.id),
    );
}

/**
 * Creates or updates the people in entries, and the teams that they name. Changed hours apply from
 * options.hoursFrom or today, and options.invite invites the new people. `errors` and `forEachBatch`
 * are those of importTable. Returns the plan of planStaffChanges with `invitedCount`.
 */
export function saveStaff(rootContext, company, entries, options = {}) {
    const { hoursFrom, invite, errors = failFastErrors, forEachBatch = runAsOneBatch } = options;
    return runInTransaction(rootContext, async context => {
        const today = toZonedDate(context.clock.now(), company.timezone);
        const roster = await loadLockedRoster(context, company, hoursFrom ?? today);
        const { changes, newTeams } = planStaffChanges(roster, entries, errors);

        await upsertTeams(context.db, company.id, newTeams);
        await forEachBatch(changes, batch =>
            storeChanges(context.db, company.id, batch, { today, hoursFrom }),
        );
        const newIds = changes.filter(({ before }) => !before).map(({ after }) => after.id);
        const invitedCount = invite ? await inviteEmployees(context, newIds) : 0;

        if (changes.length > 0) {
            resyncRooms(context, company.id, listAffectedRooms(roster, changes));
            emitDataChanged(context, [getCompanyRoom(company.id)], ['People']);
        }
        return { changes, newTeams, invitedCount };
    });
}

async function requireUnusedEmail(transaction, company, email) {
    await lockCompanyStaff(transaction.db, company.id);
    if (await queries.hasEmployeeWithEmail(transaction.db, company.id, email)) {
        throw new RequestError(
            409,
            'email_taken',
            `${company.name} already has a person with the email ${email}.`,
        );
    }
}

export function addPerson(rootContext, company, entry, { invite }) {
    return runInTransaction(rootContext, async context => {
        await requireUnusedEmail(context, company, entry.email);
        return saveStaff(context, company, [entry], { invite });
    });
}

// The employee moves to the account of newEmail. Renaming the old account instead would give the
// new mailbox that account's records in other companies, and let the old password open this one.
async function changeEmail(transaction, company, employeeId, newEmail) {
    const { db } = transaction;
    await requireUnusedEmail(transaction, company, newEmail);
    const accountIds = await queries.ensureAccounts(db, [newEmail]);
    await queries.updateEmployeeAccount(db, employeeId, accountIds.get(newEmail));
    await queries.deleteEmployeeSessions(db, [employeeId]);
    await unlinkSsoIdentity(transaction, employeeId);
    disconnectRooms(transaction, [getEmployeeRoom(employeeId)]);
}

/** Applies entry to person ({id, email}), and returns the keys that changed. */
export function editPerson(rootContext, company, person, entry, { hoursFrom } = {}) {
    return runInTransaction(rootContext, async context => {
        const entries = [{ ...entry, email: person.email }];
        const { changes } = await saveStaff(context, company, entries, { hoursFrom });
        const changedKeys = changes.flatMap(change => change.changedKeys);
        if (entry.email !== undefined && entry.email !== person.email) {
            await changeEmail(context, company, person.id, entry.email);
            changedKeys.push('email');
        }
        return changedKeys;
    });
}
