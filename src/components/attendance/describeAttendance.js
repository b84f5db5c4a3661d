import { getAbsencePart } from '@noonbell/domain/absences.js';
import { findCurrentWorkDay } from '@noonbell/domain/attendance.js';
import { toEpochMs, toZonedDate } from '@noonbell/domain/dates.js';

const NO_BREAK_SPACE = '\u00a0';

function describeWorkDay(workDay, { events }, { t, format, today }) {
    const time = format.formatTime(workDay.firstIn);
    const clockIn = t(workDay.date < today ? 'attendance.inYesterday' : 'attendance.in', { time });
    if (workDay.state === 'off') {
        return `${clockIn} · ${t('clock.missing.title')}`;
    }
    const isClosed = workDay.state === 'closed';
    const { hasLocation } = events.findLast(event => event.type === 'in');
    return [
        clockIn,
        isClosed && t('attendance.out', { time: format.formatTime(workDay.lastOut) }),
        format.formatDuration(workDay.workedMin),
        !hasLocation && t('clock.location.none'),
    ]
        .filter(Boolean)
        .map(part => part.replaceAll(' ', NO_BREAK_SPACE))
        .join(' · ');
}

function describeAbsence(absence, { t, format, today }) {
    return absence.endDate > today
        ? t('attendance.awayUntil', { date: format.formatDate(absence.endDate, 'short') })
        : t(`attendance.away.${getAbsencePart(absence, today)}`);
}

/** Returns the line under a person's name. row is an item of useAttendance. */
export function describeAttendance(row, { t, format }) {
    const { nowMs, timezone } = row.time;
    const locale = { t, format, today: toZonedDate(nowMs, timezone) };
    if (row.status === 'late') {
        return t('attendance.shiftBegan', { time: format.formatTime(row.shift.start) });
    }
    const workDay = findCurrentWorkDay(row.events, row.time);
    if (workDay) {
        return describeWorkDay(workDay, row, locale);
    }
    if (row.absence) {
        return describeAbsence(row.absence, locale);
    }
    const nextShift = row.shifts.find(shift => toEpochMs(shift.start) > nowMs);
    if (nextShift) {
        return t('calendar.shiftStarts', { time: format.formatTime(nextShift.start) });
    }
    return row.shift
        ? t('attendance.shiftBegan', { time: format.formatTime(row.shift.start) })
        : t('attendance.noShift');
}
