import assert from 'node:assert/strict';
import { listStaff } from '../../../server/src/modules/staff/roster.js';
import { runAdminCommand, writeTemporaryFile } from '../../support/admin.js';
import { createCompany } from '../../support/fixtures.js';

/** Returns the fixture of createCompany, with functions that act on that company. */
export async function createAdminFixture(server) {
    const fixture = await createCompany(server.context);
    const runCommand = (...args) =>
        runAdminCommand(server, [...args, '--company', fixture.company.id]);
    const listPeople = () => listStaff(server.context, fixture.company);
    return {
        ...fixture,
        runCommand,
        listPeople,
        findPerson: async email => (await listPeople()).find(person => person.email === email),
        importPeople: async (lines, ...args) =>
            runCommand('people', 'import', await writeTemporaryFile('people.csv', lines), ...args),
    };
}

export function assertRefusal({ exitCode, stdout, stderr }, expectedMessage) {
    assert.match(stderr, expectedMessage);
    assert.deepEqual({ exitCode, stdout }, { exitCode: 1, stdout: '' });
}

/** Sends the queued mail and returns the sorted recipients of the mail that names company. */
export async function listInvitedEmails(server, company) {
    await server.runJobs();
    const mails = server.environment.mails.filter(mail => mail.text.includes(company.name));
    return mails.map(mail => mail.to).sort();
}
