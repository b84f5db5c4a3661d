import { createSerialExecutor } from '../../utils/async.js';
import { statusChangesSlice } from './statusChanges.slice.js';

export const tasksFeature = {
    slices: [statusChangesSlice],
    createExtra: () => ({ enqueueStatusRequest: createSerialExecutor() }),
    registerEffects: () => {},
};
