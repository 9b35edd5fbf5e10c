import type {PdfOptions} from '@stockslip/core/api/printouts';
import {
  fileNameOf,
  nameOf,
  PDF_TYPE,
  type Titled,
} from '@stockslip/core/printouts/printout';
import {canEditPartner} from '@stockslip/core/records/partners';
import {onlyReads} from '@stockslip/core/roles/roles';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useToast} from '../../components/feedback/useToast';
import {useDevices} from '../../devices/useDevices';
import {useAttempt} from '../../hooks/useAttempt';
import {useLanguage} from '../../hooks/useLanguage';
import {usePermissions} from '../../hooks/usePermissions';
import {localeFor} from '../../locales/phoneLocale';
import {useAppNavigation} from '../../navigation/types';
import {useAppDispatch} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import {usePartner} from '../../sync/useRecords';

type Call<Reply> = (options: PdfOptions) => AppThunk<Promise<Reply>>;

function usePdfOptions() {
  const language = useLanguage();
  return {language, locale: localeFor(language)};
}

/** Gives a function that has the server make a PDF, and hands it to the share sheet under that name. */
export function useSharePdf() {
  const {t} = useTranslation();
  const {sharing} = useDevices();
  const dispatch = useAppDispatch();
  const options = usePdfOptions();
  const toast = useToast();
  return async (name: string, fetchPdf: Call<Uint8Array>) => {
    toast({message: t('invoices.preparing'), tone: 'accent'});
    const bytes = await dispatch(fetchPdf(options));
    await sharing.shareFile({name, mimeType: PDF_TYPE, bytes});
  };
}

/** Makes the actions that hand a PDF to the share sheet, or have the server mail it to this partner. */
export function usePdfActions(partnerId?: string | null) {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const {roles} = usePermissions();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const dispatch = useAppDispatch();
  const sharePdf = useSharePdf();
  const toast = useToast();
  const partner = usePartner(partnerId).data;
  const options = usePdfOptions();

  const share = (pdf: Titled, fetchPdf: Call<Uint8Array>): Action => ({
    label: t('invoices.pdfOf', {title: pdf.title}),
    icon: 'document-text-outline',
    onPress: () => attempt(() => sharePdf(fileNameOf(pdf), fetchPdf)),
  });

  function mail(pdf: Titled, send: Call<{sentTo: string}>): Action | undefined {
    if (!partner || onlyReads(roles)) return undefined;
    const {id, email: address} = partner;
    if (!address) {
      if (!canEditPartner(roles, partner.kind)) return undefined;
      return {
        label: t('invoices.addEmail'),
        icon: 'mail-outline',
        onPress: () => navigate('PartnerForm', {id}),
      };
    }
    return {
      label: t('invoices.mailTo', {address}),
      icon: 'mail-outline',
      onPress: () =>
        attempt(async () => {
          const confirmed = await confirm({
            title: t('invoices.mailQuestion'),
            message: t('invoices.mailMessage', {what: nameOf(pdf), address}),
            confirmLabel: t('invoices.send'),
          });
          if (!confirmed) return;
          toast({message: t('invoices.sending'), tone: 'accent'});
          const {sentTo} = await dispatch(send(options));
          toast({message: t('invoices.sent', {address: sentTo}), tone: 'good'});
        }),
    };
  }

  return {share, mail};
}
