import { useWindowDimensions } from 'react-native';
import { LargeTextContext } from '../../hooks/useHasLargeText.js';

// In points at a font scale of 1. Below it, words break between a row's icon and its status.
const MIN_INLINE_ROW_WIDTH = 270;

/** Provides useHasLargeText once, so that a list row needs no subscription of its own. */
export default function LargeTextProvider({ children }) {
    const { width, fontScale } = useWindowDimensions();
    return (
        <LargeTextContext value={width / fontScale < MIN_INLINE_ROW_WIDTH}>
            {children}
        </LargeTextContext>
    );
}
