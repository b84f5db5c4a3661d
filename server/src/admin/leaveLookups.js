import { RequestError } from '../errors.js';
import { listLeaveTypes } from '../modules/leave/setupService.js';
import { normalizeText, quoteText } from '../tables/text.js';

export function findLeaveTypeByName(leaveTypes, name) {
    const key = normalizeText(name).toLowerCase();
    return leaveTypes.find(leaveType => leaveType.name.toLowerCase() === key);
}

export function describeUnknownLeaveType(name) {
    return `There is no leave type ${quoteText(name)}. See "leave-types list".`;
}

/** Returns the leave type of company with name, in any case. */
export async function resolveLeaveType(context, company, name) {
    const leaveType = findLeaveTypeByName(await listLeaveTypes(context, company.id), name);
    if (!leaveType) {
        throw new RequestError(404, 'not_found', describeUnknownLeaveType(name));
    }
    return leaveType;
}
