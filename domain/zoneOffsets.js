import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { memoizeByKey } from './memoize.js';

// Intl is called directly: libraries that convert through a Date in the host's zone are one hour
// wrong around the host's own daylight saving changes.
function createOffsetReader(timezone) {
    const formatter = new Intl.DateTimeFormat('en-US', {
        timeZone: timezone,
        hourCycle: 'h23',
        year: 'numeric',
        month: '2-digit',
        day: '2-digit',
        hour: '2-digit',
        minute: '2-digit',
    });

    function readOffsetMs(epochMs) {
        const [month, day, year, hour, minute] = formatter.format(new Date(epochMs)).match(/\d+/g);
        const minuteStartMs = Math.floor(epochMs / millisecondsInMinute) * millisecondsInMinute;
        return Date.UTC(year, month - 1, day, hour, minute) - minuteStartMs;
    }

    // Intl is slow, so it is called per instant only on a UTC day during which the offset changes.
    const getMidnightOffsetMs = memoizeByKey(epochDay =>
        readOffsetMs(epochDay * millisecondsInDay),
    );
    return epochMs => {
        const epochDay = Math.floor(epochMs / millisecondsInDay);
        const offsetMs = getMidnightOffsetMs(epochDay);
        return offsetMs === getMidnightOffsetMs(epochDay + 1) ? offsetMs : readOffsetMs(epochMs);
    };
}

const getOffsetReader = memoizeByKey(createOffsetReader);

/** Returns how far the clocks of timezone are ahead of UTC at epochMs. */
export function getZoneOffsetMs(epochMs, timezone) {
    return getOffsetReader(timezone)(epochMs);
}
