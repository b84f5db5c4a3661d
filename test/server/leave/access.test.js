import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createCompany, createTeam, updateEmployee } from '../../support/fixtures.js';
import { WEEK, buildSingleDate, setUpLeaveScenario } from './scenario.js';

const FEBRUARY = 'startDate=2027-02-01&endDate=2027-02-28';
const REQUEST_ROUTES = [
    'GET /leave-requests/:id',
    'GET /leave-requests/:id/attachment',
    'POST /leave-requests/:id/cancel',
    'POST /leave-requests/:id/decision',
];
const TEAM_ROUTES = [
    `GET /absences?${FEBRUARY}&teamId=:id`,
    `GET /absence-counts?${FEBRUARY}&teamId=:id`,
];
const OTHER_ROUTES = [
    'GET /leave-summary',
    `GET /leave-calendar?${FEBRUARY}`,
    'GET /leave-approvals',
    'GET /leave-requests',
    'POST /leave-requests',
    'POST /leave-requests/with-attachment',
];
const [ABSENCES_ROUTE, ABSENCE_COUNTS_ROUTE] = TEAM_ROUTES;

const { server, scenario } = setUpLeaveScenario();
const { insertRequest } = scenario;

function callRoute(person, route, id) {
    const body = route.startsWith('POST') ? { status: 'approved' } : undefined;
    return server.request(person, route.replace(':id', id), body);
}

for (const route of [...REQUEST_ROUTES, ...TEAM_ROUTES, ...OTHER_ROUTES]) {
    test(`${route} needs a session`, async () => {
        assert.equal((await callRoute(null, route, scenario.team.id)).status, 401);
    });
}

for (const route of [...REQUEST_ROUTES, ...TEAM_ROUTES]) {
    const createTarget = () => (TEAM_ROUTES.includes(route) ? scenario.team : insertRequest());

    test(`${route} is a 404 for the manager of another company`, async () => {
        const { manager } = await createCompany(server.context);
        const { id } = await createTarget();

        assert.equal((await callRoute(manager, route, id)).status, 404);
    });

    test(`${route} is a 404 for the manager of another team`, async () => {
        const names = { name: 'Spa', managerName: 'Olga Berg' };
        const { manager } = await createTeam(server.context, scenario.company, names);
        const { id } = await createTarget();

        assert.equal((await callRoute(manager, route, id)).status, 404);
    });

    test(`${route} refuses a malformed id`, async () => {
        assert.equal((await callRoute(scenario.manager, route, 'not-an-id')).status, 400);
    });
}

test('a malformed cursor is refused', async () => {
    const reply = await server.request(scenario.employee, 'GET /leave-requests?cursor=2027-02-08');

    assert.equal(reply.status, 400);
});

test('an employee cannot list approvals or decide', async () => {
    const { id } = await insertRequest();

    assert.equal((await callRoute(scenario.colleague, 'GET /leave-approvals')).status, 403);
    assert.equal(
        (await callRoute(scenario.colleague, 'POST /leave-requests/:id/decision', id)).status,
        403,
    );
});

test("a colleague's request is a 404", async () => {
    const reply = await scenario.getRequest(await insertRequest(), scenario.colleague);

    assert.equal(reply.status, 404);
});

test('a colleague gets only the name, dates and status of an absence', async () => {
    const { id } = await insertRequest({ note: 'Surgery', attachmentName: 'referral.pdf' });

    const { body } = await callRoute(scenario.colleague, ABSENCES_ROUTE, scenario.team.id);

    assert.deepEqual(body.items, [
        {
            id,
            employeeId: scenario.employee.id,
            fullName: 'Eva Lund',
            ...WEEK,
            startHalf: false,
            endHalf: false,
            status: 'pending',
        },
    ]);
});

test("a colleague's socket learns only that the calendar changed", async () => {
    const socket = await server.connectSocket(scenario.colleague);
    await server.flushEvents();
    const setupEventCount = socket.received.length;

    const { body: request } = await scenario.postRequest({ note: 'Surgery' });
    await scenario.postDecision(request, { status: 'approved' });
    await server.flushEvents();

    const calendarEvent = { name: 'data:changed', payload: { tags: ['Calendar'] } };
    assert.deepEqual(
        socket.received.slice(setupEventCount).filter(event => event.name !== 'flush'),
        [calendarEvent, calendarEvent],
    );
});

test('team absences omit rejected and cancelled leave, and leavers', async () => {
    await insertRequest({ status: 'rejected' });
    await insertRequest({ status: 'cancelled' });
    await insertRequest({ status: 'approved' }, scenario.colleague);
    await updateEmployee(server.context, scenario.colleague, { active: false });

    const { body } = await callRoute(scenario.manager, ABSENCES_ROUTE, scenario.team.id);

    assert.deepEqual(body.items, []);
});

test('absence counts separate approved from pending, inside the range only', async () => {
    await insertRequest({ startDate: '2027-01-28', endDate: '2027-02-02', status: 'approved' });
    await insertRequest(buildSingleDate('2027-02-02'), scenario.colleague);

    const { body } = await callRoute(scenario.employee, ABSENCE_COUNTS_ROUTE, scenario.team.id);

    assert.deepEqual(body.days, [
        { date: '2027-02-01', approvedCount: 1, pendingCount: 0 },
        { date: '2027-02-02', approvedCount: 1, pendingCount: 1 },
    ]);
});

test("the leave calendar has the caller's absences only", async () => {
    const { id } = await insertRequest();
    await insertRequest({}, scenario.colleague);

    const { body } = await server.request(scenario.employee, `GET /leave-calendar?${FEBRUARY}`);

    assert.deepEqual(
        body.absences.map(absence => absence.id),
        [id],
    );
});

test("a manager's team absences include a direct report in another team", async () => {
    const { team } = await createTeam(server.context, scenario.company, {
        name: 'Spa',
        managerName: 'Leo Marsh',
    });
    await updateEmployee(server.context, scenario.employee, { teamId: team.id });
    const { id } = await insertRequest();

    const { body } = await callRoute(scenario.manager, ABSENCES_ROUTE, scenario.team.id);

    assert.deepEqual(
        body.items.map(absence => absence.id),
        [id],
    );
});
