import { attendanceSchema } from '@noonbell/domain/schemas/attendance.js';
import { getAttendance } from './service.js';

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
        request => getAttendance(context, request.actor),
    );
}
