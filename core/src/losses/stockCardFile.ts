import {NOT_IN_NAMES, type SheetFormat} from '../reports/sheet';
import type {Language} from '../text/languages';
import {lossWords} from './words';

export const stockCardFileName = (
  {code}: {code: string},
  {language, format}: {language: Language; format: SheetFormat},
) =>
  `${lossWords[language].stockCard} ${code.replace(NOT_IN_NAMES, ' ')}.${format}`;
