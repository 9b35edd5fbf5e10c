// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {es} from './es';
import {zh} from './zh';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
    strictKeyChecks: true;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: {translation: en},
    zh: {translation: zh},
    es: {translation: es},
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The words go into Text, never into HTML.
  interpolation: {escapeValue: false},
});
