import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { radii, spacing } from '../../theme/tokens.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** A tinted figure. Place several in a SplitRow. */
export default function StatTile({ value, label, tone = 'brand', ...containerProps }) {
    const { tones } = useTheme();
    const Container = containerProps.onPress ? Touchable : View;
    return (
        <Container
            accessible
            style={[styles.tile, { backgroundColor: tones[tone].tint }]}
            {...containerProps}
        >
            <AppText variant="title" color={tone} isCompact isTabular numberOfLines={1}>
                {value}
            </AppText>
            <AppText variant="captionMedium" isCentered isCompact>
                {label}
            </AppText>
        </Container>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        alignItems: 'center',
        paddingHorizontal: spacing.xs,
        paddingVertical: spacing.md,
        borderRadius: radii.control,
    },
});
