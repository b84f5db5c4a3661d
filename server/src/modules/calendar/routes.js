import * as schemas from '@noonbell/domain/schemas/calendar.js';
import { groupShiftsQuerySchema } from '@noonbell/domain/schemas/schedule.js';
import * as service from './calendarService.js';
import registerScheduleRoutes from './scheduleRoutes.js';

export default async function registerCalendarRoutes(app, { context }) {
    app.get(
        '/calendar/days',
        {
            schema: {
                summary: 'Count the shifts, absences and events of each day, for up to 42 days',
                querystring: schemas.daySummariesQuerySchema,
                response: { 200: schemas.daySummariesSchema },
            },
        },
        request => service.getDaySummaries(context, request.actor, request.query),
    );

    app.get(
        '/calendar/agenda',
        {
            schema: {
                summary: 'List shift groups, absences, events and holidays, for up to 7 days',
                querystring: schemas.agendaQuerySchema,
                response: { 200: schemas.agendaSchema },
            },
        },
        request => service.getAgenda(context, request.actor, request.query),
    );

    app.get(
        '/calendar/members',
        {
            schema: {
                summary: 'List members with their shifts and absences, for up to 7 days',
                querystring: schemas.membersQuerySchema,
                response: { 200: schemas.membersSchema },
            },
        },
        request => service.listMembers(context, request.actor, request.query),
    );

    app.get(
        '/shifts/upcoming',
        {
            schema: {
                summary: "List the caller's current and next shifts",
                response: { 200: schemas.upcomingShiftsSchema },
            },
        },
        request => service.listUpcomingShifts(context, request.actor),
    );

    app.get(
        '/shift-group',
        {
            schema: {
                summary: 'List the shifts that share start, end and label',
                querystring: groupShiftsQuerySchema,
                response: { 200: schemas.groupShiftsSchema },
            },
        },
        request => service.getShiftGroup(context, request.actor, request.query),
    );

    await app.register(registerScheduleRoutes, { context });
}
