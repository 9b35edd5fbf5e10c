import type {ReportName} from '@stockslip/core/reports/definitions';
import type {ReportSelection} from '@stockslip/core/reports/page';
import type {Period} from '@stockslip/core/reports/periods';
import {reportFileName} from '@stockslip/core/reports/reportSheet';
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
import {useSession} from '../../hooks/useSession';
import {request} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';

const ICONS = {xlsx: 'grid-outline', csv: 'document-text-outline'} as const;

/** The menu's ways to hand the whole report to the share sheet. */
export function useExportActions(
  name: ReportName,
  selection: ReportSelection & Period,
) {
  const {t} = useTranslation();
  const {sharing} = useDevices();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const decimalSign = useFormat().decimalSign === ',' ? ',' : '.';
  const {company} = useSession();
  const toast = useToast();

  async function share(format: SheetFormat) {
    toast({message: t('reports.export.preparing'), tone: 'accent'});
    const bytes = await dispatch(
      request('exportReport', {
        params: {name},
        query: {...selection, format, language, decimalSign},
      }),
    );
    await sharing.shareFile({
      name: reportFileName({...selection, name, company}, language, format),
      mimeType: MIME_TYPES[format],
      bytes,
    });
  }

  return SHEET_FORMATS.map((format): Action => ({
    label: t(`reports.export.${format}`),
    icon: ICONS[format],
    onPress: () => attempt(() => share(format)),
  }));
}
