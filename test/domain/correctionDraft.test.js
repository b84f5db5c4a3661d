import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_PERIOD_MS } from '@noonbell/domain/clock.js';
import {
    createDraft,
    createEmptyBreak,
    isDraftComplete,
    listDraftEvents,
    resolveDraft,
} from '@noonbell/domain/correctionDraft.js';
import { HOUR_MS, MINUTE_MS, toEpochMs, toInstant, toIsoString } from '@noonbell/domain/dates.js';
import fc from 'fast-check';
import { parseEvents } from '../support/eventText.js';

process.env.TZ = 'America/Toronto';

const DATE = '2027-02-01';
const OPTIONS = {
    date: DATE,
    timezone: 'Europe/Madrid',
    now: '2027-02-02T08:00:00+01:00',
    maxOpenMs: MAX_PERIOD_MS,
};

const parseDayEvents = text => parseEvents(DATE, text);

/** Builds the draft of sources, sets `times` ({clockIn?, clockOut?}) and returns its events. */
function proposeEvents({ recordedEvents = [], ...sources }, times = {}, overrides = {}) {
    const options = { ...OPTIONS, ...overrides };
    const draft = createDraft({ recordedEvents, ...sources }, options.timezone);
    for (const [key, changes] of Object.entries(times)) {
        draft[0][key] = { ...draft[0][key], ...changes };
    }
    return listDraftEvents(resolveDraft(draft, options), recordedEvents);
}

test('an unedited draft gives back the recorded events exactly', () => {
    const dayArbitrary = fc.constantFrom(
        { date: '2026-10-24', timezone: 'Europe/Madrid' },
        { date: '2026-10-25', timezone: 'Europe/Madrid' },
        { date: '2026-03-28', timezone: 'Europe/Madrid' },
        { date: '2026-11-01', timezone: 'America/New_York' },
        { date: '2026-04-04', timezone: 'Australia/Lord_Howe' },
        { date: '2026-04-04', timezone: 'America/Santiago' },
        { date: '2026-09-05', timezone: 'America/Santiago' },
    );
    const gapArbitrary = fc.oneof(fc.constant(0), fc.nat(MINUTE_MS), fc.nat(3 * HOUR_MS));
    const types = ['break_start', 'break_end', 'break_start', 'break_end', 'out'];
    const gapsArbitrary = fc.tuple(...types.map(() => gapArbitrary));

    const property = fc.property(
        dayArbitrary,
        fc.noBias(fc.nat(23 * HOUR_MS)),
        gapsArbitrary,
        (day, startMs, gapsMs) => {
            let epochMs = toEpochMs(toInstant(day.date, '00:00', day.timezone)) + startMs;
            const recordedEvents = [{ type: 'in', at: toIsoString(epochMs) }];
            types.forEach((type, index) => {
                epochMs += gapsMs[index];
                recordedEvents.push({ type, at: toIsoString(epochMs) });
            });

            assert.deepEqual(proposeEvents({ recordedEvents }, {}, day), recordedEvents);
        },
    );
    fc.assert(property, { seed: 1, numRuns: 300 });
});

test('a time before the clock-in is on the next day', () => {
    const events = proposeEvents({}, { clockIn: { time: '18:30' }, clockOut: { time: '07:10' } });

    assert.deepEqual(events, parseDayEvents('in 18:30, out 2027-02-02 07:10'));
});

test('a typed time in the minute of the previous event does not precede it', () => {
    const recordedEvents = parseDayEvents('in 09:00, break_start 16:30, break_end 17:00:40');

    const events = proposeEvents({ recordedEvents }, { clockOut: { time: '17:00' } });

    assert.deepEqual(events, [...recordedEvents, ...parseDayEvents('out 17:00:40')]);
});

for (const [isSecondOccurrence, expectedAt] of [
    [false, '2026-10-25T00:30:00.000Z'],
    [true, '2026-10-25T01:30:00.000Z'],
]) {
    test(`02:30 in the repeated hour can mean ${expectedAt}`, () => {
        const times = {
            clockIn: { time: '22:00' },
            clockOut: { time: '02:30', isSecondOccurrence },
        };

        const events = proposeEvents({}, times, { date: '2026-10-24' });

        assert.equal(events[1].at, expectedAt);
    });
}

test('a break added last is placed in time order', () => {
    const recordedEvents = parseDayEvents(
        'in 09:00, break_start 13:00, break_end 13:30, out 17:00',
    );
    const draft = createDraft({ recordedEvents }, OPTIONS.timezone);
    const { start, end } = createEmptyBreak();
    draft[0].breaks.push({ start: { ...start, time: '11:00' }, end: { ...end, time: '11:10' } });

    const events = listDraftEvents(resolveDraft(draft, OPTIONS), recordedEvents);

    assert.deepEqual(events.slice(1, 3), parseDayEvents('break_start 11:00, break_end 11:10'));
});

test('only a period that can still be running is complete without a clock-out', () => {
    const isComplete = text => {
        const draft = createDraft({ recordedEvents: parseDayEvents(text) }, OPTIONS.timezone);
        return isDraftComplete(resolveDraft(draft, OPTIONS));
    };

    assert.deepEqual([isComplete('in 22:00'), isComplete('in 09:00')], [true, false]);
});

test('a refused action takes the place of the recorded event that it competes with', () => {
    const recordedEvents = parseDayEvents('in 09:05, out 12:00');
    const conflicts = parseDayEvents('in 08:55, break_start 13:00, out 13:30');

    const events = proposeEvents({ recordedEvents, conflicts });

    assert.deepEqual(
        events,
        parseDayEvents('in 08:55, break_start 13:00, break_end 13:30, out 13:30'),
    );
});

test('a refused period is added beside the recorded one', () => {
    const recordedEvents = parseDayEvents('in 14:00, out 18:00');
    const conflicts = parseDayEvents('in 06:00, out 08:00');

    assert.deepEqual(proposeEvents({ recordedEvents, conflicts }), [
        ...conflicts,
        ...recordedEvents,
    ]);
});

test('the draft of an outdated request has its changes and the events recorded since', () => {
    const pendingCorrection = {
        recordedEvents: parseDayEvents('in 10:00'),
        proposedEvents: parseDayEvents('in 09:00'),
    };

    const events = proposeEvents({
        recordedEvents: parseDayEvents('in 10:00, out 17:00:25'),
        pendingCorrection,
    });

    assert.deepEqual(events, parseDayEvents('in 09:00, out 17:00:25'));
});
