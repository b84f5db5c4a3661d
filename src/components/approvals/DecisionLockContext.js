import { createContext } from 'react';

/** True while the DecisionControls of a list must ignore taps, because its cards have just moved. */
export const DecisionLockContext = createContext(false);
