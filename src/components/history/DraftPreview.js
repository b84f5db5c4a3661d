import { formatDuration } from '@noonbell/domain/format.js';
import { buildWorkDays, sumWorkDays } from '@noonbell/domain/workTime.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../hooks/useProfile.js';
import Card from '../ui/Card.js';
import ListRow from '../ui/ListRow.js';
import CorrectionComparison from './CorrectionComparison.js';

// These describe a form that is not filled in yet, not a mistake.
const NEUTRAL_VIOLATIONS = ['correction_incomplete', 'correction_unchanged'];

function describeDifference(t, differenceMin) {
    if (differenceMin === 0) {
        return t('history.form.sameTotal');
    }
    const duration = formatDuration(Math.abs(differenceMin));
    return t(differenceMin > 0 ? 'history.form.moreTime' : 'history.form.lessTime', { duration });
}

/** The total that the draft would give, or the reason why it has none yet. */
export default function DraftPreview({ draft }) {
    const { t } = useTranslation();
    const { timezone } = useProfile().company;
    const { date, recordedEvents, proposedEvents, violation, now } = draft;
    if (violation) {
        const isError = !NEUTRAL_VIOLATIONS.includes(violation);
        return (
            <Card aria-live="polite">
                <ListRow
                    icon={isError ? 'alert-circle-outline' : 'timer-outline'}
                    tone={isError ? 'danger' : 'neutral'}
                    title={t(isError ? 'history.form.checkTimes' : 'history.form.noTotal')}
                    subtitle={t(`errors.${violation}`)}
                    subtitleColor={isError ? 'danger' : 'textSecondary'}
                    style={styles.summary}
                />
            </Card>
        );
    }

    const getWorkedMin = events => sumWorkDays(buildWorkDays(events, { timezone, now })).workedMin;
    const proposedMin = getWorkedMin(proposedEvents);
    return (
        <Card aria-live="polite">
            <ListRow
                icon="timer-outline"
                tone="schedule"
                title={t('history.form.newTotal', { duration: formatDuration(proposedMin) })}
                subtitle={describeDifference(t, proposedMin - getWorkedMin(recordedEvents))}
                style={styles.summary}
            />
            <CorrectionComparison
                date={date}
                recordedEvents={recordedEvents}
                proposedEvents={proposedEvents}
                now={now}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
