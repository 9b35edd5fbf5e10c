import {MOST_PER_PAGE} from '@stockslip/core/api/paging';
import {daysLate} from '@stockslip/core/bills/bill';
import {present} from '@stockslip/core/printouts/printout';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {useToast} from '../../components/feedback/useToast';
import {useAttempt} from '../../hooks/useAttempt';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';
import {useShareText} from '../../hooks/useShareText';
import {useToday} from '../../hooks/useToday';
import {request} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';
import {useBillText} from './useBillText';

/** More would not be read in a message. */
const MOST_LISTED = 20;

interface Customer {
  id: string;
  name: string;
}

/** Words a reminder of a customer's late bills, and opens the share sheet on it. */
export function useReminder() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const format = useFormat();
  const attempt = useAttempt();
  const share = useShareText();
  const toast = useToast();
  const today = useToday();
  const {company} = useSession();
  const {nameOf} = useBillText();

  async function remind({id, name}: Customer) {
    const {items, totals, next} = await dispatch(
      request('listOpenBills', {params: {id}, query: {limit: MOST_PER_PAGE}}),
    );
    const late = items.filter(bill => daysLate(bill, today) > 0);
    if (late.length === 0 && !next)
      return toast({message: t('bills.reminder.nothingLate'), tone: 'good'});
    const lines = late.slice(0, MOST_LISTED).map(bill =>
      t('bills.reminder.line', {
        bill: nameOf(bill),
        amount: format.money(bill.open),
        date: format.date(bill.payBy!),
      }),
    );
    const paragraphs = present(
      t('bills.reminder.greeting', {name}),
      t('bills.reminder.overdue', {amount: format.money(totals.overdue)}),
      lines.join('\n'),
      late.length > MOST_LISTED && t('bills.reminder.others'),
      totals.open !== totals.overdue &&
        t('bills.reminder.balance', {amount: format.money(totals.open)}),
      company.paymentDetails,
      t('bills.reminder.closing', {company: company.name}),
    );
    await share(paragraphs.join('\n\n'), t('bills.reminder.title'));
  }

  return (customer: Customer): Action => ({
    label: t('bills.remind'),
    icon: 'paper-plane-outline',
    onPress: () => attempt(() => remind(customer)),
  });
}
