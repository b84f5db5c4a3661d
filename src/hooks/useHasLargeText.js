import { createContext, useContext } from 'react';

export const LargeTextContext = createContext(false);

/** True when the phone's text is so large for its width that the parts of a row must be stacked. */
export function useHasLargeText() {
    return useContext(LargeTextContext);
}
