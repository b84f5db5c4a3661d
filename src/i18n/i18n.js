import { DEFAULT_LANGUAGE } from '@noonbell/domain/languages.js';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as englishFeatures from './en/index.js';
import * as spanishFeatures from './es/index.js';

/** Keys are `<feature>.<key>`. The `errors` of all features are merged into `errors.<code>`. */
function buildResources(features) {
    const errors = Object.assign({}, ...Object.values(features).map(feature => feature.errors));
    return { translation: { ...features, errors } };
}

const i18n = createInstance().use(initReactI18next);

i18n.init({
    lng: DEFAULT_LANGUAGE,
    fallbackLng: DEFAULT_LANGUAGE,
    resources: { en: buildResources(englishFeatures), es: buildResources(spanishFeatures) },
    initAsync: false,
    // React Native renders strings as text, so there is no markup to escape.
    interpolation: { escapeValue: false },
});

export default i18n;
