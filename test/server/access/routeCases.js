// One valid request for each route that needs a token. A case takes the scenario and returns
// {audience, sender?, parameter?, query?, body?}; the sender defaults to the scenario's employee.
import { randomUUID } from 'node:crypto';
import { NOW, TEAM_TEXT, buildLeaveUpload } from './scenario.js';

const WEEK = { startDate: '2027-02-01', endDate: '2027-02-07' };
const SHIFT_TIMES = { startTime: '10:00', endTime: '18:00' };
const SHIFT_CHANGE = { date: '2027-02-04', ...SHIFT_TIMES };
const SHIFT_GROUP = {
    start: '2027-02-04T08:00:00Z',
    end: '2027-02-04T16:00:00Z',
    label: TEAM_TEXT,
};
const EVENT = { title: 'Inventory', allDay: true, ...WEEK };
const APPROVAL = { status: 'approved' };

/** Anyone may send the request, even with another person's id in it, but gets only their own data. */
const allowAnyone = request => ({ audience: 'anyone', ...request });
const allowCompany = request => ({ audience: 'company', ...request });
const allowTeam = request => ({ audience: 'team', ...request });
const allowParticipants = request => ({ audience: 'participants', ...request });
const allowManager = request => allowParticipants({ sender: 'manager', ...request });
const addId = body => ({ id: randomUUID(), ...body });

export const PUBLIC_ROUTES = [
    'GET /auth/sso/callback',
    'GET /health',
    'GET /openapi.json',
    'POST /auth/login',
    'POST /auth/password/code',
    'POST /auth/password/reset',
    'POST /auth/sso/start',
    'POST /auth/sso/token',
];

const accountCases = {
    'GET /me': () => allowAnyone(),
    'PATCH /me': () => allowAnyone({ body: { language: 'es' } }),
    'GET /people': ({ team }) => allowAnyone({ query: { teamId: team.id } }),
    'POST /auth/logout': () => allowAnyone(),
    'POST /auth/company': ({ company }) => allowCompany({ body: { companyId: company.id } }),
    'POST /auth/password/change': ({ employee }) =>
        allowAnyone({ body: { currentPassword: employee.password, newPassword: randomUUID() } }),
    'POST /devices': () => allowAnyone({ body: { token: randomUUID(), platform: 'ios' } }),
    'GET /notifications': () => allowAnyone(),
    'POST /notifications/read': () => allowAnyone(),
    'POST /notifications/{id}/read': ({ ids }) =>
        allowParticipants({ parameter: ids.notification }),
    'GET /notification-settings': () => allowAnyone(),
    'PUT /notification-settings/{category}': () =>
        allowAnyone({ parameter: 'task', body: { enabled: false } }),
    'GET /documents': () => allowAnyone(),
    'GET /documents/{id}/file': ({ ids }) => allowParticipants({ parameter: ids.payslip }),
};

const timeCases = {
    'GET /clock': () => allowAnyone(),
    'POST /clock-events': () =>
        allowAnyone({ body: addId({ type: 'out', at: NOW, createdOffline: false }) }),
    'GET /attendance': () => allowAnyone({ sender: 'manager' }),
    'GET /work-days': ({ employee }) =>
        allowParticipants({ query: { ...WEEK, employeeId: employee.id } }),
    'GET /work-days/{date}': ({ employee }) =>
        allowParticipants({ parameter: '2027-02-03', query: { employeeId: employee.id } }),
    'GET /corrections': () => allowAnyone({ query: { scope: 'awaiting_decision' } }),
    'GET /corrections/counts': () => allowAnyone(),
    'POST /corrections': ({ ids }) =>
        allowAnyone({
            body: {
                id: ids.correction,
                date: '2027-02-03',
                recordedEventIds: [],
                proposedEvents: [{ type: 'in', at: NOW }],
                reason: 'Resent',
            },
        }),
    'GET /corrections/{id}': ({ ids }) => allowParticipants({ parameter: ids.correction }),
    'POST /corrections/{id}/cancel': ({ ids }) => allowParticipants({ parameter: ids.correction }),
    'POST /corrections/{id}/decision': ({ ids }) =>
        allowManager({ parameter: ids.correction, body: APPROVAL }),
};

const leaveCases = {
    'GET /leave-summary': () => allowAnyone(),
    'GET /leave-calendar': () => allowAnyone({ query: WEEK }),
    'GET /leave-requests': () => allowAnyone(),
    'GET /leave-approvals': () => allowAnyone({ sender: 'manager' }),
    'POST /leave-requests': ({ ids }) =>
        allowCompany({
            body: addId({
                leaveTypeId: ids.leaveType,
                startDate: '2027-02-12',
                endDate: '2027-02-12',
            }),
        }),
    'POST /leave-requests/with-attachment': ({ ids }) =>
        allowAnyone({ body: buildLeaveUpload(ids) }),
    'GET /leave-requests/{id}': ({ ids }) => allowParticipants({ parameter: ids.leaveRequest }),
    'GET /leave-requests/{id}/attachment': ({ ids }) =>
        allowParticipants({ parameter: ids.leaveRequest }),
    'POST /leave-requests/{id}/cancel': ({ ids }) =>
        allowParticipants({ parameter: ids.leaveRequest }),
    'POST /leave-requests/{id}/decision': ({ ids }) =>
        allowManager({ parameter: ids.leaveRequest, body: APPROVAL }),
};

const readTeamWeek = ({ team }) => allowTeam({ query: { ...WEEK, teamId: team.id } });

const calendarCases = {
    'GET /absences': readTeamWeek,
    'GET /absence-counts': readTeamWeek,
    'GET /calendar/days': readTeamWeek,
    'GET /calendar/agenda': readTeamWeek,
    'GET /calendar/members': readTeamWeek,
    'GET /shifts/upcoming': () => allowAnyone(),
    'POST /shifts': ({ employee }) =>
        allowManager({
            body: { employeeIds: [employee.id], dates: ['2027-02-09'], ...SHIFT_TIMES },
        }),
    'POST /shifts/copy-week': ({ team }) =>
        allowManager({ body: { teamId: team.id, date: '2027-02-08' } }),
    'PUT /shifts/{id}': ({ ids }) => allowManager({ parameter: ids.shift, body: SHIFT_CHANGE }),
    'DELETE /shifts/{id}': ({ ids }) => allowManager({ parameter: ids.shift }),
    'GET /shift-group': ({ team }) => allowTeam({ query: { ...SHIFT_GROUP, teamId: team.id } }),
    'PUT /shift-group': ({ team }) =>
        allowManager({ query: { ...SHIFT_GROUP, teamId: team.id }, body: SHIFT_CHANGE }),
    'DELETE /shift-group': ({ team }) =>
        allowManager({ query: { ...SHIFT_GROUP, teamId: team.id } }),
    'POST /calendar-events': ({ team }) =>
        allowManager({ body: addId({ teamId: team.id, ...EVENT }) }),
    'PUT /calendar-events/{id}': ({ ids }) => allowManager({ parameter: ids.event, body: EVENT }),
    'DELETE /calendar-events/{id}': ({ ids }) => allowManager({ parameter: ids.event }),
};

const chatCases = {
    'GET /conversations': () => allowAnyone(),
    'POST /conversations': ({ manager }) =>
        allowCompany({ body: addId({ kind: 'direct', memberIds: [manager.id] }) }),
    'GET /conversations/{id}': ({ ids }) => allowParticipants({ parameter: ids.conversation }),
    'PATCH /conversations/{id}': ({ ids }) =>
        allowParticipants({ parameter: ids.conversation, body: { name: 'Renamed' } }),
    'POST /conversations/{id}/members': ({ ids, colleague }) =>
        allowParticipants({ parameter: ids.conversation, body: { memberIds: [colleague.id] } }),
    'POST /conversations/{id}/leave': ({ ids }) =>
        allowParticipants({ parameter: ids.conversation }),
    'GET /conversations/{id}/messages': ({ ids }) =>
        allowParticipants({ parameter: ids.conversation }),
    'POST /conversations/{id}/messages': ({ ids }) =>
        allowParticipants({ parameter: ids.conversation, body: addId({ body: 'Hi' }) }),
    'POST /conversations/{id}/read': ({ ids }) =>
        allowParticipants({ parameter: ids.conversation, body: { sequence: 1 } }),
};

const taskCases = {
    'GET /projects': () => allowAnyone(),
    'POST /projects': ({ team }) =>
        allowManager({ body: addId({ teamId: team.id, name: 'Lobby' }) }),
    'GET /projects/{id}': ({ ids }) => allowTeam({ parameter: ids.project }),
    'PATCH /projects/{id}': ({ ids }) =>
        allowManager({ parameter: ids.project, body: { archived: true } }),
    'GET /projects/{id}/tasks': ({ ids }) => allowTeam({ parameter: ids.project }),
    'GET /projects/{id}/assignees': ({ ids }) => allowTeam({ parameter: ids.project }),
    'GET /tasks': () => allowAnyone(),
    'GET /tasks/done': () => allowAnyone(),
    'POST /tasks': ({ ids }) =>
        allowTeam({ body: addId({ projectId: ids.project, title: 'Order keys' }) }),
    'GET /tasks/{id}': ({ ids }) => allowTeam({ parameter: ids.task }),
    'PATCH /tasks/{id}': ({ ids }) =>
        allowParticipants({ parameter: ids.task, body: { status: 'done' } }),
    'DELETE /tasks/{id}': ({ ids }) => allowManager({ parameter: ids.task }),
    'GET /tasks/{id}/comments': ({ ids }) => allowTeam({ parameter: ids.task }),
    'POST /tasks/{id}/comments': ({ ids }) =>
        allowTeam({ parameter: ids.task, body: addId({ body: 'On it' }) }),
};

export const ROUTE_CASES = {
    ...accountCases,
    ...timeCases,
    ...leaveCases,
    ...calendarCases,
    ...chatCases,
    ...taskCases,
};
