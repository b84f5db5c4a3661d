import { describeNotification } from './notificationText.js';

export const NOTIFICATION_CATEGORIES = ['message', 'task', 'leave', 'schedule'];

const LEAVE = { category: 'leave', targetType: 'leave_request', isMailed: true };
const CORRECTION = { category: 'leave', targetType: 'correction_request', isMailed: true };
const SCHEDULE = { category: 'schedule', targetType: 'calendar_day', isMailed: true };
const TASK = { category: 'task', targetType: 'task', isMailed: false };
const MESSAGE = { category: 'message', targetType: 'conversation', isMailed: false };

/**
 * A notification is stored as a kind and its params, and is worded when it is shown, so it follows
 * the reader's language. `params` lists the values that each kind requires.
 */
export const NOTIFICATION_KINDS = {
    leave_requested: { ...LEAVE, params: ['actorName', 'startDate', 'endDate'] },
    leave_approved: { ...LEAVE, params: ['actorName', 'startDate', 'endDate'] },
    leave_rejected: { ...LEAVE, params: ['actorName', 'startDate', 'endDate'] },
    leave_cancelled: { ...LEAVE, isMailed: false, params: ['actorName', 'startDate', 'endDate'] },
    correction_requested: { ...CORRECTION, params: ['actorName', 'date'] },
    correction_approved: { ...CORRECTION, params: ['actorName', 'date'] },
    correction_rejected: { ...CORRECTION, params: ['actorName', 'date'] },
    shifts_added: { ...SCHEDULE, params: ['actorName', 'startDate', 'endDate'] },
    shift_changed: { ...SCHEDULE, params: ['actorName', 'date'] },
    shift_moved: { ...SCHEDULE, params: ['actorName', 'previousDate', 'date'] },
    shift_removed: { ...SCHEDULE, params: ['actorName', 'date'] },
    event_added: { ...SCHEDULE, params: ['actorName', 'date', 'title'] },
    event_changed: { ...SCHEDULE, params: ['actorName', 'date', 'title'] },
    event_removed: { ...SCHEDULE, params: ['actorName', 'date', 'title'] },
    task_assigned: { ...TASK, params: ['actorName', 'title'] },
    task_commented: { ...TASK, params: ['actorName', 'title'] },
    message_received: { ...MESSAGE, params: ['actorName', 'groupName', 'preview', 'sequence'] },
};

/** Completes a stored {id, kind, params, targetId, read, createdAt} with its derived fields. */
export function buildNotification(stored, language) {
    const { category, targetType } = NOTIFICATION_KINDS[stored.kind];
    return { ...stored, category, targetType, ...describeNotification(stored, language) };
}
