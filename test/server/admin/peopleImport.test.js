import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createTemporaryPath, runAdminCommand } from '../../support/admin.js';
import { setUpTestServer } from '../../support/server.js';
import { assertRefusal, createAdminFixture, listInvitedEmails } from './adminFixture.js';

const server = setUpTestServer();

const HEADER = 'Email,Full name,Role,Manager email,Team,Contract hours,Start date';
const STAFF_LINES = [
    HEADER,
    'ines@example.com,Inés Prado,employee,kai@example.com,Kitchen,37.5,2024-03-15',
    'kai@example.com,=1+1,manager,,kitchen,40,2019-01-02',
];

function buildManagerLine(name, managerName) {
    const managerEmail = managerName ? `${managerName}@example.com` : '';
    return `${name}@example.com,${name},manager,${managerEmail},Kitchen,40,2024-01-01`;
}

test('an import creates people, their team, and a manager who is listed later', async () => {
    const { findPerson, importPeople } = await createAdminFixture(server);

    const { stdout } = await importPeople(STAFF_LINES);

    assert.equal(stdout, 'New team: Kitchen\n2 created, 0 updated, 0 unchanged.\n');
    const { fullName, managerEmail, hoursPerWeek } = await findPerson('ines@example.com');
    assert.deepEqual(
        [fullName, managerEmail, hoursPerWeek],
        ['Inés Prado', 'kai@example.com', 37.5],
    );
});

test('two imports of one file at once create and invite each person once', async () => {
    const { company, importPeople } = await createAdminFixture(server);

    const results = await Promise.all([
        importPeople(STAFF_LINES, '--invite'),
        importPeople(STAFF_LINES, '--invite'),
    ]);

    assert.deepEqual(results.map(({ stdout }) => stdout.match(/\d created/)[0]).sort(), [
        '0 created',
        '2 created',
    ]);
    assert.deepEqual(await listInvitedEmails(server, company), [
        'ines@example.com',
        'kai@example.com',
    ]);
});

test('a dry run reports the result, and saves and mails nothing', async () => {
    const { company, importPeople, listPeople } = await createAdminFixture(server);
    const peopleBefore = await listPeople();

    const { stdout } = await importPeople(STAFF_LINES, '--dry-run', '--invite');

    assert.match(stdout, /2 created.*\nDry run/);
    assert.deepEqual(await listPeople(), peopleBefore);
    assert.deepEqual(await listInvitedEmails(server, company), []);
});

const REFUSED_LINES = {
    'an unknown manager': [
        [buildManagerLine('a', 'nobody')],
        /Row 4, column "Manager email": Nobody/,
    ],
    'a manager without the role': [
        [buildManagerLine('a', 'ines')],
        /Row 4.*does not have the manager role/,
    ],
    'a loop of managers': [
        [buildManagerLine('a', 'b'), buildManagerLine('b', 'c'), buildManagerLine('c', 'b')],
        /Row 5.*loop: b@example.com → c@example.com → b@example.com. Change or clear/,
    ],
    'a repeated email': [[buildManagerLine('KAI')], /Row 4, column "Email": It repeats row 3/],
    'a new person without hours': [
        ['a@example.com,A,,,Kitchen,,2024-01-01'],
        /"Contract hours": A value is required/,
    ],
    'impossible hours': [['a@example.com,A,,,Kitchen,375,2024-01-01'], /must be from 0 to 168/],
};

for (const [description, [lines, expectedMessage]] of Object.entries(REFUSED_LINES)) {
    test(`${description} stops the whole import`, async () => {
        const { findPerson, importPeople } = await createAdminFixture(server);

        assertRefusal(await importPeople([...STAFF_LINES, ...lines]), expectedMessage);
        assert.equal(await findPerson('ines@example.com'), undefined);
    });
}

test('a loop through people who are not in the file is refused', async () => {
    const { importPeople } = await createAdminFixture(server);
    await importPeople([HEADER, buildManagerLine('a', 'b'), buildManagerLine('b')]);

    assertRefusal(await importPeople([HEADER, buildManagerLine('b', 'a')]), /form a loop/);
});

test('a file with some columns keeps the other fields', async () => {
    const { employee, findPerson, importPeople } = await createAdminFixture(server);
    const before = await findPerson(employee.email);

    const { stdout } = await importPeople(['Correo;Horas', `${employee.email};37,5`]);

    assert.match(stdout, /: contract hours\n0 created, 1 updated/);
    assert.deepEqual(await findPerson(employee.email), { ...before, hoursPerWeek: 37.5 });
});

test('a blank Active cell does not reactivate a leaver', async () => {
    const { employee, findPerson, importPeople } = await createAdminFixture(server);
    await importPeople(['Email,Active', `${employee.email},no`]);

    await importPeople(['Email,Active', `${employee.email},`]);

    assert.equal((await findPerson(employee.email)).active, false);
});

const NAME_COLUMNS = {
    'First name,Last name': 'Inés,Prado Gil',
    'Nombre,Apellidos': 'Inés,Prado Gil',
    'Full name,Surname': 'Inés Prado Gil,Prado Gil',
};

for (const [headers, cells] of Object.entries(NAME_COLUMNS)) {
    test(`the columns ${headers} give the full name`, async () => {
        const { employee, findPerson, importPeople } = await createAdminFixture(server);

        await importPeople([`Email,${headers}`, `${employee.email},${cells}`]);

        assert.equal((await findPerson(employee.email)).fullName, 'Inés Prado Gil');
    });
}

test('a long import reports progress and finds managers in later batches', async () => {
    const { importPeople } = await createAdminFixture(server);
    const lines = Array.from({ length: 2000 }, (_, index) => buildManagerLine(`p${index}`, 'last'));

    const { stdout, stderr } = await importPeople([HEADER, ...lines, buildManagerLine('last')]);

    assert.equal(stderr, 'Processed 2000 of 2001 rows\nProcessed 2001 of 2001 rows\n');
    assert.match(stdout, /2001 created/);
});

for (const fileName of ['people.csv', 'people.xlsx']) {
    test(`an export to ${fileName} imports again unchanged`, async () => {
        const { importPeople, runCommand } = await createAdminFixture(server);
        const filePath = createTemporaryPath(fileName);
        await importPeople(STAFF_LINES);
        await runCommand('people', 'export', filePath);

        const { stdout } = await runCommand('people', 'import', filePath);

        assert.equal(stdout, '0 created, 0 updated, 5 unchanged.\n');
    });
}

test('an export with a deactivated manager rebuilds the same people in an empty company', async () => {
    const { manager, runCommand } = await createAdminFixture(server);
    const [originalPath, copyPath] = ['original.csv', 'copy.csv'].map(createTemporaryPath);
    await runCommand('people', 'deactivate', manager.email);
    await runCommand('people', 'export', originalPath);
    await runAdminCommand(server, [
        'company',
        'create',
        'Copy',
        '--timezone',
        'UTC',
        '--country',
        'ES',
    ]);

    await runAdminCommand(server, ['people', 'import', originalPath, '--company', 'Copy']);

    await runAdminCommand(server, ['people', 'export', copyPath, '--company', 'Copy']);
    assert.equal(await readFile(copyPath, 'utf8'), await readFile(originalPath, 'utf8'));
});
