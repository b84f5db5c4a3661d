import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../../theme/tokens.js';
import ChipGroup from './ChipGroup.js';

/** A ChipGroup above a list. It stays on one line and scrolls across the page's gutters. */
export default function FilterChips(groupProps) {
    return (
        <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            keyboardShouldPersistTaps="handled"
            style={styles.scroller}
            contentContainerStyle={styles.content}
        >
            <ChipGroup {...groupProps} />
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    scroller: { marginHorizontal: -spacing.lg },
    content: { paddingHorizontal: spacing.lg },
});
