import { StyleSheet, View } from 'react-native';
import AppText from './AppText.js';
import IconButton from './IconButton.js';

/** A title between two arrows. An arrow without a handler is disabled. */
export default function PeriodStepper({ title, previousLabel, nextLabel, onPrevious, onNext }) {
    return (
        <View style={styles.stepper}>
            <IconButton
                icon="chevron-left"
                variant="plain"
                label={previousLabel}
                isDisabled={!onPrevious}
                onPress={onPrevious}
            />
            <AppText variant="rowTitle" isCentered aria-live="polite" style={styles.title}>
                {title}
            </AppText>
            <IconButton
                icon="chevron-right"
                variant="plain"
                label={nextLabel}
                isDisabled={!onNext}
                onPress={onNext}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    stepper: { flexDirection: 'row', alignItems: 'center' },
    title: { flex: 1 },
});
