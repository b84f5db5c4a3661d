import { idParamsSchema, successSchema } from '@noonbell/domain/schemas/common.js';
import {
    categoryParamsSchema,
    categorySettingSchema,
    deviceSchema,
    notificationSchema,
    notificationSettingsSchema,
} from '@noonbell/domain/schemas/notifications.js';
import {
    createUnreadPageSchema,
    recencyQuerySchema,
} from '@noonbell/domain/schemas/recencyPaging.js';
import * as service from './service.js';

export default async function registerNotificationRoutes(app, { context }) {
    app.get(
        '/notifications',
        {
            schema: {
                summary: "List the caller's inbox, newest first",
                querystring: recencyQuerySchema,
                response: { 200: createUnreadPageSchema(notificationSchema) },
            },
        },
        request => service.listNotifications(context, request.actor, request.query),
    );

    app.post(
        '/notifications/read',
        { schema: { summary: 'Mark the whole inbox as read', response: { 200: successSchema } } },
        async request => {
            await service.markAllNotificationsRead(context, request.actor);
            return { ok: true };
        },
    );

    app.post(
        '/notifications/:id/read',
        {
            schema: {
                summary: 'Mark a notification as read',
                params: idParamsSchema,
                response: { 200: successSchema },
            },
        },
        async request => {
            await service.markNotificationRead(context, request.actor, request.params.id);
            return { ok: true };
        },
    );

    app.get(
        '/notification-settings',
        {
            schema: {
                summary: 'Get which categories raise alerts and mail',
                response: { 200: notificationSettingsSchema },
            },
        },
        request => service.getNotificationSettings(context, request.actor),
    );

    app.put(
        '/notification-settings/:category',
        {
            schema: {
                summary: 'Turn the alerts and mail of a category on or off',
                params: categoryParamsSchema,
                body: categorySettingSchema,
                response: { 200: successSchema },
            },
        },
        async ({ actor, params, body }) => {
            await service.setCategoryEnabled(context, actor, { ...params, ...body });
            return { ok: true };
        },
    );

    app.post(
        '/devices',
        {
            schema: {
                summary: "Register the push token of the caller's device",
                body: deviceSchema,
                response: { 200: successSchema },
            },
        },
        async request => {
            await service.registerDevice(context, request.session, request.body);
            return { ok: true };
        },
    );
}
