import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText.js';
import ChipGroup from '../ui/ChipGroup.js';

/** A labelled ChipGroup bound to the field `name` of a useSchemaForm form. */
export default function ChipField({ form, name, label, options }) {
    const { field } = useController({ control: form.control, name });
    return (
        <View style={styles.field}>
            <AppText variant="captionStrong" color="textSecondary">
                {label}
            </AppText>
            <ChipGroup
                label={label}
                options={options}
                value={field.value}
                onChange={field.onChange}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 3 },
});
