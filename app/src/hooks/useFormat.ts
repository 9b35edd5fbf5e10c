import {weakMapMemoize} from '@reduxjs/toolkit';
import type {Language} from '@stockslip/core/text/languages';
import {useContext} from 'react';
import {useDevices} from '../devices/useDevices';
import {createFormat} from '../locales/format';
import {localeFor} from '../locales/phoneLocale';
import {useLanguage} from './useLanguage';
import {SessionContext} from './useSession';

// Intl's formatters are slow to build, and every row of a list asks for them.
const formatFor = weakMapMemoize(createFormat);

/** Figures and dates in the user's language, or in `other`, and in the company's currency and time zone. */
export function useFormat(other?: Language) {
  const own = useLanguage();
  const language = other ?? own;
  const {clock} = useDevices();
  const company = useContext(SessionContext)?.company;
  return formatFor(
    language,
    localeFor(language),
    clock,
    company?.currency,
    company?.timeZone,
  );
}
