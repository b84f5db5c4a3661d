import { randomUUID } from 'node:crypto';
import { DEFAULT_LANGUAGE } from '@noonbell/domain/languages.js';
import { NOTIFICATION_KINDS, buildNotification } from '@noonbell/domain/notifications.js';
import { emitEvent } from '../../realtime/emit.js';
import { getEmployeeRoom } from '../../realtime/rooms.js';
import { insertNotifications } from './queries.js';

/** Builds the payload of `notification:new`. Recipients share it, and the app words it again. */
export function buildNotificationEvent(fields) {
    return buildNotification({ ...fields, read: false }, DEFAULT_LANGUAGE);
}

/**
 * Stores one notification for each of employeeIds and alerts them after the commit. Call it inside
 * the transaction of its cause. kind and params are defined in domain/notifications.js.
 */
export async function notifyEmployees(context, { employeeIds, kind, params, targetId }) {
    const recipientIds = [...new Set(employeeIds)];
    if (recipientIds.length === 0) {
        return;
    }
    const createdAt = context.clock.now().toISOString();
    const fields = { id: randomUUID(), kind, params, targetId, createdAt };
    const { isMailed } = NOTIFICATION_KINDS[kind];
    await insertNotifications(context.db, { ...fields, recipientIds, isMailed });
    const rooms = recipientIds.map(getEmployeeRoom);
    emitEvent(context, rooms, 'notification:new', buildNotificationEvent(fields));
}
