import { randomUUID } from 'node:crypto';
import { doAbsencesOverlap, getAbsencePart } from '@noonbell/domain/absences.js';
import { listDates } from '@noonbell/domain/dates.js';
import { LEAVE_STATUSES } from '@noonbell/domain/leave.js';
import { buildLeaveBalances } from '@noonbell/domain/leaveBalances.js';
import { evaluateLeaveRequest } from '@noonbell/domain/leaveEvaluation.js';
import { newLeaveRequestSchema } from '@noonbell/domain/schemas/leave.js';
import { createRefusal } from './refusal.js';

const vacation = {
    id: randomUUID(),
    name: 'Vacation',
    kind: 'vacation',
    countsAgainstAllowance: true,
    requiresAttachment: false,
};
const sick = {
    id: randomUUID(),
    name: 'Sick',
    kind: 'sick',
    countsAgainstAllowance: false,
    requiresAttachment: true,
};

const UNDECIDED_FIELDS = {
    status: 'pending',
    decidedBy: null,
    decidedByName: null,
    decidedAt: null,
    decisionReason: null,
    cancelledAt: null,
    overlap: { colleagueCount: 0, absences: [] },
    balances: [],
};

const buildPage = items => ({ items, nextCursor: null });
const isAbsence = request => ['pending', 'approved'].includes(request.status);
const countByStatus = (requests, status) =>
    requests.filter(request => request.status === status).length;

/** Adds api.leave ({leaveTypes, allowances, holidays, requests}) and api.createLeaveRequest. */
export function addLeaveRoutes(api) {
    const leave = {
        leaveTypes: [vacation, sick],
        allowances: [{ leaveTypeId: vacation.id, year: new Date().getFullYear(), totalDays: 22 }],
        holidays: [],
        requests: [],
    };
    const listOwnRequests = user =>
        leave.requests.filter(({ employeeId }) => employeeId === user.id);
    const listOwnAbsences = user => listOwnRequests(user).filter(isAbsence);
    const listBalances = user =>
        buildLeaveBalances({ allowances: leave.allowances, requests: listOwnAbsences(user) });
    const listApprovals = user =>
        leave.requests.filter(
            ({ status, approverId }) => status === 'pending' && approverId === user.id,
        );
    const findRequest = id => leave.requests.find(request => request.id === id);

    function getRequest({ params }) {
        if (!findRequest(params.id)) {
            throw createRefusal(404, 'not_found');
        }
        return findRequest(params.id);
    }

    function createRequest(user, { file, ...fields }) {
        const input = newLeaveRequestSchema.parse({
            id: randomUUID(),
            leaveTypeId: vacation.id,
            ...fields,
        });
        const leaveType = leave.leaveTypes.find(({ id }) => id === input.leaveTypeId);
        const { countedDates, days, refusal } = evaluateLeaveRequest(input, {
            leaveType,
            workWeek: user.profile.company.workWeek,
            holidays: leave.holidays.map(holiday => holiday.date),
            shiftDates: [],
            absences: listOwnAbsences(user),
            balances: listBalances(user),
        });
        if (refusal) {
            throw createRefusal(409, refusal.code, refusal.details);
        }
        leave.requests.push({
            ...input,
            ...UNDECIDED_FIELDS,
            countedDates,
            days,
            employeeId: user.id,
            fullName: user.fullName,
            leaveTypeName: leaveType.name,
            leaveKind: leaveType.kind,
            attachmentName: file?.name ?? null,
            attachmentContentType: file?.type ?? null,
            approverId: user.profile.employee.managerId,
            approverName: user.profile.employee.managerName,
            createdAt: new Date().toISOString(),
        });
        return leave.requests.at(-1);
    }

    function getSummary({ user }) {
        const counts = LEAVE_STATUSES.map(status => [
            status,
            countByStatus(listOwnRequests(user), status),
        ]);
        return {
            leaveTypes: leave.leaveTypes,
            balances: listBalances(user),
            requestCounts: Object.fromEntries(counts),
            awaitingDecisionCount: listApprovals(user).length,
            approverName: user.profile.employee.managerName,
        };
    }

    function decideRequest({ user, params, body }) {
        const request = getRequest({ params });
        if (request.status !== 'pending') {
            throw createRefusal(409, 'leave_not_pending');
        }
        return Object.assign(request, {
            status: body.status,
            decidedByName: user.fullName,
            decisionReason: body.reason || null,
        });
    }

    function countAbsences(date) {
        const requests = leave.requests.filter(request => getAbsencePart(request, date));
        return {
            date,
            approvedCount: countByStatus(requests, 'approved'),
            pendingCount: countByStatus(requests, 'pending'),
        };
    }

    const postRequest = ({ user, body }) => findRequest(body.id) ?? createRequest(user, body);

    Object.assign(api, { leave, createLeaveRequest: createRequest });
    api.addRoute('GET /leave-summary', getSummary);
    api.addRoute('GET /leave-calendar', ({ user }) => ({
        holidays: leave.holidays,
        absences: listOwnAbsences(user),
        shiftDates: [],
    }));
    api.addRoute('GET /leave-requests', ({ user, query }) =>
        buildPage(
            listOwnRequests(user).filter(({ status }) => !query.status || status === query.status),
        ),
    );
    api.addRoute('POST /leave-requests', postRequest);
    api.addRoute('POST /leave-requests/with-attachment', postRequest);
    api.addRoute('GET /leave-requests/:id', getRequest);
    api.addRoute('GET /leave-requests/:id/attachment', getRequest);
    api.addRoute('POST /leave-requests/:id/cancel', call =>
        Object.assign(getRequest(call), { status: 'cancelled' }),
    );
    api.addRoute('POST /leave-requests/:id/decision', decideRequest);
    api.addRoute('GET /leave-approvals', ({ user }) => buildPage(listApprovals(user)));
    api.addRoute('GET /absences', ({ query }) =>
        buildPage(
            leave.requests.filter(
                request => isAbsence(request) && doAbsencesOverlap(request, query),
            ),
        ),
    );
    api.addRoute('GET /absence-counts', ({ query }) => ({
        days: listDates(query.startDate, query.endDate).map(countAbsences),
        holidays: leave.holidays,
    }));
}
