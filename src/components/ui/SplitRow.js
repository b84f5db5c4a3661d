import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';

/** Gives children equal widths, and wraps them when each would be narrower than minItemWidth. */
export default function SplitRow({ minItemWidth = 110, children }) {
    const { fontScale } = useWindowDimensions();
    return (
        <View style={styles.row}>
            {Children.toArray(children).map(child => (
                <View
                    key={child.key}
                    style={[styles.item, { flexBasis: minItemWidth * fontScale }]}
                >
                    {child}
                </View>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
    item: { flexGrow: 1, flexShrink: 1 },
});
