import { randomUUID } from 'node:crypto';
import { getAbsenceInterval } from '@noonbell/domain/absences.js';
import { addDays, getIsoWeekday, getWeekStart, listDates } from '@noonbell/domain/dates.js';
import { containsInstant, getEventInterval, getShiftInterval } from '@noonbell/domain/schedule.js';
import { insertEvent } from '../../../server/src/modules/calendar/eventQueries.js';
import { insertShifts } from '../../../server/src/modules/calendar/shiftQueries.js';
import { listAbsences, listHolidays } from '../../../server/src/modules/leave/absences.js';

const PAST_WEEK_COUNT = 6;
const FUTURE_WEEK_COUNT = 4;

// dayOffset counts from today.
const EVENTS = [
    ...[-14, -7, 0, 7, 14, 21].map(dayOffset => ({
        teamName: 'Front desk',
        title: 'Weekly planning',
        dayOffset,
        startTime: '11:00',
        endTime: '11:30',
    })),
    {
        teamName: 'Front desk',
        title: 'Fire drill',
        dayOffset: 4,
        startTime: '15:00',
        endTime: '16:00',
    },
    { teamName: 'Front desk', title: 'Regatta guests, full house', dayOffset: 10, dayCount: 3 },
    {
        teamName: 'Front desk',
        title: 'Team dinner',
        dayOffset: 20,
        startTime: '20:30',
        endTime: '23:00',
    },
    {
        teamName: 'Operations',
        title: 'Boiler inspection',
        dayOffset: 1,
        startTime: '10:00',
        endTime: '12:00',
    },
    { teamName: 'Operations', title: 'Linen stocktake', dayOffset: 6 },
];

async function seedShifts(db, { company, people, today }) {
    const { timezone } = company;
    const startDate = addDays(getWeekStart(today), -7 * PAST_WEEK_COUNT);
    const endDate = addDays(getWeekStart(today), 7 * FUTURE_WEEK_COUNT + 6);
    const holidays = await listHolidays(db, company.id, { startDate, endDate });
    const dates = listDates(startDate, endDate).filter(
        date => !holidays.some(holiday => holiday.date === date),
    );
    for (const person of Object.values(people)) {
        const absences = await listAbsences(db, { employeeIds: [person.id], startDate, endDate });
        const leaveIntervals = absences
            .filter(absence => absence.status === 'approved')
            .map(absence => getAbsenceInterval(absence, timezone));
        const shifts = dates
            .filter(date => person.weekdays.includes(getIsoWeekday(date)))
            .map(date => getShiftInterval({ date, ...person.shift }, timezone))
            .filter(({ start }) => !leaveIntervals.some(leave => containsInstant(leave, start)))
            .map(interval => ({ ...interval, employeeId: person.id, label: person.shift.label }));
        await insertShifts(db, shifts, person.managerId ?? person.id);
    }
}

async function seedEvents(db, { company, teams, people, today }) {
    for (const { teamName, title, dayOffset, dayCount = 1, ...times } of EVENTS) {
        const team = teams[teamName];
        const allDay = !times.startTime;
        const startDate = addDays(today, dayOffset);
        const endDate = addDays(startDate, dayCount - 1);
        await insertEvent(db, {
            id: randomUUID(),
            teamId: team.id,
            title,
            allDay,
            createdBy: people[team.managerKey].id,
            ...getEventInterval({ allDay, startDate, endDate, ...times }, company.timezone),
        });
    }
}

export default async function seedCalendar({ db }, demo) {
    await seedShifts(db, demo);
    await seedEvents(db, demo);
}
