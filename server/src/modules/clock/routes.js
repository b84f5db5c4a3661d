import {
    clockAcceptanceSchema,
    clockActionSchema,
    clockConflictSchema,
    clockSnapshotSchema,
} from '@noonbell/domain/schemas/clock.js';
import { getClockSnapshot, recordClockAction } from './service.js';

export default async function registerClockRoutes(app, { context }) {
    app.get(
        '/clock',
        {
            schema: {
                summary: "Get the caller's clock state and recent events",
                response: { 200: clockSnapshotSchema },
            },
        },
        request => getClockSnapshot(context, request.actor.id),
    );

    app.post(
        '/clock-events',
        {
            schema: {
                summary: 'Clock in or out, or start or end a break',
                body: clockActionSchema,
                response: { 200: clockAcceptanceSchema, 409: clockConflictSchema },
            },
        },
        request => recordClockAction(context, request.actor, request.body),
    );
}
