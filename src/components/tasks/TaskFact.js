import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import Icon from '../ui/Icon.js';

/** A small icon with its label, such as a due date or a priority. */
export default function TaskFact({ icon, tone, label }) {
    return (
        <View style={styles.fact}>
            <Icon name={icon} size={14} color={tone} />
            <AppText variant="captionMedium" color={tone}>
                {label}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    fact: { flexDirection: 'row', alignItems: 'center', gap: 3 },
});
