import { saveStaff } from '../modules/staff/service.js';
import { PEOPLE_COLUMNS, describePeopleKeys, nameSchema } from './peopleColumns.js';

const MAX_LISTED_NOTES = 50;

/** Staff lists often keep a name in two columns. The import joins them. */
export const PEOPLE_IMPORT_COLUMNS = [
    ...PEOPLE_COLUMNS,
    { key: 'firstName', header: 'First name', aliases: ['Given name'] },
    {
        key: 'lastName',
        header: 'Last name',
        aliases: ['Surname', 'Family name', 'Apellido', 'Apellidos'],
    },
];

// Beside a last name, a column headed "Name" or "Nombre" may hold the first name only.
function joinName({ fullName, firstName, lastName }) {
    const isComplete = fullName && (firstName || !lastName || fullName.endsWith(` ${lastName}`));
    return isComplete
        ? fullName
        : [firstName ?? fullName, lastName].filter(Boolean).join(' ') || null;
}

function buildEntry(row, errors) {
    const fullName = joinName(row);
    const issue = nameSchema.nullable().safeParse(fullName).error?.issues[0];
    if (issue) {
        errors.add(row, 'fullName', `${issue.message}.`);
    }
    return { ...row, fullName };
}

function listNotes(newTeams, updates) {
    const notes = [
        ...newTeams.map(team => `New team: ${team.name}`),
        ...updates.map(
            ({ after, changedKeys }) =>
                `Changed ${after.email}: ${describePeopleKeys(changedKeys)}`,
        ),
    ];
    const omittedCount = notes.length - MAX_LISTED_NOTES;
    return omittedCount > 0
        ? [...notes.slice(0, MAX_LISTED_NOTES), `and ${omittedCount} more`]
        : notes;
}

export async function importPeople(context, rows, { company, options, errors, forEachBatch }) {
    const { hoursFrom, invite } = options;
    const entries = rows.map(row => buildEntry(row, errors));
    const result = await saveStaff(context, company, entries, {
        hoursFrom,
        invite,
        errors,
        forEachBatch,
    });
    const updates = result.changes.filter(change => change.before);
    const notes = listNotes(result.newTeams, updates);
    return {
        created: result.changes.length - updates.length,
        updated: updates.length,
        unchanged: rows.length - result.changes.length,
        notes: invite ? [...notes, `Invitations: ${result.invitedCount}`] : notes,
    };
}
