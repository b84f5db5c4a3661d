import { listChanges } from '@noonbell/domain/corrections.js';
import { buildWorkDays, buildWorkPeriods } from '@noonbell/domain/workTime.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Divider, useTheme } from 'react-native-paper';
import { useHistoryFormat } from '../../hooks/history/useHistoryFormat.js';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { useProfile } from '../../hooks/useProfile.js';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';
import { describeWorkedTime } from './dayStatus.js';

/** The day before and after a correction, as of the instant `now`, and each changed event. */
export default function CorrectionComparison({ date, recordedEvents, proposedEvents, now }) {
    const { t } = useTranslation();
    const { colors } = useTheme();
    const { formatTime, formatWorkTime } = useHistoryFormat();
    const hasLargeText = useHasLargeText();
    const layout = hasLargeText ? stackedLayout : inlineLayout;
    const timeOptions = { timezone: useProfile().company.timezone, now };

    function describePeriod({ state, missingClockOut, events }) {
        const openEnd = t(
            missingClockOut ? 'history.comparison.missing' : 'history.comparison.open',
        );
        const end = state === 'closed' ? formatWorkTime(events.at(-1).at, date) : openEnd;
        return `${formatTime(events[0].at)} – ${end}`;
    }

    function describeChange({ from, to }) {
        if (from && to) {
            return `${formatWorkTime(from, date)} → ${formatWorkTime(to, date)}`;
        }
        const time = formatWorkTime(to ?? from, date);
        return t(to ? 'history.comparison.added' : 'history.comparison.removed', { time });
    }

    function renderVersion(label, events, textStyle) {
        const periods = buildWorkPeriods(events, timeOptions);
        return (
            <View style={layout.item}>
                <AppText variant="caption" color="textSecondary" style={textStyle}>
                    {label}
                </AppText>
                <AppText variant="bodyStrong" style={textStyle}>
                    {periods.map(describePeriod).join('\n') || '–'}
                </AppText>
                <AppText variant="captionMedium" color="textSecondary" style={textStyle}>
                    {describeWorkedTime(t, buildWorkDays(events, timeOptions)[0])}
                </AppText>
            </View>
        );
    }

    return (
        <View style={[styles.panel, { backgroundColor: colors.page }]}>
            <View style={layout.pair}>
                {renderVersion(t('history.comparison.recorded'), recordedEvents)}
                <Icon
                    name={hasLargeText ? 'arrow-down' : 'arrow-right'}
                    size={18}
                    color="textSecondary"
                    style={layout.arrow}
                />
                {renderVersion(t('history.comparison.proposed'), proposedEvents, layout.secondItem)}
            </View>
            <Divider />
            {listChanges(recordedEvents, proposedEvents).map((change, index) => (
                <View key={index} style={layout.pair}>
                    <AppText variant="caption" color="textSecondary">
                        {t(`history.event.${change.type}`)}
                    </AppText>
                    <AppText variant="captionMedium" style={[layout.item, layout.secondItem]}>
                        {describeChange(change)}
                    </AppText>
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    panel: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.control },
});

const inlineLayout = StyleSheet.create({
    pair: { flexDirection: 'row', gap: spacing.xs },
    item: { flex: 1 },
    arrow: { alignSelf: 'center' },
    secondItem: { textAlign: 'right' },
});

const stackedLayout = StyleSheet.create({
    pair: { gap: spacing.xs },
});
