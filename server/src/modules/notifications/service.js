import { NOTIFICATION_CATEGORIES, buildNotification } from '@noonbell/domain/notifications.js';
import { buildKeysetPage } from '../../database/paging.js';
import { NotFoundError } from '../../errors.js';
import { emitDataChanged } from '../../realtime/emit.js';
import { getEmployeeRoom } from '../../realtime/rooms.js';
import * as queries from './queries.js';

export async function listNotifications({ db }, actor, { cursor, limit }) {
    const rows = await queries.listInboxItems(db, actor.id, { cursor, limit: limit + 1 });
    const items = rows.map(row => buildNotification(row, actor.language));
    const page = buildKeysetPage(items, limit, ['createdAt', 'id']);
    return { ...page, unreadCount: rows[0]?.unreadTotal ?? 0 };
}

export async function markNotificationRead(context, actor, id) {
    if (!(await queries.markItemRead(context.db, actor.id, id))) {
        throw new NotFoundError('Notification');
    }
    emitDataChanged(context, [getEmployeeRoom(actor.id)], ['Notifications']);
}

export async function markAllNotificationsRead(context, actor) {
    await queries.markAllItemsRead(context.db, actor.id);
    emitDataChanged(context, [getEmployeeRoom(actor.id)], ['Notifications']);
}

export async function getNotificationSettings(context, actor) {
    const mutedCategories = await queries.listMutedCategories(context.db, actor.id);
    return Object.fromEntries(
        NOTIFICATION_CATEGORIES.map(category => [category, !mutedCategories.includes(category)]),
    );
}

export async function setCategoryEnabled(context, actor, { category, enabled }) {
    if (enabled) {
        await queries.unmuteCategory(context.db, actor.id, category);
    } else {
        await queries.muteCategory(context.db, actor.id, category);
    }
    emitDataChanged(context, [getEmployeeRoom(actor.id)], ['NotificationSettings']);
}

export async function registerDevice(context, session, { token, platform }) {
    await queries.upsertDeviceToken(context.db, {
        token,
        platform,
        employeeId: session.actor.id,
        sessionId: session.id,
        updatedAt: context.clock.now(),
    });
}
