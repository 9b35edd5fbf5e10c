import {daysLate, type OpenBill} from '@stockslip/core/bills/bill';
import type {Day} from '@stockslip/core/dates/calendar';
import {dec} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {useFormat} from '../../hooks/useFormat';
import {useToday} from '../../hooks/useToday';
import {useBillText} from './useBillText';

interface Props {
  bill: Omit<OpenBill, 'type' | 'payBy' | 'total'> & Partial<OpenBill>;
  /** The day on which it is late or not. Left out, it is today. */
  at?: Day;
  /** In place of what is open. */
  amount?: string;
}

/** An open bill, with its due date and what is left of it. */
export function BillLine({bill, at, amount: stated}: Props) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {nameOf, dayText} = useBillText(at);
  const amount = stated ?? bill.open;
  const late = daysLate(bill, at ?? today);
  const whole = dec(amount).lt(bill.open) ? bill.open : bill.total;

  return (
    <View className="flex-1 gap-0.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="strong" numberOfLines={2} className="shrink">
          {nameOf(bill)}
        </Text>
        <Text variant="strong" className="ml-auto">
          {format.amount(amount)}
        </Text>
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" className="shrink">
          {bill.payBy
            ? t('bills.dueOn', {date: dayText(bill.payBy)})
            : dayText(bill.date)}
          {late > 0 && (
            <Text variant="caption" weight="semibold" tone="bad">
              {' · ' + t('bills.daysLate', {count: late})}
            </Text>
          )}
        </Text>
        {whole && dec(whole).gt(amount) ? (
          <Text variant="caption" className="ml-auto">
            {t('bills.of', {amount: format.amount(whole)})}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
