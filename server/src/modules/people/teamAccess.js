import { NotFoundError } from '../../errors.js';
import { listActorTeams } from './queries.js';

export async function listActorTeamIds(db, actor) {
    return (await listActorTeams(db, actor)).map(team => team.id);
}

/** actorTeamIds is a result of listActorTeamIds. */
export function assertTeamVisible(actorTeamIds, teamId) {
    if (!actorTeamIds.includes(teamId)) {
        throw new NotFoundError('Team');
    }
}

/** A manager's own team also shows their direct reports in other teams, who would appear nowhere else. */
export function includesDirectReports(actor, teamId) {
    return actor.role === 'manager' && teamId === actor.teamId;
}
