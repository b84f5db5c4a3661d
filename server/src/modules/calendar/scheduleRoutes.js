import { calendarEventSchema } from '@noonbell/domain/schemas/calendar.js';
import { idParamsSchema, successSchema } from '@noonbell/domain/schemas/common.js';
import * as schemas from '@noonbell/domain/schemas/schedule.js';
import { createEvent, deleteEvent, updateEvent } from './eventService.js';
import { copyPreviousWeek, createShifts, deleteShifts, updateShifts } from './shiftService.js';

const SHIFT_RESPONSES = { 200: schemas.shiftOutcomeSchema, 409: schemas.shiftClashSchema };

const buildManagerOptions = schema => ({ config: { access: 'manager' }, schema });

export default async function registerScheduleRoutes(app, { context }) {
    app.post(
        '/shifts',
        buildManagerOptions({
            summary: 'Give a shift to several people on several dates',
            body: schemas.newShiftsSchema,
            response: SHIFT_RESPONSES,
        }),
        ({ actor, body }) => createShifts(context, actor, body),
    );

    app.post(
        '/shifts/copy-week',
        buildManagerOptions({
            summary: 'Copy the shifts of the previous week',
            body: schemas.weekCopySchema,
            response: SHIFT_RESPONSES,
        }),
        ({ actor, body }) => copyPreviousWeek(context, actor, body),
    );

    app.put(
        '/shifts/:id',
        buildManagerOptions({
            summary: 'Change a shift',
            params: idParamsSchema,
            body: schemas.shiftChangeSchema,
            response: SHIFT_RESPONSES,
        }),
        ({ actor, params, body }) => updateShifts(context, actor, { ...body, selector: params }),
    );

    app.delete(
        '/shifts/:id',
        buildManagerOptions({
            summary: 'Delete a shift',
            params: idParamsSchema,
            response: { 200: successSchema },
        }),
        ({ actor, params }) => deleteShifts(context, actor, params),
    );

    app.put(
        '/shift-group',
        buildManagerOptions({
            summary: 'Change the shifts of a group that the caller may schedule',
            querystring: schemas.shiftGroupKeySchema,
            body: schemas.shiftChangeSchema,
            response: SHIFT_RESPONSES,
        }),
        ({ actor, query, body }) => updateShifts(context, actor, { ...body, selector: query }),
    );

    app.delete(
        '/shift-group',
        buildManagerOptions({
            summary: 'Delete the shifts of a group that the caller may schedule',
            querystring: schemas.shiftGroupKeySchema,
            response: { 200: successSchema },
        }),
        ({ actor, query }) => deleteShifts(context, actor, query),
    );

    app.post(
        '/calendar-events',
        buildManagerOptions({
            summary: 'Add a team event',
            body: schemas.newEventSchema,
            response: { 200: calendarEventSchema },
        }),
        ({ actor, body }) => createEvent(context, actor, body),
    );

    app.put(
        '/calendar-events/:id',
        buildManagerOptions({
            summary: 'Change a team event',
            params: idParamsSchema,
            body: schemas.eventChangeSchema,
            response: { 200: calendarEventSchema },
        }),
        ({ actor, params, body }) => updateEvent(context, actor, { ...body, ...params }),
    );

    app.delete(
        '/calendar-events/:id',
        buildManagerOptions({
            summary: 'Delete a team event',
            params: idParamsSchema,
            response: { 200: successSchema },
        }),
        ({ actor, params }) => deleteEvent(context, actor, params.id),
    );
}
