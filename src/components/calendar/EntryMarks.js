import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ENTRY_APPEARANCE } from './calendarAppearance.js';

/** One small mark per kind of entry. Each kind has its own shape, so colour is not the only signal. */
export default function EntryMarks({ kinds, isOnAction = false }) {
    const { colors, tones } = useTheme();
    return (
        <View style={styles.marks}>
            {kinds.map(kind => {
                const borderColor = isOnAction
                    ? colors.onAction
                    : tones[ENTRY_APPEARANCE[kind].tone].fill;
                return <View key={kind} style={[styles[kind], { borderColor }]} />;
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    marks: { height: 8, flexDirection: 'row', alignItems: 'center', gap: 3 },
    shift: { borderWidth: 3, borderRadius: 3 },
    absence: { width: 7, height: 7, borderWidth: 2, borderRadius: 4 },
    event: { borderWidth: 3, transform: [{ rotate: '45deg' }, { scale: 0.9 }] },
    holiday: { width: 8, borderWidth: 2, borderRadius: 2 },
});
