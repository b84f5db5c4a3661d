import {
    workDayDetailSchema,
    workDayParamsSchema,
    workDayQuerySchema,
    workDayRangeQuerySchema,
    workDayRangeSchema,
} from '@noonbell/domain/schemas/workDays.js';
import { getWorkDay, listWorkDays } from './service.js';

export default async function registerWorkDayRoutes(app, { context }) {
    app.get(
        '/work-days',
        {
            schema: {
                summary: 'List the work days of the caller or of an employee whom they manage',
                querystring: workDayRangeQuerySchema,
                response: { 200: workDayRangeSchema },
            },
        },
        request => listWorkDays(context, request.actor, request.query),
    );

    app.get(
        '/work-days/:date',
        {
            schema: {
                summary: 'Get the events and corrections of one work day',
                params: workDayParamsSchema,
                querystring: workDayQuerySchema,
                response: { 200: workDayDetailSchema },
            },
        },
        request => getWorkDay(context, request.actor, { ...request.query, ...request.params }),
    );
}
