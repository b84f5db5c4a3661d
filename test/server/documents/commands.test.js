import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, describe, test } from 'node:test';
import { MAX_FILE_BYTES } from '@noonbell/domain/limits.js';
import { planPayslips } from '../../../server/src/modules/documents/planning.js';
import { publishPlan } from '../../../server/src/modules/documents/publishing.js';
import { createTemporaryPath, runAdminCommand, writeTemporaryFile } from '../../support/admin.js';
import { createPayslip, createPolicy } from '../../support/documentFixtures.js';
import { createCompany, createEmployee } from '../../support/fixtures.js';
import { SAMPLE_HTML, SAMPLE_PDF, createPdf } from '../../support/sampleFiles.js';
import { setUpTestServer } from '../../support/server.js';

const server = setUpTestServer();
const EVA_PDF = await createPdf('Eva');
const CARLOS_PDF = await createPdf('Carlos');
const MONTH_FILES = { 'Eva Lund.pdf': EVA_PDF, 'VEGA_CARLOS.PDF': CARLOS_PDF };
let fixture;

async function resetFixture() {
    fixture = await createCompany(server.context);
    await rm(server.context.config.filesDirectory, { recursive: true });
    await mkdir(server.context.config.filesDirectory);
}

const runCommand = (...args) => runAdminCommand(server, [...args, '--company', fixture.company.id]);
const countStoredFiles = async () => (await readdir(server.context.config.filesDirectory)).length;

async function writeDirectory(contentsByFileName) {
    const directory = createTemporaryPath('payslips');
    await mkdir(directory);
    for (const [fileName, content] of Object.entries(contentsByFileName)) {
        await writeFile(join(directory, fileName), content);
    }
    return directory;
}

async function downloadAllFiles(person) {
    const { body } = await server.request(person, 'GET /documents');
    const replies = await Promise.all(
        body.items.map(({ id }) => server.request(person, `GET /documents/${id}/file`)),
    );
    return replies.map(reply => reply.body);
}

async function assertNothingPublished() {
    assert.deepEqual(await downloadAllFiles(fixture.employee), []);
    assert.equal(await countStoredFiles(), 0);
}

async function assertRefused({ exitCode, stdout, stderr }, expectedMessage) {
    assert.equal(exitCode, 1);
    assert.match(stdout + stderr, expectedMessage);
    await assertNothingPublished();
}

describe('payslips publish', () => {
    beforeEach(resetFixture);

    const runPublish = async (files, ...flags) =>
        runCommand(
            'payslips',
            'publish',
            await writeDirectory(files),
            '--period',
            '2026-05',
            ...flags,
        );

    test('without --confirm it only shows who would receive each file', async () => {
        const { stdout } = await runPublish(MONTH_FILES);
        assert.match(stdout, /VEGA_CARLOS\.PDF +Carlos Vega <.+> +Publish/);
        await assertNothingPublished();
    });

    test('each person receives their own file', async () => {
        await runPublish(MONTH_FILES, '--confirm');
        assert.deepEqual(await downloadAllFiles(fixture.employee), [EVA_PDF]);
        assert.deepEqual(await downloadAllFiles(fixture.colleague), [CARLOS_PDF]);
    });

    test('only the recipients are told to refetch', async () => {
        const recipientSocket = await server.connectSocket(fixture.employee);
        const managerSocket = await server.connectSocket(fixture.manager);
        await runPublish(MONTH_FILES, '--confirm');
        await server.flushEvents();
        assert.deepEqual(recipientSocket.listEvents('data:changed'), [{ tags: ['Documents'] }]);
        assert.deepEqual(managerSocket.listEvents('data:changed'), []);
    });

    test("the operating system's own files are ignored", async () => {
        const systemFiles = { '.DS_Store': '', '._Eva Lund.pdf': '', 'Thumbs.db': '' };
        const { stdout } = await runPublish({ ...MONTH_FILES, ...systemFiles }, '--confirm');
        assert.match(stdout, /2 published/);
    });

    test('a second run publishes only the files that were added', async () => {
        await runPublish({ 'Eva Lund.pdf': EVA_PDF }, '--confirm');
        const { stdout } = await runPublish(MONTH_FILES, '--confirm');
        assert.match(stdout, /1 published, 0 replaced, 1 unchanged/);
        assert.equal(await countStoredFiles(), 2);
    });

    test('a plan that another run has overtaken doubles nothing', async () => {
        const details = { category: 'payslip', title: 'Payslip', period: '2026-05' };
        const directory = await writeDirectory(MONTH_FILES);
        const plan = await planPayslips(server.context, fixture.company, { directory, details });
        await runPublish({ 'Eva Lund.pdf': EVA_PDF }, '--confirm');

        const result = publishPlan(server.context, fixture.company, { plan, details });

        await assert.rejects(result, { code: 'publication_conflict' });
        assert.deepEqual(await downloadAllFiles(fixture.colleague), []);
        assert.equal(await countStoredFiles(), 1);
    });

    for (const [problem, fileName, content, expectedMessage] of [
        ['matches nobody', 'Eva Lund Berg.pdf', SAMPLE_PDF, /matches nobody/],
        ['is a second file for one person', 'Lund, Eva.pdf', SAMPLE_PDF, /same recipient/],
        ["is a copy of a colleague's", 'Marta Ruiz.pdf', EVA_PDF, /same content/],
        ['is named for another month', 'Marta Ruiz 2026-04.pdf', SAMPLE_PDF, /says 2026-04/],
        ['is not a PDF', 'Marta Ruiz.pdf', SAMPLE_HTML, /not application\/pdf/],
        [
            'is over 20 MB',
            'Marta Ruiz.pdf',
            Buffer.concat([SAMPLE_PDF], MAX_FILE_BYTES + 1),
            /exceeds 20 MB/,
        ],
    ]) {
        test(`one file that ${problem} stops the whole month`, async () => {
            const result = await runPublish({ ...MONTH_FILES, [fileName]: content }, '--confirm');
            await assertRefused(result, expectedMessage);
        });
    }

    test("a leaver's namesake makes a file ambiguous", async () => {
        await createEmployee(server.context, fixture.team, { fullName: 'Éva Lund', active: false });
        await assertRefused(await runPublish(MONTH_FILES, '--confirm'), /more than one person/);
    });

    test('an empty directory is refused', async () => {
        await assertRefused(await runPublish({}, '--confirm'), /has 0 files/);
    });

    test('a changed file does not overwrite a payslip by default', async () => {
        await runPublish(MONTH_FILES, '--confirm');
        const { stdout } = await runPublish({ 'Eva Lund.pdf': SAMPLE_PDF }, '--confirm');
        assert.match(stdout, /use --replace/);
        assert.deepEqual(await downloadAllFiles(fixture.employee), [EVA_PDF]);
    });

    test('--replace swaps a payslip and removes its earlier file', async () => {
        await runPublish(MONTH_FILES, '--confirm');
        await runPublish({ 'Eva Lund.pdf': SAMPLE_PDF }, '--confirm', '--replace');
        assert.deepEqual(await downloadAllFiles(fixture.employee), [SAMPLE_PDF]);
        assert.equal(await countStoredFiles(), 2);
    });

    test('--title adds a second payslip to the month', async () => {
        await runPublish(MONTH_FILES, '--confirm');
        await runPublish({ 'Eva Lund.pdf': SAMPLE_PDF }, '--confirm', '--title', 'Summer bonus');
        assert.equal((await downloadAllFiles(fixture.employee)).length, 2);
    });

    test("a file that is already someone's payslip is refused for anyone else", async () => {
        await runPublish(MONTH_FILES, '--confirm');
        const { stdout } = await runPublish({ 'Marta Ruiz.pdf': EVA_PDF }, '--confirm');
        assert.match(stdout, /already the 2026-05 payslip of Eva Lund/);
        assert.deepEqual(await downloadAllFiles(fixture.manager), []);
    });
});

describe('documents publish', () => {
    beforeEach(resetFixture);

    const runPublish = async (category, ...flags) =>
        runCommand(
            'documents',
            'publish',
            await writeTemporaryFile('Guía "2026".pdf', SAMPLE_PDF),
            '--category',
            category,
            ...flags,
        );

    test("--everyone publishes to the company under the file's name", async () => {
        await runPublish('policy', '--everyone');
        const { body } = await server.request(fixture.colleague, 'GET /documents');
        assert.equal(body.items[0].title, 'Guía "2026"');
    });

    test('--person publishes to that person alone', async () => {
        await runPublish('contract', '--person', fixture.employee.email);
        assert.deepEqual(await downloadAllFiles(fixture.employee), [SAMPLE_PDF]);
        assert.deepEqual(await downloadAllFiles(fixture.manager), []);
    });

    test('repeating the command doubles nothing', async () => {
        await runPublish('policy', '--everyone');
        await runPublish('policy', '--everyone');
        assert.deepEqual(await downloadAllFiles(fixture.employee), [SAMPLE_PDF]);
    });

    test('the recipient must be stated', async () => {
        await assertRefused(await runPublish('contract'), /--person <email> or --everyone/);
    });

    test('a payslip cannot go to everyone', async () => {
        await assertRefused(
            await runPublish('payslip', '--everyone', '--period', '2026-05'),
            /needs --person/,
        );
    });

    test('a period must be a month', async () => {
        await assertRefused(
            await runPublish('other', '--everyone', '--period', '2026-13'),
            /Must be a month/,
        );
    });
});

describe('listing and withdrawing', () => {
    beforeEach(resetFixture);

    test("the list has only the company's documents", async () => {
        const policy = await createPolicy(server.context, fixture.company);
        await createPolicy(server.context, (await createCompany(server.context)).company);
        const { stdout } = await runCommand('documents', 'list');
        assert.deepEqual(stdout.match(/^\S{36}/gm), [policy.id]);
    });

    test('the list can be narrowed to a person and a month', async () => {
        const payslip = await createPayslip(server.context, fixture.employee, '2026-05');
        await createPayslip(server.context, fixture.employee, '2026-04');
        await createPayslip(server.context, fixture.colleague, '2026-05');
        const { stdout } = await runCommand(
            'documents',
            'list',
            '--person',
            fixture.employee.email,
            '--period',
            '2026-05',
        );
        assert.deepEqual(stdout.match(/^\S{36}/gm), [payslip.id]);
    });

    test('withdrawing removes the document and its file', async () => {
        const policy = await createPolicy(server.context, fixture.company);
        await runCommand('documents', 'withdraw', policy.id);
        await assertNothingPublished();
    });

    test('one unknown id withdraws nothing', async () => {
        const policy = await createPolicy(server.context, fixture.company);
        const { stderr } = await runCommand('documents', 'withdraw', policy.id, randomUUID());
        assert.match(stderr, /not found/);
        assert.deepEqual(await downloadAllFiles(fixture.employee), [SAMPLE_PDF]);
    });

    test("another company's document cannot be withdrawn", async () => {
        const { company, employee } = await createCompany(server.context);
        const policy = await createPolicy(server.context, company);
        await runCommand('documents', 'withdraw', policy.id);
        assert.deepEqual(await downloadAllFiles(employee), [SAMPLE_PDF]);
    });

    test('withdrawing a month keeps the other months', async () => {
        await createPayslip(server.context, fixture.employee, '2026-05');
        await createPayslip(server.context, fixture.colleague, '2026-04');
        await runCommand('payslips', 'withdraw', '--period', '2026-05', '--confirm');
        assert.deepEqual(await downloadAllFiles(fixture.employee), []);
        assert.equal((await downloadAllFiles(fixture.colleague)).length, 1);
    });

    test('withdrawing a month needs --confirm', async () => {
        await createPayslip(server.context, fixture.employee, '2026-05');
        const { stdout } = await runCommand('payslips', 'withdraw', '--period', '2026-05');
        assert.match(stdout, /1 would be withdrawn/);
        assert.equal(await countStoredFiles(), 1);
    });
});
