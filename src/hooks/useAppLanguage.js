import { useLayoutEffect } from 'react';
import { useSelector } from 'react-redux';
import i18n from '../i18n/i18n.js';
import { useServices } from '../services/ServicesContext.js';
import { selectLanguage } from '../store/preferences.slice.js';

/** Keeps i18next on the selected language, or on the phone's until one is selected. */
export function useAppLanguage() {
    const { settings } = useServices();
    const language = useSelector(state => selectLanguage(state, settings.deviceLocale));
    useLayoutEffect(() => {
        i18n.changeLanguage(language);
    }, [language]);
}
