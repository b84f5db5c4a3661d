import { toZonedDate } from '@noonbell/domain/dates.js';
import { canCancelLeave, getYear } from '@noonbell/domain/leave.js';
import { hasAllowance } from '@noonbell/domain/leaveBalances.js';
import { runInTransaction } from '../../database/transaction.js';
import { ForbiddenError, NotFoundError, RequestError } from '../../errors.js';
import { listEmployeeBalances } from './balanceQueries.js';
import { lockEmployeeLeave } from './locks.js';
import { buildLeavePage } from './paging.js';
import { publishLeaveChange } from './publishChange.js';
import * as queries from './requestQueries.js';
import { addOverlaps } from './teamService.js';

/** A request is visible to its requester and to whoever would decide it now. */
async function getVisibleRequest(db, actor, requestId) {
    const request = await queries.findRequest(db, requestId);
    if (!request || ![request.employeeId, request.approverId].includes(actor.id)) {
        throw new NotFoundError('Leave request');
    }
    return request;
}

/** Takes the requester's lock, then returns the request as the previous lock holder left it. */
async function getLockedRequest(transaction, actor, requestId) {
    const { employeeId } = await getVisibleRequest(transaction, actor, requestId);
    await lockEmployeeLeave(transaction, { id: employeeId, companyId: actor.companyId });
    return getVisibleRequest(transaction, actor, requestId);
}

async function changeStatus(context, actor, request, changes) {
    await queries.updateRequest(context.db, request.id, changes);
    const changedRequest = { ...request, ...changes };
    await publishLeaveChange(context, actor, changedRequest);
    return changedRequest;
}

async function listRequestBalances(db, request) {
    if (!request.countsAgainstAllowance) {
        return [];
    }
    const balances = await listEmployeeBalances(db, request.employeeId);
    return balances
        .filter(balance => balance.leaveTypeId === request.leaveTypeId && hasAllowance(balance))
        .filter(
            ({ year }) => year >= getYear(request.startDate) && year <= getYear(request.endDate),
        );
}

export async function listOwnRequests({ db }, actor, query) {
    const limit = query.limit + 1;
    const rows = await queries.listEmployeeRequests(db, actor.id, { ...query, limit });
    return buildLeavePage(rows, query.limit);
}

export async function listApprovals({ db }, actor, query) {
    const limit = query.limit + 1;
    const rows = await queries.listRequestsAwaitingDecision(db, actor.id, { ...query, limit });
    const { items, nextCursor } = buildLeavePage(rows, query.limit);
    return { items: await addOverlaps(db, items), nextCursor };
}

export async function getRequestDetail({ db }, actor, requestId) {
    const request = await getVisibleRequest(db, actor, requestId);
    const canDecide = request.status === 'pending' && request.approverId === actor.id;
    const [detail] = canDecide ? await addOverlaps(db, [request]) : [request];
    return { ...detail, balances: await listRequestBalances(db, request) };
}

export async function getAttachment({ db }, actor, requestId) {
    const request = await getVisibleRequest(db, actor, requestId);
    if (!request.attachmentPath) {
        throw new NotFoundError('Attachment');
    }
    return {
        storagePath: request.attachmentPath,
        contentType: request.attachmentContentType,
        fileName: request.attachmentName,
    };
}

/** Repeating one's own decision returns the request unchanged, so a retry is safe. */
export function decideRequest(rootContext, actor, { id, status, reason }) {
    return runInTransaction(rootContext, async context => {
        const request = await getLockedRequest(context.db, actor, id);
        if (request.approverId !== actor.id) {
            throw new ForbiddenError('A request cannot be decided by its requester');
        }
        if (request.status === status && request.decidedBy === actor.id) {
            return request;
        }
        if (request.status !== 'pending') {
            const message = `The request is already ${request.status}`;
            throw new RequestError(409, 'leave_not_pending', message);
        }
        const decidedRequest = await changeStatus(context, actor, request, {
            status,
            decidedBy: actor.id,
            decidedAt: context.clock.now().toISOString(),
            decisionReason: reason || null,
        });
        return { ...decidedRequest, decidedByName: actor.fullName };
    });
}

/** Cancelling a cancelled request returns it unchanged, so a retry is safe. */
export function cancelRequest(rootContext, actor, requestId) {
    return runInTransaction(rootContext, async context => {
        const request = await getLockedRequest(context.db, actor, requestId);
        if (request.employeeId !== actor.id) {
            throw new ForbiddenError('A request can be cancelled only by its requester');
        }
        if (request.status === 'cancelled') {
            return request;
        }
        const cancelledAt = context.clock.now().toISOString();
        if (!canCancelLeave(request, toZonedDate(cancelledAt, actor.timezone))) {
            const message = 'The request is rejected, or approved and not in the future';
            throw new RequestError(409, 'leave_not_cancellable', message);
        }
        return changeStatus(context, actor, request, { status: 'cancelled', cancelledAt });
    });
}
