import {daysBetween, type Day} from '@stockslip/core/dates/calendar';
import {dueGroupOf} from '@stockslip/core/orders/due';
import type {Order} from '@stockslip/core/orders/order';
import {orderWords} from '@stockslip/core/orders/words';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useToday} from '../../hooks/useToday';
import type {Tone} from '../../theme/colors';

const TONES = {
  late: 'bad',
  today: 'caution',
  ahead: 'accent',
  undated: 'accent',
  done: 'good',
  closed: 'muted',
} as const;

export const orderIcons = {
  customer: 'clipboard-outline',
  supplier: 'cart-outline',
} as const;

export function useOrderText() {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {statuses} = orderWords[useLanguage()];

  function dueText(day: Day) {
    const days = daysBetween(today, day);
    if (days < 0) return t('orders.due.late', {count: -days});
    if (days > 1) return t('orders.due.on', {date: format.monthDay(day)});
    return t(days === 0 ? 'orders.due.today' : 'orders.due.tomorrow');
  }

  /** When it is due, or what became of it. */
  function standingOf(order: Order): {label: string; tone: Tone} {
    const {status, dueDate} = order;
    if (status !== 'open')
      return {label: statuses[status], tone: TONES[status]};
    return {
      label: dueDate ? dueText(dueDate) : statuses.open,
      tone: TONES[dueGroupOf(order, today)],
    };
  }

  return {dueText, standingOf};
}
