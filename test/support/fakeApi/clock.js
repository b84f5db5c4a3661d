import { randomUUID } from 'node:crypto';
import { evaluateClockAction } from '@noonbell/domain/clock.js';
import { buildClockEvents, buildClockSnapshot } from '@noonbell/domain/clockRecords.js';
import { clockActionSchema } from '@noonbell/domain/schemas/clock.js';
import { createRefusal } from './refusal.js';

/** Adds api.listClockEvents(user), and api.recordClockAction(user, type) for a second phone. */
export function addClockRoutes(api) {
    const events = [];
    const outcomesById = new Map();

    api.listClockEvents = user => events.filter(event => event.employeeId === user.id);

    function getSnapshot({ user }) {
        const timeline = { revision: outcomesById.size, events: api.listClockEvents(user) };
        return buildClockSnapshot(timeline, Date.now());
    }

    function recordAction({ user, body }) {
        const action = clockActionSchema.parse(body);
        const now = Date.now();
        if (!outcomesById.has(action.id)) {
            const outcome = evaluateClockAction(api.listClockEvents(user), action, now);
            outcomesById.set(action.id, outcome);
            if (!outcome.conflictReason) {
                const newEvents = buildClockEvents(action, outcome, {
                    now,
                    generateId: randomUUID,
                });
                events.push(...newEvents.map(event => ({ ...event, employeeId: user.id })));
            }
        }
        const reply = { id: action.id, clock: getSnapshot({ user }) };
        const reason = outcomesById.get(action.id).conflictReason;
        if (reason) {
            throw createRefusal(409, 'invalid_clock_action', { ...reply, reason });
        }
        return { ...reply, event: events.find(event => event.id === action.id) };
    }

    api.recordClockAction = (user, type) => {
        const body = {
            id: randomUUID(),
            type,
            at: new Date().toISOString(),
            createdOffline: false,
        };
        return recordAction({ user, body });
    };
    api.addRoute('GET /clock', getSnapshot);
    api.addRoute('POST /clock-events', recordAction);
}
