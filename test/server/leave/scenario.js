import { randomUUID } from 'node:crypto';
import { beforeEach } from 'node:test';
import { findLeaveBalance } from '@noonbell/domain/leaveBalances.js';
import { createCompany } from '../../support/fixtures.js';
import { createLeaveType, insertLeaveRequest, setAllowance } from '../../support/leaveFixtures.js';
import { setUpTestServer } from '../../support/server.js';

/** Monday to Friday. */
export const WEEK = { startDate: '2027-02-08', endDate: '2027-02-12' };

export const buildSingleDate = date => ({ startDate: date, endDate: date });
export const getOutcome = reply => [reply.status, reply.body.code];

/**
 * Starts each test on 1 February 2027 with a new company, whose employee has 22 vacation days.
 * `scenario` holds the result of createCompany, the `vacation` type and shortcuts for the API.
 */
export function setUpLeaveScenario() {
    const server = setUpTestServer();
    const scenario = {
        buildInput: overrides => ({
            id: randomUUID(),
            leaveTypeId: scenario.vacation.id,
            ...WEEK,
            ...overrides,
        }),
        postRequest: (overrides, person = scenario.employee) =>
            server.request(person, 'POST /leave-requests', scenario.buildInput(overrides)),
        insertRequest: (overrides, person = scenario.employee) =>
            insertLeaveRequest(server.context, person, scenario.buildInput(overrides)),
        getRequest: ({ id }, person = scenario.employee) =>
            server.request(person, `GET /leave-requests/${id}`),
        postDecision: ({ id }, decision, person = scenario.manager) =>
            server.request(person, `POST /leave-requests/${id}/decision`, decision),
        postCancellation: ({ id }, person = scenario.employee) =>
            server.request(person, `POST /leave-requests/${id}/cancel`),
        setVacationDays: (totalDays, year = 2027) =>
            setAllowance(server.context, scenario.employee, {
                leaveTypeId: scenario.vacation.id,
                year,
                totalDays,
            }),
        async getBalance(year = 2027) {
            const { body } = await server.request(scenario.employee, 'GET /leave-summary');
            return findLeaveBalance(body.balances, scenario.vacation.id, year);
        },
    };

    beforeEach(async () => {
        server.clock.set('2027-02-01T09:00:00Z');
        Object.assign(scenario, await createCompany(server.context));
        scenario.vacation = await createLeaveType(server.context, scenario.company);
        await scenario.setVacationDays(22);
    });
    return { server, scenario };
}
