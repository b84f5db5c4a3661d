import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { findIllegalEvent, getClockStatus, listAllowedActions } from '@noonbell/domain/clock.js';
import { HOUR_MS, MINUTE_MS } from '@noonbell/domain/dates.js';
import fc from 'fast-check';
import {
    selectClockEvents,
    selectConflictEntries,
    selectPendingEntries,
} from '../../../src/store/clock/clock.selectors.js';
import {
    flushClockQueue,
    recordClockAction,
    syncClock,
} from '../../../src/store/clock/clock.thunks.js';
import { selectClockQueue, tapUnlocked } from '../../../src/store/clock/queue.slice.js';
import { selectServerOffsetMs } from '../../../src/store/clock/snapshot.slice.js';
import { createCompany, listStoredEvents } from '../../support/fixtures.js';
import { setUpTestServer } from '../../support/server.js';
import { startSimulatedPhone } from '../../support/simulatedPhone.js';

const server = setUpTestServer();

const defineStep = (weight, kind, fields) => ({
    weight,
    arbitrary: fc.record({ kind: fc.constant(kind), phoneIndex: fc.nat(1), ...fields }),
});

const scenarioArbitrary = fc.record({
    skewsMs: fc.tuple(fc.constant(0), fc.constantFrom(0, -MINUTE_MS, MINUTE_MS, -HOUR_MS, HOUR_MS)),
    steps: fc.array(
        fc.oneof(
            defineStep(6, 'tap', { buttonIndex: fc.nat(1), isAwaited: fc.boolean() }),
            defineStep(3, 'network', { network: fc.constantFrom('up', 'down', 'lose_replies') }),
            defineStep(3, 'wait', {
                durationMs: fc.constantFrom(5000, 20 * MINUTE_MS, 4 * HOUR_MS, 17 * HOUR_MS),
            }),
            defineStep(2, 'restart'),
            defineStep(2, 'sync'),
        ),
        { minLength: 15, maxLength: 35 },
    ),
});

/** Taps one of the buttons that the phone shows, and returns the id of its entry. */
async function tapButton({ store, getNowMs }, { buttonIndex, isAwaited }) {
    const state = store.getState();
    const status = getClockStatus(
        selectClockEvents(state),
        getNowMs() + selectServerOffsetMs(state),
    );
    const buttons = listAllowedActions(status.state);
    const outcome = store.dispatch(recordClockAction(buttons[buttonIndex % buttons.length]));
    const { id } = selectClockQueue(store.getState()).unsavedEntry;
    // Without waiting for the reply, the next step races with the request.
    await (isAwaited ? outcome : yieldToEventLoop());
    store.dispatch(tapUnlocked());
    return id;
}

async function runSteps(phones, steps) {
    const tapIds = [];
    for (const step of steps) {
        const phone = phones[step.phoneIndex];
        if (step.kind === 'tap') {
            tapIds.push(await tapButton(phone, step));
        } else if (step.kind === 'network') {
            phone.network = step.network;
        } else if (step.kind === 'wait') {
            server.clock.advance(step.durationMs);
        } else if (step.kind === 'restart') {
            await phone.restart();
        } else {
            await phone.store.dispatch(syncClock());
        }
    }
    return tapIds;
}

async function runScenario({ skewsMs, steps }) {
    server.clock.set('2027-02-03T08:00:00Z');
    const { employee } = await createCompany(server.context);
    const startPhone = skewMs =>
        startSimulatedPhone({
            serverUrl: server.url,
            credentials: { email: employee.email, password: employee.password },
            getNowMs: () => server.clock.now().getTime() + skewMs,
        });
    const phones = await Promise.all(skewsMs.map(startPhone));
    try {
        const tapIds = await runSteps(phones, steps);
        for (const phone of phones) {
            phone.network = 'up';
            await phone.store.dispatch(flushClockQueue());
        }
        const states = phones.map(phone => phone.store.getState());
        return {
            tapIds,
            pendingEntries: states.flatMap(state => selectPendingEntries(state)),
            conflicts: states.flatMap(state => selectConflictEntries(state)),
            events: await listStoredEvents(server.context, employee),
        };
    } finally {
        phones.forEach(phone => phone.kill());
    }
}

test('with lost replies, restarts and two phones, every tap is stored once or is a visible conflict', async () => {
    const totals = { eventCount: 0, conflictCount: 0 };
    const property = fc.asyncProperty(scenarioArbitrary, async scenario => {
        const { tapIds, pendingEntries, conflicts, events } = await runScenario(scenario);

        const isImpliedBreakEnd = (event, index) =>
            !tapIds.includes(event.id) &&
            event.type === 'break_end' &&
            events[index + 1].type === 'out';
        const tappedEvents = events.filter((event, index) => !isImpliedBreakEnd(event, index));
        const outcomeIds = [...tappedEvents, ...conflicts].map(outcome => outcome.id);
        assert.deepEqual(pendingEntries, []);
        assert.deepEqual(outcomeIds.sort(), [...tapIds].sort());
        assert.equal(findIllegalEvent(events), null);
        totals.eventCount += events.length;
        totals.conflictCount += conflicts.length;
    });

    await fc.assert(property, { seed: 1200, numRuns: 40, endOnFailure: true });

    assert.ok(
        totals.eventCount > 50 && totals.conflictCount > 50,
        'Both outcomes must be exercised',
    );
});
