// A change is {entry, before, after}; `before` is undefined for a new person. peopleByEmail holds
// the whole company with the changes applied.
const MAX_LISTED_EMAILS = 10;

function joinEmails(emails, separator) {
    const ellipsis = emails.length > MAX_LISTED_EMAILS ? ['…'] : [];
    return [...emails.slice(0, MAX_LISTED_EMAILS), ...ellipsis].join(separator);
}

/** Returns why manager, the person with managerEmail, cannot be assigned, or null if they can. */
export function describeManagerRefusal(managerEmail, manager) {
    if (!manager) {
        return `Nobody in the company has the email ${managerEmail}. Add that person too.`;
    }
    if (manager.role !== 'manager') {
        return `${managerEmail} does not have the manager role. Set their role to manager.`;
    }
    return manager.active ? null : `${managerEmail} is deactivated. Choose another manager.`;
}

export function checkAssignedManagers(changes, { peopleByEmail, errors }) {
    const newEmails = new Set(
        changes.filter(({ before }) => !before).map(({ after }) => after.email),
    );
    for (const { entry, before, after } of changes) {
        const { managerEmail } = after;
        if (managerEmail === null || managerEmail === before?.managerEmail) {
            continue;
        }
        const manager = peopleByEmail.get(managerEmail);
        // An import of inactive employees also contains their historical manager assignments.
        const isImportedInactive = newEmails.has(managerEmail) && !manager.active;
        const isHistorical = manager && (isImportedInactive || !after.active);
        const refusal = isHistorical ? null : describeManagerRefusal(managerEmail, manager);
        if (refusal) {
            errors.add(entry, 'managerEmail', refusal);
        }
    }
}

/** A manager keeps the role while an active person or a team has them as manager. */
export function checkDemotions(changes, { peopleByEmail, teams, errors }) {
    const demotions = changes.filter(
        ({ before, after }) => before?.role === 'manager' && after.role !== 'manager',
    );
    const dependantsByEmail = new Map(demotions.map(({ after }) => [after.email, []]));
    for (const team of teams) {
        dependantsByEmail.get(team.managerEmail)?.push(`the team "${team.name}"`);
    }
    for (const person of peopleByEmail.values()) {
        if (person.active) {
            dependantsByEmail.get(person.managerEmail)?.push(person.email);
        }
    }
    for (const { entry, after } of demotions) {
        const dependants = dependantsByEmail.get(after.email);
        if (dependants.length > 0) {
            const list = joinEmails(dependants, ', ');
            errors.add(
                entry,
                'role',
                `${after.email} still manages ${list}. Assign another manager first.`,
            );
        }
    }
}

/** Returns changes with each manager before their reports, and reports every loop of managers. */
export function sortManagersFirst(changes, { peopleByEmail, errors }) {
    const changesByEmail = new Map(changes.map(change => [change.after.email, change]));
    const visitedEmails = new Set();

    function reportLoop(emails) {
        const { entry } = changesByEmail.get(emails.find(email => changesByEmail.has(email)));
        const path = joinEmails([...emails, emails[0]], ' → ');
        errors.add(
            entry,
            'managerEmail',
            `The managers form a loop: ${path}. Change or clear one of them.`,
        );
    }

    return changes.flatMap(change => {
        const chain = [];
        let person = change.after;
        while (person && !visitedEmails.has(person.email)) {
            visitedEmails.add(person.email);
            chain.push(person.email);
            person = peopleByEmail.get(person.managerEmail);
        }
        if (person && chain.includes(person.email)) {
            reportLoop(chain.slice(chain.indexOf(person.email)));
        }
        return chain.reverse().flatMap(email => changesByEmail.get(email) ?? []);
    });
}
