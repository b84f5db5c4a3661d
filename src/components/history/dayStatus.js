import { formatDuration } from '@noonbell/domain/format.js';
import { isRunning } from '@noonbell/domain/workHistory.js';
import { CLOCK_STATE_APPEARANCE } from '../clock/clockAppearance.js';

/** Returns the StatusPill props of the most important fact about a date, or null. */
export function getDayPillProps(t, { day, isCorrected, hasPendingCorrection }) {
    if (hasPendingCorrection) {
        return { label: t('history.correctionPending'), tone: 'warning' };
    }
    if (day?.missingClockOut) {
        return { label: t('clock.missing.title'), tone: 'danger', icon: 'alert-circle-outline' };
    }
    if (day && isRunning(day)) {
        const { tone } = CLOCK_STATE_APPEARANCE[day.state];
        return { label: t(`clock.state.${day.state}`), tone };
    }
    return isCorrected ? { label: t('clock.corrected'), tone: 'schedule' } : null;
}

/** Returns the worked time of a WorkDay, which is undefined for a date without events. */
export function describeWorkedTime(t, day) {
    if (!day) {
        return t('history.nothingRecorded');
    }
    const isUncounted = day.missingClockOut && day.workedMin === 0;
    return isUncounted ? t('history.notCounted') : formatDuration(day.workedMin);
}
