// Reads the calendar. Replies hold counts, groups and pages, so their size does not follow a team's.
import { getAbsencePart } from '@noonbell/domain/absences.js';
import { getInstantRange, listDates } from '@noonbell/domain/dates.js';
import { getDay, hasOverlap } from '@noonbell/domain/schedule.js';
import { buildPage } from '../../database/paging.js';
import { listAbsences, listHolidays } from '../leave/absences.js';
import { listEvents } from './eventQueries.js';
import { resolveScope } from './scope.js';
import * as shiftQueries from './shiftQueries.js';

const GROUP_SAMPLE_SIZE = 3;
const UPCOMING_SHIFT_COUNT = 5;

function buildOffsetPage(rowsFromCursor, { cursor, limit }) {
    return buildPage(rowsFromCursor, limit, () => String(cursor + limit));
}

async function listOtherItems(db, actor, { teamIds, employeeIds }, { startDate, endDate }) {
    const [absences, events, holidays] = await Promise.all([
        listAbsences(db, { employeeIds, startDate, endDate }),
        listEvents(db, teamIds, getInstantRange(startDate, endDate, actor.timezone)),
        listHolidays(db, actor.companyId, { startDate, endDate }),
    ]);
    return { absences, events, holidays };
}

export async function getDaySummaries({ db }, actor, query) {
    const scope = await resolveScope(db, actor, query);
    const days = listDates(query.startDate, query.endDate).map(date =>
        getDay(date, actor.timezone),
    );
    const [shiftCounts, { absences, events, holidays }] = await Promise.all([
        shiftQueries.countShiftsByDay(db, scope.employeeIds, days),
        listOtherItems(db, actor, scope, query),
    ]);
    const summaries = days.map((day, index) => {
        const counts = shiftCounts.find(({ dayIndex }) => dayIndex === index);
        return {
            date: day.date,
            shiftCount: counts?.shiftCount ?? 0,
            firstShiftStart: counts?.firstShiftStart ?? null,
            absenceCount: absences.filter(absence => getAbsencePart(absence, day.date)).length,
            eventCount: events.filter(event => hasOverlap(event, day)).length,
            holidayName: holidays.find(holiday => holiday.date === day.date)?.name ?? null,
        };
    });
    return { days: summaries };
}

function buildAbsenceGroup(absences, members, { date, status }) {
    const partsByEmployeeId = new Map();
    for (const absence of absences) {
        const part = absence.status === status && getAbsencePart(absence, date);
        if (part) {
            // Two absences of one person on one date are its morning and its afternoon.
            const isSecondHalf = partsByEmployeeId.has(absence.employeeId);
            partsByEmployeeId.set(absence.employeeId, isSecondHalf ? 'full' : part);
        }
    }
    const parts = [...new Set(partsByEmployeeId.values())];
    const people = members.filter(member => partsByEmployeeId.has(member.id));
    return {
        date,
        status,
        part: parts.length === 1 ? parts[0] : 'mixed',
        count: people.length,
        people: people.slice(0, GROUP_SAMPLE_SIZE),
    };
}

export async function getAgenda({ db }, actor, query) {
    const scope = await resolveScope(db, actor, query);
    const [groupRows, { absences, events, holidays }] = await Promise.all([
        shiftQueries.listShiftGroups(db, scope.employeeIds, {
            ...getInstantRange(query.startDate, query.endDate, actor.timezone),
            sampleSize: GROUP_SAMPLE_SIZE,
            offset: query.cursor,
            limit: query.limit + 1,
        }),
        listOtherItems(db, actor, scope, query),
    ]);
    const shiftGroups = groupRows.map(({ memberIndexes, ...group }) => ({
        ...group,
        people: memberIndexes.map(index => scope.members[index]),
    }));
    const absenceGroups = listDates(query.startDate, query.endDate)
        .flatMap(date => ['approved', 'pending'].map(status => ({ date, status })))
        .map(key => buildAbsenceGroup(absences, scope.members, key))
        .filter(group => group.count > 0);
    return { ...buildOffsetPage(shiftGroups, query), absenceGroups, events, holidays };
}

export async function listMembers({ db }, actor, query) {
    const { startDate, endDate, absenceStatus } = query;
    const { members, employeeIds } = await resolveScope(db, actor, query);
    const absences = await listAbsences(db, { employeeIds, startDate, endDate });
    const matchingIds = new Set(
        absences
            .filter(({ status }) => status === absenceStatus)
            .map(({ employeeId }) => employeeId),
    );
    const matches = members.filter(member => !absenceStatus || matchingIds.has(member.id));
    const page = buildOffsetPage(matches.slice(query.cursor), query);
    const shifts = await shiftQueries.listShifts(
        db,
        page.items.map(member => member.id),
        getInstantRange(startDate, endDate, actor.timezone),
    );
    const items = page.items.map(member => ({
        ...member,
        shifts: shifts.filter(shift => shift.employeeId === member.id),
        absences: absences.filter(absence => absence.employeeId === member.id),
    }));
    return { ...page, items };
}

/** Returns the shifts that match key ({teamId, start, end, label}), each with its `member`. */
export async function listGroupShifts(db, actor, key) {
    const { members, employeeIds } = await resolveScope(db, actor, key);
    const shifts = await shiftQueries.listGroupShifts(db, employeeIds, key);
    const shiftsByEmployeeId = new Map(shifts.map(shift => [shift.employeeId, shift]));
    return members
        .filter(member => shiftsByEmployeeId.has(member.id))
        .map(member => ({ ...shiftsByEmployeeId.get(member.id), member }));
}

export async function getShiftGroup({ db }, actor, query) {
    const shifts = await listGroupShifts(db, actor, query);
    const editableCount = shifts.filter(shift => shift.member.canSchedule).length;
    return { ...buildOffsetPage(shifts.slice(query.cursor), query), editableCount };
}

export async function listUpcomingShifts({ db, clock }, actor) {
    const range = { start: clock.now(), end: 'infinity', limit: UPCOMING_SHIFT_COUNT };
    return { items: await shiftQueries.listShifts(db, [actor.id], range) };
}
