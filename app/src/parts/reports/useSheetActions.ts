import type {SheetOptions} from '@stockslip/core/api/sheetQuery';
import {
  MIME_TYPES,
  SHEET_FORMATS,
  type SheetFormat,
} from '@stockslip/core/reports/sheet';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useToast} from '../../components/feedback/useToast';
import {useDevices} from '../../devices/useDevices';
import {useAttempt} from '../../hooks/useAttempt';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';

const ICONS = {xlsx: 'grid-outline', csv: 'document-text-outline'} as const;

/** A menu's ways to fetch a spreadsheet and hand it to the share sheet. */
export function useSheetActions(
  fetchSheet: (options: SheetOptions) => Promise<Uint8Array>,
  fileName: (options: SheetOptions) => string,
) {
  const {t} = useTranslation();
  const {sharing} = useDevices();
  const attempt = useAttempt();
  const language = useLanguage();
  const decimalSign = useFormat().decimalSign === ',' ? ',' : '.';
  const toast = useToast();

  async function share(format: SheetFormat) {
    toast({message: t('reports.export.preparing'), tone: 'accent'});
    const options: SheetOptions = {format, language, decimalSign};
    await sharing.shareFile({
      name: fileName(options),
      mimeType: MIME_TYPES[format],
      bytes: await fetchSheet(options),
    });
  }

  return SHEET_FORMATS.map((format): Action => ({
    label: t(`reports.export.${format}`),
    icon: ICONS[format],
    onPress: () => attempt(() => share(format)),
  }));
}
