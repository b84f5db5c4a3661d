import { evaluateLeaveRequest } from '@noonbell/domain/leaveEvaluation.js';
import { runInTransaction } from '../../database/transaction.js';
import { NotFoundError, RequestError } from '../../errors.js';
import { SUPPORTED_CONTENT_TYPES, removeFile, storeFile } from '../../files/storage.js';
import { getCompany } from '../people/queries.js';
import { listHolidays } from './absences.js';
import { listActiveLeaveTypes, listShiftDates } from './balanceQueries.js';
import { readLeaveUsage } from './balanceService.js';
import { lockEmployeeLeave } from './locks.js';
import { publishLeaveChange } from './publishChange.js';
import { findRequest, insertRequest } from './requestQueries.js';

function createIdConflictError() {
    return new RequestError(409, 'leave_id_conflict', 'The id belongs to a different request');
}

function isSameRequest(storedRequest, values) {
    return Object.entries(values).every(([field, value]) => storedRequest[field] === value);
}

async function getActiveLeaveType(db, actor, leaveTypeId) {
    const leaveTypes = await listActiveLeaveTypes(db, actor.companyId);
    const leaveType = leaveTypes.find(({ id }) => id === leaveTypeId);
    if (!leaveType) {
        throw new NotFoundError('Leave type');
    }
    return leaveType;
}

/** Returns {countedDates, days} of period, or throws the rule that it breaks. */
async function validatePeriod(db, actor, period, leaveType) {
    // actor.workWeek was read before the lock, so it can predate a recount.
    const { workWeek } = await getCompany(db, actor.companyId);
    const holidays = await listHolidays(db, actor.companyId, period);
    const { requests, balances } = await readLeaveUsage(db, actor.id);
    const { countedDates, days, refusal } = evaluateLeaveRequest(period, {
        leaveType,
        workWeek,
        holidays: holidays.map(holiday => holiday.date),
        shiftDates: await listShiftDates(db, actor, period),
        absences: requests,
        balances,
    });
    if (refusal) {
        throw new RequestError(409, refusal.code, refusal.message, refusal.details);
    }
    return { countedDates, days };
}

/** Creates the request once per input.id. attachment is {storagePath, contentType, name}, if any. */
export function createLeaveRequest(rootContext, actor, { attachment, ...input }) {
    return runInTransaction(rootContext, async context => {
        const { db } = context;
        const values = { ...input, employeeId: actor.id };
        await lockEmployeeLeave(db, actor);
        const storedRequest = await findRequest(db, input.id);
        if (storedRequest) {
            const attachmentName = attachment?.name ?? null;
            if (!isSameRequest(storedRequest, { ...values, attachmentName })) {
                throw createIdConflictError();
            }
            return storedRequest;
        }

        const leaveType = await getActiveLeaveType(db, actor, input.leaveTypeId);
        if (leaveType.requiresAttachment && !attachment) {
            const message = 'The leave type requires an attachment';
            throw new RequestError(400, 'leave_attachment_required', message);
        }
        const counts = await validatePeriod(db, actor, input, leaveType);
        const createdAt = context.clock.now();
        const request = await insertRequest(db, { ...values, ...counts, attachment, createdAt });
        if (!request) {
            throw createIdConflictError();
        }
        await publishLeaveChange(context, actor, request);
        return request;
    });
}

/** Stores stream and creates the request with it. A refused or repeated request keeps no file. */
export function createLeaveRequestWithFile(context, actor, { stream, fileName, ...input }) {
    return storeFile(context, { stream, contentTypes: SUPPORTED_CONTENT_TYPES }, async file => {
        const attachment = { ...file, name: fileName };
        const request = await createLeaveRequest(context, actor, { ...input, attachment });
        if (request.attachmentPath !== file.storagePath) {
            await removeFile(context, file.storagePath);
        }
        return request;
    });
}
