/**
 * A notification is stored as a kind and its params, and is worded when it is shown, so it follows
 * the reader's language. `params` lists the values that each kind requires.
 */
export const NOTIFICATION_KINDS = {
    leave_requested: {
        category: 'leave',
        targetType: 'leave_request',
        params: ['actorName', 'startDate', 'endDate'],
    },
    leave_approved: {
        category: 'leave',
        targetType: 'leave_request',
        params: ['actorName', 'startDate', 'endDate'],
    },
    leave_rejected: {
        category: 'leave',
        targetType: 'leave_request',
        params: ['actorName', 'startDate', 'endDate'],
    },
    leave_cancelled: {
        category: 'leave',
        targetType: 'leave_request',
        params: ['actorName', 'startDate', 'endDate'],
    },
    correction_requested: {
        category: 'leave',
        targetType: 'correction_request',
        params: ['actorName', 'date'],
    },
    correction_approved: {
        category: 'leave',
        targetType: 'correction_request',
        params: ['actorName', 'date'],
    },
    correction_rejected: {
        category: 'leave',
        targetType: 'correction_request',
        params: ['actorName', 'date'],
    },
    shifts_added: {
        category: 'schedule',
        targetType: 'calendar_day',
        params: ['actorName', 'startDate', 'endDate'],
    },
    shift_changed: {
        category: 'schedule',
        targetType: 'calendar_day',
        params: ['actorName', 'date'],
    },
    shift_removed: {
        category: 'schedule',
        targetType: 'calendar_day',
        params: ['actorName', 'date'],
    },
    event_added: {
        category: 'schedule',
        targetType: 'calendar_day',
        params: ['actorName', 'date', 'title'],
    },
    event_changed: {
        category: 'schedule',
        targetType: 'calendar_day',
        params: ['actorName', 'date', 'title'],
    },
    event_removed: {
        category: 'schedule',
        targetType: 'calendar_day',
        params: ['actorName', 'date', 'title'],
    },
    task_assigned: { category: 'task', targetType: 'task', params: ['actorName', 'title'] },
    task_commented: { category: 'task', targetType: 'task', params: ['actorName', 'title'] },
};
