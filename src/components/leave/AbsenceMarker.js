import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import AppText from '../ui/AppText.js';

/** A count of absent people: filled for 'approved', and a dashed outline for 'pending'. */
export default function AbsenceMarker({ status, count }) {
    const { leave, warning } = useTheme().tones;
    const isApproved = status === 'approved';
    const themedStyle = isApproved
        ? { backgroundColor: leave.text, borderColor: leave.text }
        : { backgroundColor: warning.tint, borderColor: warning.text };
    return (
        <AppText
            variant="captionStrong"
            color={isApproved ? 'surface' : 'warning'}
            allowFontScaling={false}
            isCentered
            style={[styles.marker, !isApproved && styles.dashed, themedStyle]}
        >
            {count}
        </AppText>
    );
}

const styles = StyleSheet.create({
    marker: { minWidth: 16, height: 18, paddingHorizontal: 2, borderWidth: 1, borderRadius: 6 },
    dashed: { borderStyle: 'dashed' },
});
