import {
    assertTeamVisible,
    includesDirectReports,
    listActorTeamIds,
} from '../people/teamAccess.js';
import { listTeamMembers } from './memberQueries.js';

/**
 * Returns what a calendar shows: the events of `teamIds`, and the shifts and absences of `members`.
 * Without teamId, those are the actor's own, with the events of all the actor's teams.
 */
export async function resolveScope(db, actor, { teamId, search }) {
    const actorTeamIds = await listActorTeamIds(db, actor);
    const isManager = actor.role === 'manager';
    if (!teamId) {
        const members = [{ id: actor.id, fullName: actor.fullName, canSchedule: isManager }];
        return { teamIds: actorTeamIds, members, employeeIds: [actor.id] };
    }
    assertTeamVisible(actorTeamIds, teamId);
    const members = await listTeamMembers(db, actor, {
        teamId,
        actorTeamIds,
        includesReports: includesDirectReports(actor, teamId),
        search,
    });
    return { teamIds: [teamId], members, employeeIds: members.map(member => member.id) };
}
