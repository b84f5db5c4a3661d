import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createPayslip } from '../../support/documentFixtures.js';
import {
    createCompany,
    createEmployee,
    createTeam,
    updateEmployee,
} from '../../support/fixtures.js';
import { createLeaveType } from '../../support/leaveFixtures.js';
import { SAMPLE_PDF } from '../../support/sampleFiles.js';

export const NOW = '2027-02-03T09:00:00.000Z';
const PRIVATE_TEXT = 'Private text';
export const TEAM_TEXT = 'Team text';
const LATITUDE = 41.38517;

export function buildLeaveUpload(ids) {
    const form = new FormData();
    const fields = {
        id: ids.leaveRequest,
        leaveTypeId: ids.leaveType,
        startDate: '2027-02-05',
        endDate: '2027-02-05',
        note: PRIVATE_TEXT,
    };
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([SAMPLE_PDF]), `${PRIVATE_TEXT}.pdf`);
    return form;
}

async function createPeople(context) {
    const people = await createCompany(context);
    const otherTeam = await createTeam(context, people.company, {
        name: 'Spa',
        managerName: 'Leo Marsh',
    });
    const chatPartner = await createEmployee(context, people.team);
    const deactivatedManager = await createEmployee(context, people.team, { role: 'manager' });
    await updateEmployee(context, deactivatedManager, { active: false });
    return {
        ...people,
        chatPartner,
        deactivatedManager,
        otherTeamManager: otherTeam.manager,
        otherCompanyManager: (await createCompany(context)).manager,
    };
}

/** Creates a company in which `employee` and their team have one of every kind of record. */
export async function createAccessScenario(server) {
    const { context } = server;
    const people = await createPeople(context);
    const { company, team, manager, employee, chatPartner } = people;
    const leaveType = await createLeaveType(context, company, { countsAgainstAllowance: false });

    async function sendRequest(person, route, body) {
        const reply = await server.request(person, route, body);
        assert.equal(reply.status, 200, `${route}: ${reply.body.message}`);
        return reply.body;
    }
    const createRecord = async (person, path, body) =>
        (await sendRequest(person, `POST ${path}`, { id: randomUUID(), ...body })).id;

    const ids = {
        leaveType: leaveType.id,
        leaveRequest: randomUUID(),
        payslip: (await createPayslip(context, employee, '2027-01')).id,
    };
    await createRecord(employee, '/clock-events', {
        type: 'in',
        at: NOW,
        createdOffline: false,
        lat: LATITUDE,
        lng: 2,
    });
    ids.correction = await createRecord(employee, '/corrections', {
        date: '2027-02-01',
        recordedEventIds: [],
        proposedEvents: [
            { type: 'in', at: '2027-02-01T08:00:00Z' },
            { type: 'out', at: '2027-02-01T16:00:00Z' },
        ],
        reason: PRIVATE_TEXT,
    });
    await sendRequest(employee, 'POST /leave-requests/with-attachment', buildLeaveUpload(ids));
    ids.conversation = await createRecord(employee, '/conversations', {
        kind: 'group',
        name: PRIVATE_TEXT,
        memberIds: [manager.id, chatPartner.id],
    });
    await createRecord(employee, `/conversations/${ids.conversation}/messages`, {
        body: PRIVATE_TEXT,
    });
    ids.project = await createRecord(manager, '/projects', { teamId: team.id, name: TEAM_TEXT });
    ids.task = await createRecord(manager, '/tasks', {
        projectId: ids.project,
        title: TEAM_TEXT,
        assigneeId: employee.id,
    });
    ids.notification = (await sendRequest(employee, 'GET /notifications')).items[0].id;
    ids.event = await createRecord(manager, '/calendar-events', {
        teamId: team.id,
        title: TEAM_TEXT,
        allDay: true,
        startDate: '2027-02-04',
        endDate: '2027-02-04',
    });
    await sendRequest(manager, 'POST /shifts', {
        employeeIds: [employee.id],
        dates: ['2027-02-04'],
        startTime: '09:00',
        endTime: '17:00',
        label: TEAM_TEXT,
    });
    ids.shift = (await sendRequest(employee, 'GET /shifts/upcoming')).items[0].id;

    const privateValues = [PRIVATE_TEXT, String(LATITUDE), ids.payslip, ids.correction];
    return {
        ...people,
        ids,
        hiddenValuesByOutsider: {
            colleague: privateValues,
            otherTeamManager: [...privateValues, TEAM_TEXT, ids.leaveRequest],
            otherCompanyManager: [...privateValues, TEAM_TEXT, employee.id, ...Object.values(ids)],
        },
    };
}
