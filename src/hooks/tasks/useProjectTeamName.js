import { useProfile } from '../useProfile.js';

/** Returns a function that names a project's team, or returns undefined for a person with one team. */
export function useProjectTeamName() {
    const { teams } = useProfile();
    return project =>
        teams.length > 1 ? teams.find(team => team.id === project.teamId)?.name : undefined;
}
