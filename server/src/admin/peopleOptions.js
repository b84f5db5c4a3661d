import { Option } from 'commander';
import { createValueParser } from './actions.js';
import { resolveTeam } from './lookups.js';
import { getPeopleColumn } from './peopleColumns.js';

const PERSON_OPTIONS = [
    { key: 'fullName', flags: '--name <name>', description: 'full name', isRequired: true },
    { key: 'teamName', flags: '--team <name>', description: 'an existing team', isRequired: true },
    {
        key: 'hoursPerWeek',
        flags: '--hours <hours>',
        description: 'weekly contract hours',
        isRequired: true,
    },
    { key: 'role', flags: '--role <role>', description: 'employee or manager' },
    {
        key: 'managerEmail',
        flags: '--manager <email>',
        description: 'their manager',
        isClearable: true,
    },
    { key: 'jobTitle', flags: '--job-title <title>', description: 'job title', isClearable: true },
    {
        key: 'department',
        flags: '--department <name>',
        description: 'department',
        isClearable: true,
    },
    { key: 'startDate', flags: '--start-date <date>', description: 'first day, as YYYY-MM-DD' },
    {
        key: 'language',
        flags: '--language <code>',
        description: 'language of their mail: en or es',
    },
];

export const parseEmail = createValueParser(getPeopleColumn('email'));

/** Adds an option for each field of a person to command, and returns command. */
export function addPersonOptions(command, { isNewPerson }) {
    for (const { key, flags, description, isRequired = false, isClearable } of PERSON_OPTIONS) {
        const suffix = isClearable && !isNewPerson ? '; "" removes it' : '';
        const option = new Option(flags, description + suffix)
            .argParser(createValueParser({ ...getPeopleColumn(key), required: !isClearable }))
            .makeOptionMandatory(isNewPerson && isRequired);
        command.addOption(option);
    }
    return command;
}

/** Commander stores a cleared option as '', where an entry has null. */
export function convertBlankToNull(value) {
    return value === '' ? null : value;
}

/** Returns the entry (see modules/staff/service.js) that options describe. */
export async function buildEntry(context, company, options) {
    return {
        email: options.email,
        fullName: options.name,
        // An import creates the teams that it names. Here an unknown name is more likely a typo.
        teamName: options.team && (await resolveTeam(context, company, options.team)).name,
        hoursPerWeek: options.hours,
        role: options.role,
        managerEmail: convertBlankToNull(options.manager),
        jobTitle: convertBlankToNull(options.jobTitle),
        department: convertBlankToNull(options.department),
        startDate: options.startDate,
        language: options.language,
    };
}
