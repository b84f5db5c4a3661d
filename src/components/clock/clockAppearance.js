export const CLOCK_STATE_APPEARANCE = {
    off: { tone: 'neutral', icon: 'circle-outline' },
    working: { tone: 'success', icon: 'circle-medium' },
    on_break: { tone: 'warning', icon: 'pause' },
};

export const CLOCK_EVENT_APPEARANCE = {
    in: { tone: 'success', icon: 'login' },
    break_start: { tone: 'warning', icon: 'coffee-outline' },
    break_end: { tone: 'success', icon: 'play-outline' },
    out: { tone: 'brand', icon: 'logout' },
};
