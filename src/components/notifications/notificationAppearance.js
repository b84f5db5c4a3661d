export const CATEGORY_APPEARANCE = {
    message: { icon: 'chat-outline', tone: 'brand' },
    task: { icon: 'checkbox-marked-circle-outline', tone: 'success' },
    leave: { icon: 'beach', tone: 'leave' },
    schedule: { icon: 'calendar-clock-outline', tone: 'schedule' },
};

const KIND_APPEARANCE = {
    leave_approved: { icon: 'check-decagram-outline', tone: 'success' },
    leave_rejected: { icon: 'close-circle-outline', tone: 'danger' },
    leave_cancelled: { icon: 'cancel', tone: 'neutral' },
    correction_requested: { icon: 'clock-edit-outline', tone: 'warning' },
    correction_approved: { icon: 'clock-check-outline', tone: 'success' },
    correction_rejected: { icon: 'clock-remove-outline', tone: 'danger' },
    task_commented: { icon: 'comment-text-outline', tone: 'success' },
};

/** Returns the {icon, tone} of a notification. */
export function getNotificationAppearance({ kind, category }) {
    return KIND_APPEARANCE[kind] ?? CATEGORY_APPEARANCE[category];
}
