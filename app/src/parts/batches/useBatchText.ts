import type {BatchName} from '@stockslip/core/batches/batch';
import {daysBetween, type Day} from '@stockslip/core/dates/calendar';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import type {Tone} from '../../theme/colors';
import {joinNotes} from '../records/joinNotes';

/** Further off than this, a number of days says less than the date does. */
const MOST_DAYS_TOLD = 366;

export function useBatchText() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {expiryDays} = useSession().company;

  const dateText = ({expiresOn}: Partial<BatchName>) =>
    expiresOn ? format.date(expiresOn) : t('batches.noDate');
  const lotText = ({lot}: Partial<BatchName>) =>
    lot ? t('batches.lotNamed', {lot}) : undefined;

  function timeLeft(day: Day) {
    const count = daysBetween(today, day);
    if (count < 0) return t('batches.expired');
    if (count === 0) return t('batches.lastDay');
    return count > MOST_DAYS_TOLD ? undefined : t('batches.daysLeft', {count});
  }

  return {
    dateText,
    lotText,
    timeLeft,
    /** "15 Mar 2027 · Lot A7", or "No date". */
    batchText: (batch: Partial<BatchName>) =>
      joinNotes(dateText(batch), lotText(batch)),
    /** Nothing for a batch that is beyond the days of which the owner wants warning. */
    urgencyOf({expiresOn}: Partial<BatchName>) {
      const days = expiresOn ? daysBetween(today, expiresOn) : Infinity;
      if (!expiresOn || days > expiryDays) return undefined;
      const tone: Tone = days < 0 ? 'bad' : 'caution';
      return {label: timeLeft(expiresOn) ?? t('batches.expiring'), tone};
    },
  };
}
