import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { MINUTE_MS } from '@noonbell/domain/dates.js';
import { jobHandlers } from '../../../server/src/modules/notifications/jobs.js';
import { notifyEmployees } from '../../../server/src/modules/notifications/notify.js';
import { createCompany, updateEmployee } from '../../support/fixtures.js';
import { createLeaveType, insertLeaveRequest } from '../../support/leaveFixtures.js';
import { setUpTestServer } from '../../support/server.js';

const PERIOD = { startDate: '2027-02-08', endDate: '2027-02-12' };

const server = setUpTestServer();
let people;
let recipient;

beforeEach(async () => {
    server.clock.set('2027-02-03T08:00:00Z');
    people = await createCompany(server.context);
    recipient = people.manager;
});

function notifyRecipient(kind, targetId = randomUUID()) {
    const params = { actorName: 'Eva Lund', title: 'Inventory', date: '2027-02-08', ...PERIOD };
    return notifyEmployees(server.context, { employeeIds: [recipient.id], kind, params, targetId });
}

async function notifyOfRequest(status) {
    const leaveType = await createLeaveType(server.context, people.company, {
        name: 'Sick leave',
        kind: 'sick',
    });
    const values = { ...PERIOD, leaveTypeId: leaveType.id, note: 'Surgery', status };
    const { id } = await insertLeaveRequest(server.context, people.employee, values);
    await notifyRecipient('leave_requested', id);
}

async function listMailsAfter(minuteCount) {
    server.clock.advance(minuteCount * MINUTE_MS);
    await jobHandlers.mailUnreadNotifications(server.context);
    await server.runJobs();
    return server.environment.mails.filter(mail => mail.to === recipient.email);
}

test('a leave decision is mailed after 10 unread minutes, and not before', async () => {
    await notifyRecipient('leave_approved');

    assert.deepEqual(await listMailsAfter(9), []);
    const [mail] = await listMailsAfter(1);

    assert.equal(mail.subject, 'Leave approved');
    assert.match(mail.text, /Eva Lund approved your request for 8–12 February/);
});

test('a notification is mailed once, even when two servers run the job', async () => {
    await notifyRecipient('shift_changed');
    server.clock.advance(10 * MINUTE_MS);

    await Promise.all([1, 2].map(() => jobHandlers.mailUnreadNotifications(server.context)));

    assert.equal((await listMailsAfter(10)).length, 1);
});

test("several notifications share one mail in the person's language", async () => {
    await updateEmployee(server.context, recipient, { language: 'es' });
    await notifyRecipient('shift_changed');
    await notifyRecipient('event_added');

    const mails = await listMailsAfter(10);

    assert.deepEqual(
        mails.map(mail => mail.subject),
        ['2 notificaciones sin leer en Noonbell'],
    );
});

test('a pending request is mailed without its type or note', async () => {
    await notifyOfRequest('pending');

    const [mail] = await listMailsAfter(10);

    assert.equal(mail.subject, 'New leave request');
    assert.doesNotMatch(mail.text, /sick|surgery/i);
});

test('a request that was decided meanwhile is not mailed', async () => {
    await notifyOfRequest('approved');

    assert.deepEqual(await listMailsAfter(10), []);
});

test('a read notification is not mailed', async () => {
    await notifyRecipient('leave_approved');
    await server.request(recipient, 'POST /notifications/read');

    assert.deepEqual(await listMailsAfter(10), []);
});

test('a muted category is left out of the mail', async () => {
    await server.request(recipient, 'PUT /notification-settings/leave', { enabled: false });
    await notifyRecipient('leave_approved');
    await notifyRecipient('shift_removed');

    const mails = await listMailsAfter(10);

    assert.deepEqual(
        mails.map(mail => mail.subject),
        ['Shift removed'],
    );
});

test('a task notification is not mailed', async () => {
    await notifyRecipient('task_assigned');

    assert.deepEqual(await listMailsAfter(10), []);
});

test('a deactivated employee is not mailed', async () => {
    await notifyRecipient('leave_approved');
    await updateEmployee(server.context, recipient, { active: false });

    assert.deepEqual(await listMailsAfter(10), []);
});
