import {LANGUAGES, type Language} from '@stockslip/core/text/languages';
import {getLocales} from 'react-native-localize';

const preferred = getLocales().flatMap(({languageCode, languageTag}) =>
  LANGUAGES.filter(language => language === languageCode).map(language => ({
    language,
    languageTag,
  })),
);

export const phoneLanguage = preferred[0]?.language ?? 'en';

/** Adds the phone's region, since Mexico writes 1,250.50 where Spain writes 1.250,50. */
export const localeFor = (language: Language) =>
  preferred.find(locale => locale.language === language)?.languageTag ??
  language;
