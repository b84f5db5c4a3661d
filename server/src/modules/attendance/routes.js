import { attendanceSchema } from '@noonbell/domain/schemas/attendance.js';
import { getAttendanceJson } from './service.js';

export default async function registerAttendanceRoutes(app, { context }) {
    app.get(
        '/attendance',
        {
            config: { access: 'manager' },
            schema: {
                summary: "Get today's clock events, shifts and leave of the caller's people",
                response: { 200: attendanceSchema },
            },
        },
        async (request, reply) => {
            const json = await getAttendanceJson(context, request.actor);
            return reply.type('application/json').send(json);
        },
    );
}
