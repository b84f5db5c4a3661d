import { Pressable, StyleSheet } from 'react-native';
import { PRESSED_OPACITY } from '../../theme/tokens.js';

/** A Pressable with the button role that dims while pressed. */
export default function Touchable({ style, ...pressableProps }) {
    return (
        <Pressable
            role="button"
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...pressableProps}
        />
    );
}

const styles = StyleSheet.create({
    pressed: { opacity: PRESSED_OPACITY },
});
