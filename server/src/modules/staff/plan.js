import { randomUUID } from 'node:crypto';
import { DEFAULT_LANGUAGE } from '@noonbell/domain/languages.js';
import { checkAssignedManagers, checkDemotions, sortManagersFirst } from './managerRules.js';
import { getTeamKey } from './roster.js';

/** What null in an entry means. In any other field, null keeps the stored value. */
const CLEARED_VALUES = { managerEmail: null, jobTitle: '', department: '' };
const DEFAULT_VALUES = {
    ...CLEARED_VALUES,
    role: 'employee',
    language: DEFAULT_LANGUAGE,
    active: true,
};
const REQUIRED_KEYS = ['fullName', 'teamName', 'hoursPerWeek', 'startDate'];
const FIELD_KEYS = [...REQUIRED_KEYS, ...Object.keys(DEFAULT_VALUES)];

function mergeEntry(storedPerson, entry) {
    const person = {
        ...(storedPerson ?? { ...DEFAULT_VALUES, id: randomUUID(), email: entry.email }),
    };
    for (const key of FIELD_KEYS) {
        const isCleared = entry[key] === null && key in CLEARED_VALUES;
        person[key] = isCleared ? CLEARED_VALUES[key] : (entry[key] ?? person[key]);
    }
    return person;
}

function checkRequiredFields(changes, errors) {
    for (const { entry, after } of changes) {
        REQUIRED_KEYS.filter(key => after[key] === undefined).forEach(key =>
            errors.add(entry, key, 'A value is required for a new person.'),
        );
    }
}

/** Sets the teamId and the stored teamName of each person. Returns the teams that must be created. */
function assignTeams(people, roster) {
    const newTeamsByKey = new Map();
    for (const person of people) {
        const key = getTeamKey(person.teamName);
        if (!roster.teamsByKey.has(key) && !newTeamsByKey.has(key)) {
            newTeamsByKey.set(key, { id: randomUUID(), name: person.teamName });
        }
        const team = roster.teamsByKey.get(key) ?? newTeamsByKey.get(key);
        person.teamId = team.id;
        person.teamName = team.name;
    }
    return [...newTeamsByKey.values()];
}

/**
 * Works out what entries, matched by email, would change in roster, and throws through errors if
 * that breaks a rule. Returns {changes, newTeams}. A change is {before, after, changedKeys}, with
 * `before` undefined for a new person. Managers come before their reports.
 */
export function planStaffChanges(roster, entries, errors) {
    const peopleByEmail = new Map(roster.peopleByEmail);
    const candidates = entries.map(entry => {
        const before = roster.peopleByEmail.get(entry.email);
        return { entry, before, after: mergeEntry(before, entry) };
    });
    const people = candidates.map(({ after }) => after);
    people.forEach(person => peopleByEmail.set(person.email, person));

    checkRequiredFields(candidates, errors);
    checkAssignedManagers(candidates, { peopleByEmail, errors });
    checkDemotions(candidates, { peopleByEmail, teams: roster.teams, errors });
    const sortedCandidates = sortManagersFirst(candidates, { peopleByEmail, errors });
    errors.throwIfAny();

    const newTeams = assignTeams(people, roster);
    for (const person of people) {
        person.managerId = peopleByEmail.get(person.managerEmail)?.id ?? null;
    }
    const changes = sortedCandidates
        .map(({ before, after }) => ({
            before,
            after,
            changedKeys: FIELD_KEYS.filter(key => before?.[key] !== after[key]),
        }))
        .filter(change => change.changedKeys.length > 0);
    return { changes, newTeams };
}
