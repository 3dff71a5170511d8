import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import en from './locales/en';

export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then uses its one/other rule, which
// is correct for English. A language with other plural forms needs a polyfill.
i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders strings as text, never as markup.
  interpolation: { escapeValue: false },
});
