import {
  daysLate,
  standingOf,
  type OpenBill,
  type Standing,
} from '@stockslip/core/bills/bill';
import type {Day} from '@stockslip/core/dates/calendar';
import type {DocumentSummary} from '@stockslip/core/documents/document';
import {useTranslation} from 'react-i18next';
import {useToday} from '../../hooks/useToday';
import type {Tone} from '../../theme/colors';
import {joinNotes} from '../records/joinNotes';
import {useDayText} from '../reports/usePeriodText';

const TONES: Record<Standing, Tone> = {
  late: 'bad',
  due: 'accent',
  part_paid: 'caution',
  paid: 'good',
};

/** How bills read: today, or at the end of the day `at`. */
export function useBillText(at?: Day) {
  'use memo';
  const {t} = useTranslation();
  const dayText = useDayText();
  const today = useToday();
  const day = at ?? today;

  function standing(bill: Parameters<typeof standingOf>[0]) {
    const word = standingOf(bill, day);
    const label =
      word === 'late'
        ? t('bills.daysLate', {count: daysLate(bill, day)})
        : word !== 'due'
          ? t(`bills.standings.${word}`)
          : bill.payBy
            ? t('bills.dueOn', {date: dayText(bill.payBy)})
            : t('bills.unpaid');
    return {label, tone: TONES[word]};
  }

  return {
    dayText,
    standing,
    /** A walk-in's sale is always paid, which is not worth saying. */
    standingOfDocument: (document: DocumentSummary) =>
      document.open && document.partnerId && document.status === 'posted'
        ? standing({...document, open: document.open})
        : undefined,
    nameOf: ({number, reference}: Pick<OpenBill, 'number' | 'reference'>) =>
      joinNotes(number ?? t('bills.opening'), reference),
  };
}
