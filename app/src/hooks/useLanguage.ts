import type {Language} from '@stockslip/core/text/languages';
import {useTranslation} from 'react-i18next';

export const useLanguage = () => useTranslation().i18n.language as Language;
