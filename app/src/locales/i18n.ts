// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import type {Language} from '@stockslip/core/text/languages';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';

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
  resources: {en: {translation: en}},
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  // The words go into Text, never into HTML.
  interpolation: {escapeValue: false},
});

// Apart from the app, so that a browser fetches no language that it does not show.
const translations = {
  zh: async () => (await import('./zh')).zh,
  es: async () => withMillions((await import('./es')).es),
};

export async function loadWords(language: Language) {
  if (language === 'en') return;
  const words = await translations[language]();
  i18n.addResourceBundle(language, 'translation', words);
}
