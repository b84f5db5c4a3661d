// The app's dates and times have no zone, and the native pickers exchange instants.
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

// Android applies a date range in the phone's zone whatever timeZoneName says, so a date is local.
// Noon exists on every date, which midnight does not where daylight saving time starts then.
const toLocalNoon = date => (date ? parseISO(`${date}T12:00`) : undefined);

function clampDate(date, minimumDate, maximumDate) {
    if (minimumDate && date < minimumDate) {
        return minimumDate;
    }
    return maximumDate && date > maximumDate ? maximumDate : date;
}

/** Converts DateTimePicker props to the native picker's. */
export function toNativeProps({ mode, value, minimumDate, maximumDate }) {
    if (mode === 'time') {
        // In UTC, every time of day exists exactly once.
        return { mode, value: parseISO(`2000-01-01T${value}Z`), timeZoneName: 'UTC' };
    }
    return {
        mode,
        // iOS shows an out-of-range value as the nearest allowed date, without reporting a change.
        value: toLocalNoon(clampDate(value, minimumDate, maximumDate)),
        minimumDate: toLocalNoon(minimumDate),
        maximumDate: toLocalNoon(maximumDate),
    };
}

/** Converts the native picker's Date to YYYY-MM-DD or HH:mm. */
export function fromNativeValue(mode, date) {
    return mode === 'time' ? date.toISOString().slice(11, 16) : format(date, 'yyyy-MM-dd');
}
