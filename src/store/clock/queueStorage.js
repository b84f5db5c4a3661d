import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { createDurableList } from '../durableList.js';
import { selectEmployeeId } from '../session/session.slice.js';
import { queueChanged, selectClockQueue } from './queue.slice.js';

const QUEUE_FORMAT_VERSION = 1;

export function createQueueStorage(storage) {
    return createDurableList({ storage, name: 'clockQueue', version: QUEUE_FORMAT_VERSION });
}

/** Changes the stored queue of ownerId. The store sees it only while that employee is signed in. */
const updateQueue =
    (ownerId, transform) =>
    async (dispatch, getState, { updateStoredQueue }) => {
        const entries = await updateStoredQueue(ownerId, transform);
        if (selectEmployeeId(getState()) === ownerId) {
            // Unchanged entries keep their identity, so that Home does not render again.
            const shownEntries = selectClockQueue(getState()).entries;
            dispatch(queueChanged(copyWithStructuralSharing(shownEntries, entries)));
        }
    };

export const loadQueue = ownerId => updateQueue(ownerId, entries => entries);

export const appendEntry = entry => updateQueue(entry.ownerId, entries => [...entries, entry]);

export const patchEntry = ({ id, ownerId }, changes) =>
    updateQueue(ownerId, entries =>
        entries.map(entry => (entry.id === id ? { ...entry, ...changes } : entry)),
    );

export const removeEntries = (ownerId, entryIds) =>
    updateQueue(ownerId, entries => entries.filter(entry => !entryIds.includes(entry.id)));
