import { StyleSheet, View } from 'react-native';
import { useHasLargeText } from '../../hooks/useHasLargeText.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import StackedRow from '../ui/StackedRow.js';
import Touchable from '../ui/Touchable.js';

/** A row of the inbox or the chat list: a title with its time, then `children` as text with a badge. */
export default function ActivityRow({
    leading,
    title,
    time,
    isUnread,
    badge,
    isSingleLine = false,
    children,
    ...touchableProps
}) {
    const hasLargeText = useHasLargeText();
    const hasLineLimitOfOne = isSingleLine && !hasLargeText;
    const titleText = (
        <AppText
            variant="rowTitle"
            numberOfLines={hasLineLimitOfOne ? 1 : 2}
            style={!hasLargeText && styles.fill}
        >
            {title}
        </AppText>
    );
    const timeText = (
        <AppText
            variant={isUnread ? 'captionStrong' : 'caption'}
            color={isUnread ? 'brand' : 'textSecondary'}
        >
            {time}
        </AppText>
    );
    const bodyLine = (
        <View style={styles.line}>
            <AppText
                color={isUnread ? 'text' : 'textSecondary'}
                numberOfLines={hasLineLimitOfOne ? 1 : 3}
                style={styles.fill}
            >
                {children}
            </AppText>
            {badge}
        </View>
    );
    return (
        <Touchable style={styles.row} {...touchableProps}>
            {hasLargeText ? (
                <StackedRow leading={leading} trailing={timeText}>
                    {titleText}
                    {bodyLine}
                </StackedRow>
            ) : (
                <>
                    {leading}
                    <View style={styles.lines}>
                        <View style={[styles.line, styles.titleLine]}>
                            {titleText}
                            {timeText}
                        </View>
                        {bodyLine}
                    </View>
                </>
            )}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'flex-start',
        gap: spacing.md,
        paddingHorizontal: 14,
        paddingVertical: spacing.md,
    },
    lines: { flex: 1, alignSelf: 'center', gap: 2 },
    line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    titleLine: { alignItems: 'baseline' },
    fill: { flex: 1 },
});
