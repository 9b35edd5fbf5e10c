import type {SheetOptions} from '@stockslip/core/api/sheetQuery';
import {SHEET_FORMATS, type SheetFormat} from '@stockslip/core/reports/sheet';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useToast} from '../../components/feedback/useToast';
import {useAttempt} from '../../hooks/useAttempt';
import {useShareSpreadsheet} from './useShareSpreadsheet';

const ICONS = {xlsx: 'grid-outline', csv: 'document-text-outline'} as const;

/** A menu's ways to fetch a spreadsheet and hand it to the share sheet. */
export function useSheetActions(
  fetchSheet: (options: SheetOptions) => Promise<Uint8Array>,
  fileName: (options: SheetOptions) => string,
) {
  const {t} = useTranslation();
  const shareSpreadsheet = useShareSpreadsheet();
  const attempt = useAttempt();
  const toast = useToast();

  async function share(format: SheetFormat) {
    toast({message: t('reports.export.preparing'), tone: 'accent'});
    await shareSpreadsheet(format, fetchSheet, fileName);
  }

  return SHEET_FORMATS.map((format): Action => ({
    label: t(`reports.export.${format}`),
    icon: ICONS[format],
    onPress: () => attempt(() => share(format)),
  }));
}
