export const ENTRY_APPEARANCE = {
    shift: { tone: 'schedule', icon: 'calendar-clock-outline' },
    absence: { tone: 'leave', icon: 'account-off-outline' },
    event: { tone: 'warning', icon: 'account-group-outline' },
    holiday: { tone: 'success', icon: 'flag-variant-outline' },
};

export const AVAILABILITY_TONES = { available: 'success', on_shift: 'schedule', absent: 'leave' };

const SHIFT_ICONS = [
    { fromTime: '00:00', icon: 'weather-night' },
    { fromTime: '04:00', icon: 'weather-sunset-up' },
    { fromTime: '08:30', icon: 'white-balance-sunny' },
    { fromTime: '13:00', icon: 'weather-sunset-down' },
    { fromTime: '20:00', icon: 'weather-night' },
];

/** startTime is the shift's wall-clock start, as HH:mm. */
export function getShiftIcon(startTime) {
    return SHIFT_ICONS.findLast(({ fromTime }) => fromTime <= startTime).icon;
}
