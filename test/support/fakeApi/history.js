import { correctionInputSchema } from '@noonbell/domain/schemas/corrections.js';
import { splitEventsByDate } from '@noonbell/domain/workHistory.js';
import { buildWorkDays } from '@noonbell/domain/workTime.js';

/** Adds the caller's own history and api.corrections. Requests stay pending. */
export function addHistoryRoutes(api) {
    api.corrections = [];

    const getTimeOptions = user => ({ timezone: user.profile.company.timezone, now: Date.now() });
    const listDayEvents = (user, date) =>
        splitEventsByDate(api.listClockEvents(user), date, getTimeOptions(user)).dayEvents;

    function listCorrections(user, scope) {
        const key = scope === 'awaiting_decision' ? 'approverId' : 'employeeId';
        return api.corrections.filter(correction => correction[key] === user.id);
    }

    function listWorkDays({ user, query }) {
        const { startDate, contractHoursWeek } = user.profile.employee;
        const contracts = [{ effectiveDate: startDate, hoursPerWeek: contractHoursWeek }];
        const days = buildWorkDays(api.listClockEvents(user), {
            ...getTimeOptions(user),
            contracts,
        }).filter(({ date }) => date >= query.startDate && date <= query.endDate);
        return {
            days,
            lastDayEvents: listDayEvents(user, days.at(-1)?.date),
            correctedDates: [],
            pendingCorrectionDates: listCorrections(user, 'own').map(({ date }) => date),
            contracts,
            historyStartDate: startDate,
        };
    }

    function getWorkDay({ user, params: { date } }) {
        return {
            serverTime: new Date().toISOString(),
            events: listDayEvents(user, date),
            supersededEvents: [],
            corrections: listCorrections(user, 'own').filter(
                correction => correction.date === date,
            ),
        };
    }

    function createCorrection({ user, body }) {
        const correction = {
            ...correctionInputSchema.parse(body),
            employeeId: user.id,
            employeeName: user.fullName,
            recordedEvents: listDayEvents(user, body.date),
            status: 'pending',
            createdAt: new Date().toISOString(),
            approverId: user.profile.employee.managerId,
            approverName: user.profile.employee.managerName,
        };
        const isReplaced = ({ employeeId, date }) => employeeId === user.id && date === body.date;
        api.corrections = [correction, ...api.corrections.filter(other => !isReplaced(other))];
        return correction;
    }

    api.addRoute('GET /work-days', listWorkDays);
    api.addRoute('GET /work-days/:date', getWorkDay);
    api.addRoute('POST /corrections', createCorrection);
    api.addRoute('GET /corrections', ({ user, query }) => ({
        items: listCorrections(user, query.scope),
        nextCursor: null,
    }));
    api.addRoute('GET /corrections/counts', ({ user }) => ({
        ownPendingCount: listCorrections(user, 'own').length,
        awaitingDecisionCount: listCorrections(user, 'awaiting_decision').length,
    }));
}
