import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { test } from 'node:test';
import { HOUR_MS } from '@noonbell/domain/dates.js';
import { sql } from 'kysely';
import { runInTransaction } from '../../../server/src/database/transaction.js';
import { inviteEmployees } from '../../../server/src/modules/auth/invitations.js';
import { sendMailNow } from '../../../server/src/modules/mail/transport.js';
import { saveSsoConnection } from '../../../server/src/modules/sso/connections.js';
import englishText from '../../../src/i18n/en/auth.js';
import spanishText from '../../../src/i18n/es/auth.js';
import { createCompany, createEmployee, updateEmployee } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { extractCode, listMails, requestCode } from '../../support/signIn.js';
import { waitUntil } from '../../support/waitUntil.js';

const server = setUpTestServer({ variables: { LOG_LEVEL: 'silent' } });

async function areJobsUnlocked() {
    const { rows } =
        await sql`select id from graphile_worker.jobs where locked_at is not null`.execute(
            server.db,
        );
    return rows.length === 0;
}

/** Runs operation while the configured SMTP server refuses every connection with a 421. */
async function runDuringSmtpOutage(operation) {
    const { config } = server.context;
    const { smtpUrl } = config;
    const refusingServer = createServer(socket => socket.end('421 Try again later\r\n'));
    await once(refusingServer.listen(0, '127.0.0.1'), 'listening');
    config.smtpUrl = `smtp://127.0.0.1:${refusingServer.address().port}`;
    try {
        await operation();
        await server.runJobs();
        // The worker does not wait for its update of a failed job, and a locked job is not rescheduled.
        await waitUntil(areJobsUnlocked);
    } finally {
        config.smtpUrl = smtpUrl;
        refusingServer.close();
    }
}

async function retryJobs() {
    await sql`
        select from graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), run_at => now())
    `.execute(server.db);
    await server.runJobs();
}

async function receiveInvitation(employee) {
    await inviteEmployees(server.context, [employee.id]);
    await server.runJobs();
    return listMails(server, employee).at(-1);
}

for (const [language, text] of Object.entries({ en: englishText, es: spanishText })) {
    test(`an invitation in "${language}" quotes the app's link for a first password`, async () => {
        const { team } = await createCompany(server.context);
        const employee = await createEmployee(server.context, team, {
            language,
            passwordHash: null,
        });

        const mail = await receiveInvitation(employee);

        assert.ok(mail.text.includes(text.forgotPassword), mail.text);
    });

    test(`an invitation in "${language}" from a company with SSO quotes the SSO button`, async () => {
        const { company, team } = await createCompany(server.context);
        const employee = await createEmployee(server.context, team, { language });
        const connection = {
            issuer: 'https://login.example.com',
            clientId: 'app',
            clientSecret: randomUUID(),
        };
        await saveSsoConnection(server.context, company.id, connection);

        const mail = await receiveInvitation(employee);

        assert.ok(mail.text.includes(text.continueWithSso), mail.text);
    });
}

test('someone who has a password is told to use it', async () => {
    const { employee } = await createCompany(server.context);

    assert.match((await receiveInvitation(employee)).text, /password that you already have/);
});

test('each active employee is invited once, and a deactivated one is not', async () => {
    const { employee, colleague } = await createCompany(server.context);
    await updateEmployee(server.context, colleague, { active: false });

    const count = await inviteEmployees(server.context, [employee.id, employee.id, colleague.id]);
    await server.runJobs();

    assert.equal(count, 1);
    assert.equal(listMails(server, employee).length, 1);
    assert.equal(listMails(server, colleague).length, 0);
});

test('markup and line breaks in a name stay text', async () => {
    const { employee } = await createCompany(server.context, {
        name: '<b>Peña</b>\r\nTo: other@example.com',
    });

    const mail = await receiveInvitation(employee);

    assert.equal(mail.subject, '<b>Peña</b> To: other@example.com has invited you to Noonbell');
    assert.equal(mail.html, false);
});

test('a transaction that rolls back sends no invitation', async () => {
    const { employee } = await createCompany(server.context);

    const transaction = runInTransaction(server.context, async context => {
        await inviteEmployees(context, [employee.id]);
        throw new Error('Rollback');
    });
    await assert.rejects(transaction, /Rollback/);
    await server.runJobs();

    assert.deepEqual(listMails(server, employee), []);
});

test('an invitation is delivered after an SMTP outage', async () => {
    const { employee } = await createCompany(server.context);
    await runDuringSmtpOutage(() => inviteEmployees(server.context, [employee.id]));
    assert.equal(listMails(server, employee).length, 0);

    await retryJobs();

    assert.equal(listMails(server, employee).length, 1);
});

test('a code that an SMTP outage delayed by an hour still works', async () => {
    const { employee } = await createCompany(server.context);
    await runDuringSmtpOutage(() => requestCode(server, employee));
    server.clock.advance(HOUR_MS);
    await retryJobs();

    const code = extractCode(listMails(server, employee)[0]);
    const body = { email: employee.email, code, newPassword: randomUUID() };

    assert.equal((await server.request(null, 'POST /auth/password/reset', body)).status, 200);
});

test('code requests during an SMTP outage become one mail', async () => {
    const { employee } = await createCompany(server.context);
    await runDuringSmtpOutage(() => requestCode(server, employee));
    await runDuringSmtpOutage(() => requestCode(server, employee));

    await retryJobs();

    assert.equal(listMails(server, employee).length, 1);
});

test('a code is sent before invitations that were queued earlier', async () => {
    const { employee } = await createCompany(server.context);
    await inviteEmployees(server.context, [employee.id]);

    await requestCode(server, employee);
    await server.runJobs();

    assert.equal(listMails(server, employee)[0].subject, 'Your Noonbell code');
});

for (const [source, employeeLanguage, requestedLanguage] of [
    ['request', 'en', 'es'],
    ['employee', 'es', undefined],
]) {
    test(`a code mail can take its language from the ${source}`, async () => {
        const { team } = await createCompany(server.context);
        const employee = await createEmployee(server.context, team, { language: employeeLanguage });

        await requestCode(server, employee, requestedLanguage);
        await server.runJobs();

        assert.equal(listMails(server, employee)[0].subject, 'Tu código de Noonbell');
    });
}

test('an immediate mail rejects with the SMTP cause', async () => {
    const mail = { to: 'operator@example.com', subject: 'Test', text: 'Test' };

    await runDuringSmtpOutage(() =>
        assert.rejects(sendMailNow(server.context, mail), /421 Try again later/),
    );
});
