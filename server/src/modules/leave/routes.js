import { createPageSchema, idParamsSchema } from '@noonbell/domain/schemas/common.js';
import { decisionSchema } from '@noonbell/domain/schemas/decision.js';
import * as schemas from '@noonbell/domain/schemas/leave.js';
import { registerAttachmentRoutes } from './attachmentRoutes.js';
import { getLeaveCalendar, getLeaveSummary } from './balanceService.js';
import { createLeaveRequest } from './createRequest.js';
import {
    cancelRequest,
    decideRequest,
    getRequestDetail,
    listApprovals,
    listOwnRequests,
} from './requestService.js';
import { getAbsenceCounts, listTeamAbsences } from './teamService.js';

export default async function registerLeaveRoutes(app, { context }) {
    await app.register(registerAttachmentRoutes, { context });

    app.get(
        '/leave-summary',
        {
            schema: {
                summary: "Get the caller's leave types, balances and request counts",
                response: { 200: schemas.leaveSummarySchema },
            },
        },
        request => getLeaveSummary(context, request.actor),
    );

    app.get(
        '/leave-calendar',
        {
            schema: {
                summary: "Get the holidays and the caller's absences and shift dates in a range",
                querystring: schemas.leaveCalendarQuerySchema,
                response: { 200: schemas.leaveCalendarSchema },
            },
        },
        request => getLeaveCalendar(context, request.actor, request.query),
    );

    app.get(
        '/leave-requests',
        {
            schema: {
                summary: "List the caller's leave requests, latest first",
                querystring: schemas.leaveRequestsQuerySchema,
                response: { 200: createPageSchema(schemas.leaveRequestSchema) },
            },
        },
        request => listOwnRequests(context, request.actor, request.query),
    );

    app.post(
        '/leave-requests',
        {
            schema: {
                summary: 'Request leave',
                body: schemas.newLeaveRequestSchema,
                response: { 200: schemas.leaveRequestSchema },
            },
        },
        request => createLeaveRequest(context, request.actor, request.body),
    );

    app.get(
        '/leave-requests/:id',
        {
            schema: {
                summary: 'Get a leave request, as its requester or its approver',
                params: idParamsSchema,
                response: { 200: schemas.leaveRequestDetailSchema },
            },
        },
        request => getRequestDetail(context, request.actor, request.params.id),
    );

    app.post(
        '/leave-requests/:id/cancel',
        {
            schema: {
                summary: "Cancel one's own pending or future leave",
                params: idParamsSchema,
                response: { 200: schemas.leaveRequestSchema },
            },
        },
        request => cancelRequest(context, request.actor, request.params.id),
    );

    app.post(
        '/leave-requests/:id/decision',
        {
            config: { access: 'manager' },
            schema: {
                summary: 'Approve or reject a leave request',
                params: idParamsSchema,
                body: decisionSchema,
                response: { 200: schemas.leaveRequestSchema },
            },
        },
        request => decideRequest(context, request.actor, { ...request.params, ...request.body }),
    );

    app.get(
        '/leave-approvals',
        {
            config: { access: 'manager' },
            schema: {
                summary: 'List the pending leave requests that the caller decides, soonest first',
                querystring: schemas.leaveApprovalsQuerySchema,
                response: { 200: createPageSchema(schemas.leaveApprovalSchema) },
            },
        },
        request => listApprovals(context, request.actor, request.query),
    );

    app.get(
        '/absences',
        {
            schema: {
                summary: "List a team's pending and approved absences in a range",
                querystring: schemas.absencesQuerySchema,
                response: { 200: createPageSchema(schemas.teamAbsenceSchema) },
            },
        },
        request => listTeamAbsences(context, request.actor, request.query),
    );

    app.get(
        '/absence-counts',
        {
            schema: {
                summary: "Count a team's absent people on each date of a range",
                querystring: schemas.absenceCountsQuerySchema,
                response: { 200: schemas.absenceCountsSchema },
            },
        },
        request => getAbsenceCounts(context, request.actor, request.query),
    );
}
