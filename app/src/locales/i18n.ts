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

type Words = {[key: string]: string | Words};

/** Spanish has a plural form for whole millions. Ours reads like any other plural. */
const withMillions = (words: Words): Words =>
  Object.fromEntries(
    Object.entries(words).flatMap(([key, value]): [string, string | Words][] =>
      typeof value === 'string'
        ? [
            [key.replace(/_other$/, '_many'), value],
            [key, value],
          ]
        : [[key, withMillions(value)]],
    ),
  );

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {
    en: {translation: en},
    zh: {translation: zh},
    es: {translation: withMillions(es)},
  },
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The words go into Text, never into HTML.
  interpolation: {escapeValue: false},
});
