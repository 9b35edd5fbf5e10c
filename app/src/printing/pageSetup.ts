import type {Company} from '@stockslip/core/company/company';
import {hasChinese} from '@stockslip/core/slips/charsets';
import type {PageSetup} from '@stockslip/core/slips/layout';
import type {Language} from '@stockslip/core/text/languages';
import type {
  Letterhead,
  PrintSettings,
} from '../features/printSettings/printSettingsReducer';

export function pageSetupOf(
  {
    width,
    header,
    footer,
    charset: chosen,
    byDialog,
  }: Pick<PrintSettings, 'width' | 'charset'> &
    Letterhead & {byDialog: boolean},
  {name, currency}: Company,
  language: Language,
): PageSetup {
  // Nearly every printer has these two under the same commands.
  const usual = language === 'zh' ? 'gbk' : 'cp850';
  // A browser's print dialog can draw any character.
  const charset = byDialog ? 'utf8' : (chosen ?? usual);
  return {
    width,
    header,
    footer,
    charset,
    currency,
    company: name,
    // English labels serve better than question marks.
    language: language === 'zh' && !hasChinese(charset) ? 'en' : language,
  };
}
