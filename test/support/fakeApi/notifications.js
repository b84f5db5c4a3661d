import { randomUUID } from 'node:crypto';
import { NOTIFICATION_CATEGORIES, buildNotification } from '@noonbell/domain/notifications.js';

/** Adds api.addNotification(user, {kind, params, targetId?}), which returns the stored item. */
export function addNotificationRoutes(api) {
    const notifications = [];
    const mutedKeys = new Set();
    const listInbox = user => notifications.filter(item => item.employeeId === user.id);

    function markItemsRead(items) {
        items.forEach(item => Object.assign(item, { read: true }));
        return { ok: true };
    }

    api.addNotification = (user, fields) => {
        const stored = {
            id: randomUUID(),
            employeeId: user.id,
            targetId: randomUUID(),
            read: false,
            createdAt: new Date().toISOString(),
            ...fields,
        };
        notifications.unshift(buildNotification(stored, 'en'));
        return { ...notifications[0] };
    };

    api.addRoute('GET /notifications', ({ user }) => ({
        items: listInbox(user),
        nextCursor: null,
        unreadCount: listInbox(user).filter(item => !item.read).length,
    }));
    api.addRoute('POST /notifications/read', ({ user }) => markItemsRead(listInbox(user)));
    api.addRoute('POST /notifications/:id/read', ({ user, params }) =>
        markItemsRead(listInbox(user).filter(item => item.id === params.id)),
    );
    api.addRoute('GET /notification-settings', ({ user }) =>
        Object.fromEntries(
            NOTIFICATION_CATEGORIES.map(name => [name, !mutedKeys.has(`${user.id}:${name}`)]),
        ),
    );
    api.addRoute('PUT /notification-settings/:category', ({ user, params, body }) => {
        const key = `${user.id}:${params.category}`;
        if (body.enabled) {
            mutedKeys.delete(key);
        } else {
            mutedKeys.add(key);
        }
        return { ok: true };
    });
    api.addRoute('POST /devices', () => ({ ok: true }));
}
