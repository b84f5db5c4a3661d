import { DEFAULT_LANGUAGE, LANGUAGES } from '@noonbell/domain/languages.js';
import { createSlice } from '@reduxjs/toolkit';

/** Choices that belong to the phone and outlive a sign-out. */
export const preferencesSlice = createSlice({
    name: 'preferences',
    initialState: { language: null, hasSeenLocationExplanation: false },
    reducers: {
        languageSelected(state, { payload }) {
            state.language = payload;
        },
        locationExplained(state) {
            state.hasSeenLocationExplanation = true;
        },
    },
    selectors: {
        selectLanguage: (state, deviceLocale) =>
            state.language ??
            LANGUAGES.find(language => deviceLocale.startsWith(language)) ??
            DEFAULT_LANGUAGE,
        selectHasSeenLocationExplanation: state => state.hasSeenLocationExplanation,
    },
});

export const { languageSelected, locationExplained } = preferencesSlice.actions;
export const { selectLanguage, selectHasSeenLocationExplanation } = preferencesSlice.selectors;
