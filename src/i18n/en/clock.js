export default {
    state: { off: 'Off', working: 'Working', on_break: 'On break' },
    action: {
        in: 'Clock in',
        break_start: 'Start break',
        break_end: 'End break',
        out: 'Clock out',
    },
    event: {
        in: 'Clocked in',
        break_start: 'Break started',
        break_end: 'Break ended',
        out: 'Clocked out',
    },
    workedToday: 'Worked today: {{duration}}',
    notStarted: 'Not clocked in today',
    inAt: 'In at {{time}}',
    outAt: 'Out at {{time}}',
    breakSince: 'Break since {{time}}',
    breakTotal: '{{minutes}} min break',
    timeline: 'Today’s timeline',
    offline: 'Offline',
    corrected: 'Corrected',
    clockSkew: 'Phone clock off by {{duration}}',
    queued_one: '{{count}} action saved on this phone, pending',
    queued_other: '{{count}} actions saved on this phone, pending',
    offlineHint: 'Offline. You can still clock in and out.',
    companyTimezone: 'Times are in your company’s zone ({{city}}).',
    notSaved: {
        title: 'Not saved',
        message: 'This phone could not store your tap. Free some space and tap again.',
    },
    location: {
        locating: 'finding location…',
        precise: 'location saved',
        approximate: 'approximate location',
        mocked: 'simulated location',
        none: 'no location',
        accuracy: '±{{meters, number}}\u00a0m',
        reason: {
            denied: 'not allowed',
            disabled: 'switched off',
            timeout: 'timed out',
            interrupted: 'app was closed',
            unavailable: 'unavailable',
        },
        explanationTitle: 'Add your location?',
        explanation:
            'Noonbell reads your location once, when you tap a clock button, and never in the background. Only you and your manager see it. Your time is recorded either way.',
    },
    missing: {
        title: 'Missing clock-out',
        message:
            'You clocked in on {{date}} at {{time}}. That time counts nothing until it is corrected.',
    },
    forgot: {
        title: 'Did you forget to clock out?',
        message:
            'You clocked in {{duration}} ago. If you left earlier, send the time you finished.',
        confirm: 'Yes, correct the time',
        clockOut: 'No, clock out now',
    },
    requestCorrection: 'Request a correction',
    correction: {
        waitingTitle: 'Waiting for approval',
        waiting: 'Your hours for {{date}} count once your correction is approved.',
        stillRunning:
            'You stay clocked in until your correction for {{date}} is approved. To start work before then, clock out, clock in and send it again.',
        outdatedTitle: 'Send your correction again',
        outdated:
            'You have clocked since you sent it for {{date}}, so it cannot be approved as it is.',
        review: 'Review and send',
    },
    conflict: {
        entry: '{{action}}, {{date}} at {{time}}: {{reason}}',
        dismiss: 'Dismiss',
        dismissConfirm: 'Yes, dismiss',
        dismissTitle: 'Dismiss without a correction?',
        dismissMessage: 'What was refused will not count towards your hours.',
        reason: {
            invalid_transition: 'your clock had already changed.',
            different_period: 'it belongs to another work period.',
            period_expired: 'more than 16 hours had passed since you clocked in.',
            future_time: 'this phone’s clock was ahead.',
            out_of_order: 'a later action was already recorded.',
        },
    },
    errors: { invalid_clock_action: 'Invalid clock action' },
};
