import { containsInstant } from '@noonbell/domain/schedule.js';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useNow } from '../../hooks/useNow.js';
import { useProfile } from '../../hooks/useProfile.js';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/fonts.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Card from '../ui/Card.js';
import { getMinuteOfDay, layoutTimeline } from './layoutTimeline.js';
import TimelineBlock from './TimelineBlock.js';

const HOUR_HEIGHT = 46;
const MIN_COLUMN_WIDTH = 92;

/** The hours of a day of useAgenda, with its shifts and events side by side. */
export default function DayTimeline({ day, onSelect }) {
    const { colors, tones } = useTheme();
    const { timezone } = useProfile().company;
    const nowMs = useNow();
    const scale = Math.min(Math.max(1, useWindowDimensions().fontScale), MAX_COMPACT_FONT_SCALE);
    const { blocks, columnCount, firstHour, lastHour } = layoutTimeline(day, timezone);
    const hours = Array.from({ length: lastHour - firstHour }, (_, index) => firstHour + index);
    const hourStyle = { height: HOUR_HEIGHT * scale, borderColor: colors.border };
    const getOffset = minute => (minute / 60 - firstHour) * hourStyle.height;

    function renderBlock({ entry, startMinute, endMinute, columnIndex }) {
        const frame = {
            top: getOffset(startMinute),
            height: getOffset(endMinute) - getOffset(startMinute),
            left: `${(columnIndex / columnCount) * 100}%`,
            width: `${100 / columnCount}%`,
        };
        return (
            <View key={entry.id} style={[styles.block, frame]}>
                <TimelineBlock
                    entry={entry}
                    durationMin={endMinute - startMinute}
                    onSelect={onSelect}
                />
            </View>
        );
    }

    const nowStyle = {
        top: getOffset(getMinuteOfDay(nowMs, timezone)),
        backgroundColor: tones.danger.fill,
    };
    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.hourLabels}>
                {hours.map(hour => (
                    <AppText
                        key={hour}
                        variant="caption"
                        color="textSecondary"
                        isCompact
                        isTabular
                        style={hourStyle}
                    >
                        {`${String(hour).padStart(2, '0')}:00`}
                    </AppText>
                ))}
            </View>
            <ScrollView horizontal contentContainerStyle={styles.scrollContent}>
                <View style={[styles.grid, { minWidth: columnCount * MIN_COLUMN_WIDTH * scale }]}>
                    {hours.map(hour => (
                        <View key={hour} style={[styles.hourLine, hourStyle]} />
                    ))}
                    {blocks.map(renderBlock)}
                    {containsInstant(day, nowMs) && <View style={[styles.nowLine, nowStyle]} />}
                </View>
            </ScrollView>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: spacing.md, paddingTop: 20 },
    hourLabels: { marginTop: -spacing.sm },
    scrollContent: { flexGrow: 1 },
    grid: { flexGrow: 1, overflow: 'hidden' },
    hourLine: { borderTopWidth: StyleSheet.hairlineWidth },
    block: { position: 'absolute', padding: 1 },
    nowLine: { position: 'absolute', left: 0, right: 0, height: 2, pointerEvents: 'none' },
});
