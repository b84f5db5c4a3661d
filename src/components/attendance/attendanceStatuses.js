import { matchesAttendanceFilter } from '@noonbell/domain/attendance.js';

export const ATTENDANCE_STATUSES = {
    working: { labelKey: 'clock.state.working', tone: 'success' },
    on_break: { labelKey: 'clock.state.on_break', tone: 'warning' },
    late: { labelKey: 'attendance.late', tone: 'danger', icon: 'clock-alert-outline' },
    absent: { labelKey: 'attendance.absent', tone: 'leave' },
    off: { labelKey: 'clock.state.off', tone: 'neutral' },
};

export function filterRows(rows, filter) {
    return rows.filter(row => matchesAttendanceFilter(row, filter));
}
