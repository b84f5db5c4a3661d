import { evaluateLeaveRequest } from '@noonbell/domain/leaveEvaluation.js';
import { runInTransaction } from '../../database/transaction.js';
import { IdConflictError, NotFoundError, RequestError } from '../../errors.js';
import { SUPPORTED_CONTENT_TYPES, removeFile, storeFile } from '../../files/storage.js';
import { readEvaluationInputs } from './balanceQueries.js';
import { lockEmployeeLeave } from './locks.js';
import { publishLeaveChange } from './publishChange.js';
import { findRequest, insertRequest } from './requestQueries.js';

function createIdConflictError() {
    return new IdConflictError('leave request', 'leave_id_conflict');
}

/** Returns the stored request of expectedValues.id, or throws unless it has all of those values. */
async function getRepeatedRequest(db, expectedValues) {
    const request = await findRequest(db, expectedValues.id);
    if (Object.entries(expectedValues).some(([field, value]) => request[field] !== value)) {
        throw createIdConflictError();
    }
    return request;
}

/** Returns {countedDates, days} of request, or throws the rule that it breaks. */
function validateRequest(request, evaluationInputs) {
    const { leaveType } = evaluationInputs;
    if (!leaveType) {
        throw new NotFoundError('Leave type');
    }
    if (leaveType.requiresAttachment && !request.attachment) {
        const message = 'The leave type requires an attachment';
        throw new RequestError(400, 'leave_attachment_required', message);
    }
    const { countedDates, days, refusal } = evaluateLeaveRequest(request, evaluationInputs);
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
        const { isIdInUse, ...evaluationInputs } = await readEvaluationInputs(db, actor, input);
        if (isIdInUse) {
            return getRepeatedRequest(db, { ...values, attachmentName: attachment?.name ?? null });
        }

        const counts = validateRequest({ ...input, attachment }, evaluationInputs);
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
