import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS, toEpochMs, toZonedDate, toZonedTime } from '@noonbell/domain/dates.js';
import { getZoneOffsetMs } from '@noonbell/domain/zoneOffsets.js';
import fc from 'fast-check';

for (const [timezone, changeInstant, expectedOffsetsMin] of [
    ['Europe/Madrid', '2026-10-25T01:00:00Z', [120, 60]],
    ['Australia/Lord_Howe', '2026-10-03T15:30:00Z', [630, 660]],
    ['Asia/Jerusalem', '2026-03-27T00:00:00Z', [120, 180]],
]) {
    test(`the offset of ${timezone} changes exactly at ${changeInstant}`, () => {
        const changeMs = toEpochMs(changeInstant);

        const offsetsMin = [changeMs - 1, changeMs].map(
            epochMs => getZoneOffsetMs(epochMs, timezone) / MINUTE_MS,
        );

        assert.deepEqual(offsetsMin, expectedOffsetsMin);
    });
}

test('the zoned date and time of any instant equal those that Intl formats', () => {
    const property = fc.property(
        fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
        fc.integer({ min: toEpochMs('1980-01-01'), max: toEpochMs('2100-01-01') }),
        (timezone, epochMs) => {
            // The Swedish locale formats as YYYY-MM-DD HH:mm:ss.
            const expectedText = new Date(epochMs).toLocaleString('sv', { timeZone: timezone });
            const text = `${toZonedDate(epochMs, timezone)} ${toZonedTime(epochMs, timezone)}`;
            assert.equal(text, expectedText.slice(0, 16));
        },
    );

    fc.assert(property, { seed: 20270109, numRuns: 1000 });
});
