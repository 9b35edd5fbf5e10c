import {weakMapMemoize} from '@reduxjs/toolkit';
import {
  expiryAsTyped,
  readExpiry,
  writtenOrderIn,
} from '@stockslip/core/batches/typedExpiry';
import type {Day} from '@stockslip/core/dates/calendar';
import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useToday} from '../../hooks/useToday';
import {localeFor} from '../../locales/phoneLocale';

const orderIn = weakMapMemoize(writtenOrderIn);

/** Reads expiry dates as this user types them. */
export function useExpiryEntry() {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const today = useToday();
  const order = orderIn(localeFor(useLanguage()));

  return {
    order,
    today,
    placeholder: t(`batches.entry.forms.${order}`),
    help: t(`batches.entry.help.${order}`),
    read: (text: string) => readExpiry(text, order, today),
    asTyped: (day?: Day) => (day ? expiryAsTyped(day, order) : ''),
    /** Asks whether goods that have expired already are really to be taken in. */
    confirmPast: (name: string, day?: Day) =>
      confirm({
        title: t('batches.entry.past.title'),
        message: day
          ? t('batches.entry.past.message', {name, date: format.date(day)})
          : t('batches.entry.past.messageAll', {name}),
        confirmLabel: t('batches.entry.past.keep'),
        cancelLabel: t('batches.entry.past.change'),
      }),
  };
}
