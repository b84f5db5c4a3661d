import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createEmployee, createTeam, updateEmployee } from '../../support/fixtures.js';
import { listNotificationKinds } from '../../support/notificationFixtures.js';
import { buildSingleDate, getOutcome, setUpLeaveScenario } from './scenario.js';

const APPROVAL = { status: 'approved' };
const REJECTION = { status: 'rejected', reason: 'We are fully booked' };

const { server, scenario } = setUpLeaveScenario();
const { insertRequest, getRequest, postDecision } = scenario;

async function listApprovals(manager = scenario.manager) {
    return (await server.request(manager, 'GET /leave-approvals')).body.items;
}

async function listApprovalIds(manager) {
    return (await listApprovals(manager)).map(request => request.id);
}

function createOtherTeam() {
    return createTeam(server.context, scenario.company, { name: 'Spa', managerName: 'Olga Berg' });
}

test('approving moves the days from pending to used and notifies the employee', async () => {
    await postDecision(await insertRequest(), APPROVAL);

    const { usedDays, pendingDays } = await scenario.getBalance();
    assert.deepEqual([usedDays, pendingDays], [5, 0]);
    assert.deepEqual(await listNotificationKinds(server.context, scenario.employee), [
        'leave_approved',
    ]);
});

test('the employee sees who rejected the request and why', async () => {
    const request = await insertRequest();

    await postDecision(request, REJECTION);

    const { status, decidedByName, decisionReason } = (await getRequest(request)).body;
    assert.deepEqual(
        [status, decidedByName, decisionReason],
        ['rejected', 'Marta Ruiz', REJECTION.reason],
    );
});

test('of a concurrent approval and rejection, one stands', async () => {
    const request = await insertRequest();

    const replies = await Promise.all([
        postDecision(request, APPROVAL),
        postDecision(request, REJECTION),
    ]);

    const [accepted, refused] = replies.sort((first, second) => first.status - second.status);
    assert.deepEqual(getOutcome(refused), [409, 'leave_not_pending']);
    assert.equal((await getRequest(request)).body.status, accepted.body.status);
});

test('an approval sent again succeeds and notifies once', async () => {
    const request = await insertRequest();
    await postDecision(request, APPROVAL);

    assert.equal((await postDecision(request, APPROVAL)).status, 200);
    assert.deepEqual(await listNotificationKinds(server.context, scenario.employee), [
        'leave_approved',
    ]);
});

test('a cancelled request cannot be approved', async () => {
    const reply = await postDecision(await insertRequest({ status: 'cancelled' }), APPROVAL);

    assert.deepEqual(getOutcome(reply), [409, 'leave_not_pending']);
});

test('a manager cannot decide their own request', async () => {
    const reply = await postDecision(await insertRequest({}, scenario.manager), APPROVAL);

    assert.deepEqual(getOutcome(reply), [403, 'not_allowed']);
});

test("a manager's request is listed for their own manager only", async () => {
    const { manager: director } = await createOtherTeam();
    await updateEmployee(server.context, scenario.manager, { managerId: director.id });

    const request = await insertRequest({}, scenario.manager);

    assert.deepEqual(await listApprovalIds(scenario.manager), []);
    assert.deepEqual(await listApprovalIds(director), [request.id]);
});

test('a pending request follows a change of manager', async () => {
    const request = await insertRequest();
    const { manager: newManager } = await createOtherTeam();

    await updateEmployee(server.context, scenario.employee, { managerId: newManager.id });

    assert.deepEqual(await listApprovalIds(scenario.manager), []);
    assert.equal((await postDecision(request, APPROVAL, scenario.manager)).status, 404);
    assert.equal((await postDecision(request, APPROVAL, newManager)).status, 200);
});

test("the team's manager decides when the direct manager is deactivated", async () => {
    const { manager: formerManager } = await createOtherTeam();
    await updateEmployee(server.context, scenario.employee, { managerId: formerManager.id });
    const request = await insertRequest();

    await updateEmployee(server.context, formerManager, { active: false });

    assert.deepEqual(await listApprovalIds(scenario.manager), [request.id]);
});

test('a request without an active manager is stored with no approver', async () => {
    await updateEmployee(server.context, scenario.manager, { active: false });

    const { body } = await scenario.postRequest();

    assert.deepEqual([body.status, body.approverName], ['pending', null]);
});

test("a leaver's pending request is neither listed nor counted", async () => {
    await insertRequest({}, scenario.colleague);
    const request = await insertRequest();

    await updateEmployee(server.context, scenario.colleague, { active: false });

    const { body } = await server.request(scenario.manager, 'GET /leave-summary');
    assert.equal(body.awaitingDecisionCount, 1);
    assert.deepEqual(await listApprovalIds(), [request.id]);
});

test('the overlap warning names a colleague once, however many absences they have', async () => {
    await insertRequest();
    for (const date of ['2027-02-09', '2027-02-11']) {
        await insertRequest({ ...buildSingleDate(date), status: 'approved' }, scenario.colleague);
    }

    const [{ overlap }] = await listApprovals();

    assert.equal(overlap.colleagueCount, 1);
    assert.deepEqual(
        overlap.absences.map(absence => absence.fullName),
        ['Carlos Vega'],
    );
});

test('the overlap warning names three colleagues and counts the rest', async () => {
    await insertRequest();
    for (let index = 0; index < 5; index++) {
        await insertRequest(APPROVAL, await createEmployee(server.context, scenario.team));
    }

    const [{ overlap }] = await listApprovals();

    assert.deepEqual([overlap.absences.length, overlap.colleagueCount], [3, 5]);
});

test("a morning does not overlap a colleague's afternoon", async () => {
    const period = buildSingleDate('2027-02-08');
    await insertRequest({ ...period, endHalf: true });
    await insertRequest({ ...period, startHalf: true, status: 'approved' }, scenario.colleague);

    const [{ overlap }] = await listApprovals();

    assert.equal(overlap.colleagueCount, 0);
});

test('the overlap warning ignores other teams', async () => {
    await insertRequest();
    await insertRequest(APPROVAL, (await createOtherTeam()).manager);

    const [{ overlap }] = await listApprovals();

    assert.equal(overlap.colleagueCount, 0);
});

test("a decision tells the employee's devices to refetch their leave", async () => {
    const request = await insertRequest();
    const socket = await server.connectSocket(scenario.employee);

    await postDecision(request, APPROVAL);
    await server.flushEvents();

    assert.ok(socket.listEvents('data:changed').some(({ tags }) => tags.includes('Leave')));
});
