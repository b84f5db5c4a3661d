import { z } from 'zod';
import { CLOCK_EVENT_TYPES, CONFLICT_REASONS } from '../clock.js';
import { defineRule, idSchema, instantSchema } from './common.js';

const LOCATION_FIX_STATUSES = ['precise', 'approximate', 'mocked'];
const NO_LOCATION_STATUSES = ['denied', 'disabled', 'timeout', 'interrupted', 'unavailable'];

const locationStatusSchema = z.enum([...LOCATION_FIX_STATUSES, ...NO_LOCATION_STATUSES]);

export const locationFixSchema = z.object({
    lat: z.number().min(-90).max(90),
    lng: z.number().min(-180).max(180),
    accuracyM: z.number().min(0),
    locationStatus: z.enum(LOCATION_FIX_STATUSES),
});

export const clockActionSchema = z
    .object({
        id: idSchema.describe(
            'Generated on the device. Sending it again returns the first outcome.',
        ),
        type: z.enum(CLOCK_EVENT_TYPES),
        at: instantSchema.describe('Device time of the tap.'),
        createdOffline: z.boolean(),
        sentAt: instantSchema.optional().describe('Device time of this request.'),
        periodId: idSchema.nullish().describe('Id of the `in` event that this action continues.'),
        lat: locationFixSchema.shape.lat.nullable().default(null),
        lng: locationFixSchema.shape.lng.nullable().default(null),
        accuracyM: locationFixSchema.shape.accuracyM.nullable().default(null),
        locationStatus: locationStatusSchema.optional(),
    })
    .refine(
        ({ lat, lng }) => (lat === null) === (lng === null),
        defineRule({
            code: 'invalid_value',
            message: 'lat and lng must be given together',
            path: ['lng'],
        }),
    )
    .refine(
        ({ lat, accuracyM }) => lat !== null || accuracyM === null,
        defineRule({ code: 'invalid_value', message: 'Requires lat and lng', path: ['accuracyM'] }),
    )
    .refine(
        ({ lat, locationStatus }) =>
            !locationStatus || LOCATION_FIX_STATUSES.includes(locationStatus) === (lat !== null),
        defineRule({
            code: 'invalid_value',
            message: 'Must agree with the presence of lat and lng',
            path: ['locationStatus'],
        }),
    );

export const clockEventSchema = z.object({
    id: z.string(),
    type: z.enum(CLOCK_EVENT_TYPES),
    at: z.string(),
    lat: z.number().nullable(),
    lng: z.number().nullable(),
    accuracyM: z.number().nullable(),
    locationStatus: locationStatusSchema,
    source: z.enum(['app', 'correction']),
    createdOffline: z.boolean(),
    clockSkewSeconds: z.number().nullable(),
});

export const clockSnapshotSchema = z.object({
    state: z.enum(['off', 'working', 'on_break']),
    revision: z.number().describe('Increases with every write, so a stale reply can be detected.'),
    serverTime: z.string(),
    events: z.array(clockEventSchema).describe("Today's events and those of the latest period."),
});

export const clockAcceptanceSchema = z.object({
    id: z.string(),
    event: clockEventSchema,
    clock: clockSnapshotSchema,
});

export const clockConflictSchema = z.object({
    code: z.literal('invalid_clock_action'),
    message: z.string(),
    id: z.string(),
    reason: z.enum(CONFLICT_REASONS),
    clock: clockSnapshotSchema,
});
