import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    CLOCK_EVENT_TYPES,
    evaluateClockAction,
    findIllegalEvent,
    getClockStatus,
    listAllowedActions,
} from '@noonbell/domain/clock.js';
import { HOUR_MS, MINUTE_MS, toIsoString } from '@noonbell/domain/dates.js';
import fc from 'fast-check';

const START_MS = Date.parse('2027-02-03T08:00:00Z');

const buildEvent = (type, hours) => ({
    id: `${type}-${hours}`,
    type,
    at: toIsoString(START_MS + hours * HOUR_MS),
});

for (const [state, expectedActions] of [
    ['off', ['in']],
    ['working', ['break_start', 'out']],
    ['on_break', ['break_end', 'out']],
]) {
    test(`${state} allows ${expectedActions.join(' and ')}`, () => {
        assert.deepEqual(listAllowedActions(state), expectedActions);
    });
}

test('a closed period leaves the person Off', () => {
    const events = [buildEvent('in', 0), buildEvent('out', 4)];

    assert.equal(getClockStatus(events, START_MS + 5 * HOUR_MS).state, 'off');
});

test('a period is still open at exactly 16 hours', () => {
    assert.equal(getClockStatus([buildEvent('in', 0)], START_MS + 16 * HOUR_MS).state, 'working');
});

test('the person is Off once a period has been open for more than 16 hours', () => {
    assert.equal(getClockStatus([buildEvent('in', 0)], START_MS + 16 * HOUR_MS + 1).state, 'off');
});

test('events before the first clock-in of a window do not affect the state', () => {
    const events = [buildEvent('break_end', 0), buildEvent('out', 1), buildEvent('in', 2)];

    assert.equal(getClockStatus(events, START_MS + 3 * HOUR_MS).periodId, 'in-2');
});

test('a timeline with an out directly after break_start is illegal', () => {
    const events = [buildEvent('in', 0), buildEvent('break_start', 1), buildEvent('out', 2)];

    assert.equal(findIllegalEvent(events).type, 'out');
});

test('a timeline that goes back in time is illegal', () => {
    assert.equal(findIllegalEvent([buildEvent('in', 2), buildEvent('out', 1)]).type, 'out');
});

test('accepted actions always form a legal timeline', () => {
    const actionArbitrary = fc.record({
        type: fc.constantFrom(...CLOCK_EVENT_TYPES),
        createdOffline: fc.boolean(),
        elapsedMs: fc.constantFrom(0, MINUTE_MS, 3 * HOUR_MS, 17 * HOUR_MS),
        skewMs: fc.integer({ min: -5 * MINUTE_MS, max: 5 * MINUTE_MS }),
    });
    const property = fc.property(
        fc.array(actionArbitrary, { maxLength: 40, size: 'max' }),
        actions => {
            const events = [];
            let nowMs = START_MS;
            for (const { elapsedMs, skewMs, ...action } of actions) {
                nowMs += elapsedMs;
                const { at, types = [] } = evaluateClockAction(
                    events,
                    { ...action, at: nowMs + skewMs },
                    nowMs,
                );
                events.push(...types.map(type => ({ type, at })));
            }
            assert.equal(findIllegalEvent(events), null);
        },
    );

    fc.assert(property, { seed: 1200, numRuns: 300 });
});
