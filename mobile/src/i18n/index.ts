// Hermes has no Intl.PluralRules, which i18next needs to resolve `_one` and `_other` keys.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '~/i18n/resources';

export const LOCALE = 'en-GB';

export const i18n = createInstance();

// Initialisation is synchronous because the resources are bundled.
i18n.use(initReactI18next).init({
  resources,
  lng: LOCALE,
  fallbackLng: 'en',
  ns: Object.keys(resources.en),
  defaultNS: 'common',
  // React Native renders strings as text, so HTML escaping would show up as entities.
  interpolation: { escapeValue: false },
});
