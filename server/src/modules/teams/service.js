import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../../database/transaction.js';
import { RequestError } from '../../errors.js';
import { getEmployeeRoom, getTeamRoom } from '../../realtime/rooms.js';
import { describeManagerRefusal } from '../staff/managerRules.js';
import { resyncRooms } from '../staff/resync.js';
import { failFastErrors, getTeamKey, loadLockedRoster } from '../staff/roster.js';
import { upsertTeams } from './queries.js';

function requireUnusedName(roster, name, teamId) {
    const existingTeam = roster.teamsByKey.get(getTeamKey(name));
    if (existingTeam && existingTeam.id !== teamId) {
        throw new RequestError(
            409,
            'name_taken',
            `The team "${existingTeam.name}" already exists.`,
        );
    }
}

/** entry.managerEmail is undefined to keep the manager of storedTeam, and null to remove them. */
function resolveManagerId(roster, storedTeam, entry, errors) {
    const { managerEmail } = entry;
    if (managerEmail === undefined || managerEmail === storedTeam?.managerEmail) {
        return storedTeam?.managerId ?? null;
    }
    if (managerEmail === null) {
        return null;
    }
    const manager = roster.peopleByEmail.get(managerEmail);
    const refusal = describeManagerRefusal(managerEmail, manager);
    if (refusal) {
        errors.add(entry, 'managerEmail', refusal);
    }
    return manager?.id;
}

async function saveTeams(context, company, teams) {
    await upsertTeams(context.db, company.id, teams);
    const managerIds = teams.map(team => team.managerId).filter(Boolean);
    const rooms = [...teams.map(team => getTeamRoom(team.id)), ...managerIds.map(getEmployeeRoom)];
    resyncRooms(context, company.id, rooms);
}

/** Saves entry ({name?, managerEmail?}) to the team with teamId, or to a new team without one. */
export function saveTeam(rootContext, company, entry, teamId = randomUUID()) {
    return runInTransaction(rootContext, async context => {
        const roster = await loadLockedRoster(context, company);
        const storedTeam = roster.teams.find(team => team.id === teamId);
        const name = entry.name ?? storedTeam.name;
        requireUnusedName(roster, name, teamId);
        const managerId = resolveManagerId(roster, storedTeam, entry, failFastErrors);
        await saveTeams(context, company, [{ id: teamId, name, managerId }]);
    });
}

/** The `applyRows` of the teams import. Teams are matched by name. */
export async function importTeams(context, rows, { company, errors }) {
    const roster = await loadLockedRoster(context, company);
    const createdTeams = [];
    const updatedTeams = [];
    for (const row of rows) {
        const storedTeam = roster.teamsByKey.get(getTeamKey(row.name));
        const managerId = resolveManagerId(roster, storedTeam, row, errors);
        if (!storedTeam) {
            createdTeams.push({ id: randomUUID(), name: row.name, managerId });
        } else if (storedTeam.managerId !== managerId) {
            updatedTeams.push({ ...storedTeam, managerId });
        }
    }
    errors.throwIfAny();
    await saveTeams(context, company, [...createdTeams, ...updatedTeams]);
    return {
        created: createdTeams.length,
        updated: updatedTeams.length,
        unchanged: rows.length - createdTeams.length - updatedTeams.length,
    };
}
