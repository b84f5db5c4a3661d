import { z } from 'zod';
import { NOTIFICATION_CATEGORIES } from '../notifications.js';
import { createTextSchema } from './common.js';

const MAX_DEVICE_TOKEN_LENGTH = 512;

const categorySchema = z.enum(NOTIFICATION_CATEGORIES);

export const notificationSchema = z.object({
    id: z.string(),
    employeeId: z.string(),
    category: categorySchema,
    title: z.string(),
    body: z.string(),
    kind: z.string(),
    params: z.record(z.string(), z.unknown()).describe('The values that title and body contain.'),
    targetType: z.string(),
    targetId: z.string(),
    read: z.boolean(),
    createdAt: z.string(),
});

export const notificationSettingsSchema = z.record(categorySchema, z.boolean());
export const categoryParamsSchema = z.object({ category: categorySchema });
export const categorySettingSchema = z.object({ enabled: z.boolean() });

export const deviceSchema = z.object({
    token: createTextSchema(MAX_DEVICE_TOKEN_LENGTH),
    platform: z.enum(['android', 'ios', 'web']),
});
