import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii } from '../../theme/tokens.js';
import AppText from './AppText.js';

const MAX_SHOWN_COUNT = 99;

/** Renders nothing for a count of 0. */
export default function CountBadge({ count, tone = 'danger', isFilled = false }) {
    const { tones } = useTheme();
    if (!count) {
        return null;
    }
    const backgroundColor = isFilled ? tones[tone].text : tones[tone].tint;
    return (
        <View style={[styles.badge, !isFilled && styles.tinted, { backgroundColor }]}>
            <AppText
                variant="captionStrong"
                color={isFilled ? 'surface' : tone}
                isCompact
                numberOfLines={1}
            >
                {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        minWidth: 20,
        minHeight: 20,
        paddingHorizontal: 5,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    tinted: { minWidth: 26, minHeight: 26, paddingHorizontal: 8 },
});
