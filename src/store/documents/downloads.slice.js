import { createSlice } from '@reduxjs/toolkit';

/** Mirrors the files service: the names that it stores, and the progress of running downloads. */
export const downloadsSlice = createSlice({
    name: 'downloads',
    initialState: { storedFileNames: [], progressByFileName: {} },
    reducers: {
        storedFilesListed(state, { payload: fileNames }) {
            state.storedFileNames = fileNames;
        },
        downloadProgressed(state, { payload: { fileName, fraction } }) {
            state.progressByFileName[fileName] = fraction;
        },
    },
    selectors: {
        selectIsFileStored: (state, fileName) => state.storedFileNames.includes(fileName),
        selectDownloadProgress: (state, fileName) => state.progressByFileName[fileName] ?? 0,
    },
});

export const { storedFilesListed, downloadProgressed } = downloadsSlice.actions;
export const { selectIsFileStored, selectDownloadProgress } = downloadsSlice.selectors;
