import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import Chip from './Chip.js';

/** One choice among options: [{value, label, count?, icon?, tone?}]. */
export default function ChipGroup({ label, options, value, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map(option => (
                <Chip
                    key={option.value}
                    label={
                        option.count === undefined
                            ? option.label
                            : `${option.label} ${option.count}`
                    }
                    icon={option.icon}
                    tone={option.tone}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
