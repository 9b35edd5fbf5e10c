import type {SheetOptions} from '@stockslip/core/api/sheetQuery';
import {MIME_TYPES, type SheetFormat} from '@stockslip/core/reports/sheet';
import {useDevices} from '../../devices/useDevices';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';

/** Gives the function that fetches a spreadsheet as this user writes it, and hands it to the share sheet. */
export function useShareSpreadsheet() {
  const {sharing} = useDevices();
  const language = useLanguage();
  const decimalSign = useFormat().decimalSign === ',' ? ',' : '.';

  return async (
    format: SheetFormat,
    fetchSheet: (options: SheetOptions) => Promise<Uint8Array>,
    fileName: (options: SheetOptions) => string,
  ) => {
    const options: SheetOptions = {format, language, decimalSign};
    await sharing.shareFile({
      name: fileName(options),
      mimeType: MIME_TYPES[format],
      bytes: await fetchSheet(options),
    });
  };
}
