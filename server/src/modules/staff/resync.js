import { disconnectRooms } from '../../realtime/emit.js';
import { getCompanyRoom, getEmployeeRoom, getTeamRoom } from '../../realtime/rooms.js';

// More room names than this do not fit in one PostgreSQL notification.
const MAX_ROOMS_PER_BROADCAST = 150;

/** Makes the phones in rooms reconnect, which reloads their profile, their data and their rooms. */
export function resyncRooms(context, companyId, rooms) {
    const isCompanyWide = rooms.length > MAX_ROOMS_PER_BROADCAST;
    disconnectRooms(context, isCompanyWide ? [getCompanyRoom(companyId)] : rooms);
}

/** Returns the rooms of the changed people, their old and new managers, and those they manage. */
export function listAffectedRooms(roster, changes) {
    const changedIds = new Set(changes.map(({ after }) => after.id));
    const managerIdsByTeam = new Map(roster.teams.map(team => [team.id, team.managerId]));
    const managerIds = changes
        .flatMap(({ before, after }) => (before ? [before, after] : [after]))
        .flatMap(person => [person.managerId, managerIdsByTeam.get(person.teamId)])
        .filter(Boolean);
    const reportIds = [...roster.peopleByEmail.values()]
        .filter(person => changedIds.has(person.managerId))
        .map(person => person.id);
    const managedTeams = roster.teams.filter(team => changedIds.has(team.managerId));
    return [
        ...[...new Set([...changedIds, ...managerIds, ...reportIds])].map(getEmployeeRoom),
        ...managedTeams.map(team => getTeamRoom(team.id)),
    ];
}
