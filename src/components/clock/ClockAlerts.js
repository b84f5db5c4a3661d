import { toZonedDate } from '@noonbell/domain/dates.js';
import { groupItems } from '@noonbell/domain/lists.js';
import { useDeferredClockStatus } from '../../hooks/useClockStatus.js';
import { usePendingCorrections } from '../../hooks/history/usePendingCorrections.js';
import { useDeferredSelector } from '../../hooks/useDeferredSelector.js';
import { useProfile } from '../../hooks/useProfile.js';
import { selectConflictEntries } from '../../store/clock/clock.selectors.js';
import ConflictBanner from './ConflictBanner.js';
import MissingClockOutBanner from './MissingClockOutBanner.js';
import PendingCorrectionBanner from './PendingCorrectionBanner.js';

/** What stands between the person and correct hours: conflicts, missing clock-outs, open requests. */
export default function ClockAlerts() {
    const { timezone } = useProfile().company;
    const { periods } = useDeferredClockStatus();
    const conflictEntries = useDeferredSelector(selectConflictEntries);
    const corrections = usePendingCorrections();
    const conflictsByDate = groupItems(conflictEntries, entry =>
        toZonedDate(entry.periodStartedAt ?? entry.at, timezone),
    );
    const unclosedPeriods = periods.filter(period => period.state !== 'closed');
    const hasCorrection = period => corrections.some(({ date }) => date === period.date);
    return (
        <>
            {[...conflictsByDate].map(([date, entries]) => (
                <ConflictBanner key={date} date={date} entries={entries} />
            ))}
            {unclosedPeriods
                .filter(period => period.missingClockOut && !hasCorrection(period))
                .map(period => (
                    <MissingClockOutBanner key={period.events[0].id} period={period} />
                ))}
            {corrections.map(correction => (
                <PendingCorrectionBanner
                    key={correction.id}
                    correction={correction}
                    unclosedPeriod={unclosedPeriods.find(({ date }) => date === correction.date)}
                />
            ))}
        </>
    );
}
