import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useClockStatus } from '../../hooks/useClockStatus.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { selectIsClockLoading } from '../../store/clock/clock.selectors.js';
import { spacing } from '../../theme/tokens.js';
import Card from '../ui/Card.js';
import Skeleton from '../ui/Skeleton.js';
import StatusPill from '../ui/StatusPill.js';
import { CLOCK_STATE_APPEARANCE } from './clockAppearance.js';
import ClockButtons from './ClockButtons.js';
import ClockCaption from './ClockCaption.js';
import ClockSyncStatus from './ClockSyncStatus.js';
import WorkTimer from './WorkTimer.js';

export default function ClockCard({ greeting, shiftCaption }) {
    const { t } = useTranslation();
    const isLoading = useSelector(selectIsClockLoading);
    const { state, periods, dayEvents } = useClockStatus();
    const hasLargeText = useHasLargeText();
    if (isLoading) {
        return <Skeleton rowCount={3} />;
    }
    return (
        <Card>
            <View style={hasLargeText ? styles.stackedHeader : styles.header}>
                <View style={!hasLargeText && styles.greeting}>{greeting}</View>
                <StatusPill
                    {...CLOCK_STATE_APPEARANCE[state]}
                    label={t(`clock.state.${state}`)}
                    aria-live="polite"
                />
            </View>
            <View style={styles.progress}>
                <WorkTimer dayEvents={dayEvents} isRunning={state !== 'off'} />
                <View style={styles.captions}>
                    <ClockCaption state={state} dayEvents={dayEvents} />
                    {shiftCaption}
                </View>
            </View>
            <ClockButtons state={state} lastPeriod={periods.at(-1)} />
            <ClockSyncStatus />
        </Card>
    );
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
    stackedHeader: { alignItems: 'flex-start', gap: spacing.sm },
    greeting: { flex: 1 },
    progress: { gap: spacing.sm },
    captions: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        justifyContent: 'space-between',
        columnGap: spacing.md,
    },
});
