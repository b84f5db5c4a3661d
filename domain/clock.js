// The clock state machine. Every `events` parameter is one employee's events in timeline order.
import { HOUR_MS, MINUTE_MS, SECOND_MS, toEpochMs, toIsoString } from './dates.js';

export const CLOCK_EVENT_TYPES = ['in', 'break_start', 'break_end', 'out'];
export const MAX_PERIOD_MS = 16 * HOUR_MS;
export const FORGOTTEN_CLOCK_OUT_MS = 12 * HOUR_MS;
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export const CONFLICT_REASONS = [
    'invalid_transition',
    'different_period',
    'period_expired',
    'future_time',
    'out_of_order',
];

const TRANSITIONS = {
    off: { in: 'working' },
    working: { break_start: 'on_break', out: 'off' },
    on_break: { break_end: 'working' },
};

const OFF_STATUS = { state: 'off', periodId: null, periodStartedAt: null };

/** Returns the event types that the action writes in state, or null when it is not allowed. */
export function expandClockAction(state, type) {
    if (state === 'on_break' && type === 'out') {
        return ['break_end', 'out'];
    }
    return TRANSITIONS[state][type] ? [type] : null;
}

export function listAllowedActions(state) {
    return CLOCK_EVENT_TYPES.filter(type => expandClockAction(state, type));
}

export function isPeriodExpired(periodStartedAt, instant) {
    return toEpochMs(instant) - toEpochMs(periodStartedAt) > MAX_PERIOD_MS;
}

function expireStatus(status, instant) {
    const isExpired = status.state !== 'off' && isPeriodExpired(status.periodStartedAt, instant);
    return isExpired ? OFF_STATUS : status;
}

/** Returns the status after event, or null when the transition is illegal. */
function applyEvent(status, event) {
    const nextState = TRANSITIONS[expireStatus(status, event.at).state][event.type];
    if (!nextState) {
        return null;
    }
    if (event.type === 'in') {
        return { state: nextState, periodId: event.id, periodStartedAt: event.at };
    }
    return nextState === 'off' ? OFF_STATUS : { ...status, state: nextState };
}

// Illegal transitions are skipped because a window of events can begin in the middle of a period.
function replayEvents(events) {
    return events.reduce((status, event) => applyEvent(status, event) ?? status, OFF_STATUS);
}

/** Returns {state, periodId, periodStartedAt} at instant. periodId is the id of the `in` event. */
export function getClockStatus(events, instant) {
    return expireStatus(replayEvents(events), instant);
}

/** Returns the first event that the state machine refuses, starting from Off, or null. */
export function findIllegalEvent(events) {
    let status = OFF_STATUS;
    let previousAtMs = -Infinity;
    for (const event of events) {
        status = applyEvent(status, event);
        if (!status || toEpochMs(event.at) < previousAtMs) {
            return event;
        }
        previousAtMs = toEpochMs(event.at);
    }
    return null;
}

/**
 * Decides the outcome of action ({type, at, createdOffline, periodId?}) received at `now`.
 * Returns {at, types} with the events to append, or {conflictReason}.
 */
export function evaluateClockAction(events, action, now) {
    const requestedAtMs = toEpochMs(action.createdOffline ? action.at : now);
    const lastEventAtMs = events.length > 0 ? toEpochMs(events.at(-1).at) : -Infinity;
    if (requestedAtMs > toEpochMs(now) + CLOCK_TOLERANCE_MS) {
        return { conflictReason: 'future_time' };
    }
    if (requestedAtMs < lastEventAtMs - CLOCK_TOLERANCE_MS) {
        return { conflictReason: 'out_of_order' };
    }

    const at = toIsoString(Math.max(requestedAtMs, lastEventAtMs));
    const lastStatus = replayEvents(events);
    const status = expireStatus(lastStatus, at);
    const types = expandClockAction(status.state, action.type);
    if (!types) {
        const hasExpired = status.state !== lastStatus.state;
        return { conflictReason: hasExpired ? 'period_expired' : 'invalid_transition' };
    }
    if (action.type !== 'in' && action.periodId && action.periodId !== status.periodId) {
        return { conflictReason: 'different_period' };
    }
    return { at, types };
}

/** Returns device time minus server time in seconds, or null when it is within the tolerance. */
export function measureClockSkewSeconds(deviceTime, serverTime) {
    const skewMs = toEpochMs(deviceTime) - toEpochMs(serverTime);
    return Math.abs(skewMs) > CLOCK_TOLERANCE_MS ? Math.round(skewMs / SECOND_MS) : null;
}
