import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useCalendarText } from '../../hooks/calendar/useCalendarText.js';
import { spacing } from '../../theme/tokens.js';
import AppText from '../ui/AppText.js';
import Touchable from '../ui/Touchable.js';
import { describeEntry } from './describeEntry.js';

// A shorter block has room for one line of title and one of detail.
const MIN_WRAPPING_MINUTES = 120;
const MIN_ALL_DETAILS_MINUTES = 150;

export default function TimelineBlock({ entry, durationMin, onSelect }) {
    const { t } = useTranslation();
    const { tones } = useTheme();
    const text = useCalendarText();
    const { tone, title, details } = describeEntry(entry, { t, text });
    const isShort = durationMin < MIN_ALL_DETAILS_MINUTES;
    const textProps = {
        isCompact: true,
        numberOfLines: durationMin < MIN_WRAPPING_MINUTES ? 1 : 2,
    };
    return (
        <Touchable
            aria-label={[title, ...details].join(', ')}
            onPress={() => onSelect(entry)}
            style={[
                styles.block,
                { backgroundColor: tones[tone].tint, borderColor: tones[tone].fill },
            ]}
        >
            <AppText variant="label" color={tone} {...textProps}>
                {title}
            </AppText>
            {(isShort ? details.slice(0, 1) : details).map(detail => (
                <AppText key={detail} variant="caption" {...textProps}>
                    {detail}
                </AppText>
            ))}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    block: {
        flex: 1,
        overflow: 'hidden',
        paddingLeft: 6,
        paddingRight: 2,
        paddingVertical: spacing.xs,
        borderLeftWidth: 3,
        borderRadius: 6,
    },
});
