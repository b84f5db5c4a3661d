import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_TARGET, radii } from '../../theme/tokens.js';
import AppText from './AppText.js';

/** A small caption, such as a weekday or a month, above a number. */
export default function DateBlock({ caption, value, tone = 'neutral' }) {
    const { tones } = useTheme();
    return (
        <View style={[styles.block, { backgroundColor: tones[tone].tint }]}>
            <AppText variant="caption" color={tone} isCompact>
                {caption}
            </AppText>
            <AppText variant="section" color={tone === 'neutral' ? 'text' : tone} isCompact>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    block: { minWidth: TOUCH_TARGET, alignItems: 'center', padding: 4, borderRadius: radii.tile },
});
