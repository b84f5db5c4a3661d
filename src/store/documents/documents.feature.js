import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';
import { sessionEnded } from '../actions.js';
import { api } from '../api.js';
import { replyCached, selectCachedReply } from '../cache.slice.js';
import { documentsApi } from './documents.api.js';
import { downloadsSlice } from './downloads.slice.js';
import {
    isDocumentFileName,
    refreshStoredFiles,
    removeWithdrawnFiles,
} from './downloads.thunks.js';

const { listDocuments } = documentsApi.endpoints;
const LIST_CACHE_KEY = defaultSerializeQueryArgs({ endpointName: listDocuments.name });

function invalidatesDocuments(action) {
    return api.util.invalidateTags.match(action) && action.payload.includes('Documents');
}

/** Removes withdrawn documents from the phone at each sync, whichever screen is open. */
function registerEffects({ dispatch, getState, startListening, pendingDownloads }) {
    startListening({
        predicate: invalidatesDocuments,
        effect: async () => {
            const storedFileNames = await dispatch(refreshStoredFiles());
            const hasStoredList = selectCachedReply(getState(), LIST_CACHE_KEY) !== undefined;
            if (hasStoredList || storedFileNames.some(isDocumentFileName)) {
                const request = dispatch(listDocuments.initiate(undefined, { forceRefetch: true }));
                await request;
                request.unsubscribe();
            }
        },
    });
    startListening({
        matcher: listDocuments.matchFulfilled,
        effect: async ({ payload: documents }) => {
            dispatch(replyCached({ key: LIST_CACHE_KEY, data: documents }));
            await dispatch(removeWithdrawnFiles(documents));
        },
    });
    startListening({ actionCreator: sessionEnded, effect: () => pendingDownloads.clear() });
}

export const documentsFeature = {
    slices: [downloadsSlice],
    createExtra: () => ({ pendingDownloads: new Map() }),
    registerEffects,
};
