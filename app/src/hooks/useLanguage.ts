import type {Language} from '@stockslip/core/text/languages';
import {createContext, useContext} from 'react';

export const LanguageContext = createContext<Language>('en');

export const useLanguage = () => useContext(LanguageContext);
