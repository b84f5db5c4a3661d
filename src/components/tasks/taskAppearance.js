export const STATUS_APPEARANCE = {
    todo: { icon: 'circle-outline', tone: 'neutral' },
    in_progress: { icon: 'circle-slice-4', tone: 'schedule' },
    done: { icon: 'check-circle', tone: 'success' },
};

export const PRIORITY_APPEARANCE = {
    low: { icon: 'flag-outline', tone: 'neutral' },
    medium: { icon: 'flag-outline', tone: 'brand' },
    high: { icon: 'flag', tone: 'warning' },
    urgent: { icon: 'fire', tone: 'danger' },
};
