import type {Day} from '@stockslip/core/dates/calendar';
import type {Side} from '@stockslip/core/documents/types';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Divider} from '../../components/basics/Divider';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {Tap} from '../../components/buttons/Tap';
import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {Section} from '../../components/cards/Section';
import {useFormat} from '../../hooks/useFormat';
import {useToday} from '../../hooks/useToday';
import {useAppNavigation} from '../../navigation/types';
import {BillLine} from '../../parts/bills/BillLine';
import {useReminder} from '../../parts/bills/useReminder';
import {useOpenBillPagesInfiniteQuery} from '../../services/billsApi';
import {usePartner} from '../../sync/useRecords';

interface Props {
  partnerId: string;
  side: Side;
  /** The statement's last day. */
  to: Day;
}

/** What a statement begins with: the bills that are unpaid on its last day, however old they are. */
export function UnpaidBills({partnerId, side, to}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useAppNavigation();
  const reminderOf = useReminder();
  const isToday = to >= useToday();
  const {data: partner} = usePartner(partnerId);
  const {currentData, hasNextPage, fetchNextPage, isFetchingNextPage} =
    useOpenBillPagesInfiniteQuery({params: {id: partnerId}, query: {side, to}});
  const totals = currentData?.pages[0]?.totals;
  if (!totals) return null;
  const late = !isZero(totals.overdue);

  return (
    <Section
      title={
        isToday
          ? t('bills.unpaidBills')
          : t('bills.unpaidOn', {date: format.date(to)})
      }
      action={
        late && isToday && side === 'receivable' && partner
          ? reminderOf(partner)
          : undefined
      }
    >
      <Card flush className="px-3.5 py-1.5">
        {totals.count === 0 ? (
          <Text tone="muted" className="py-2">
            {t('bills.noneUnpaid')}
          </Text>
        ) : (
          <View className="py-1">
            <DetailRow
              strong
              label={t(`bills.totals.${side}.open`, {count: totals.count})}
              value={format.money(totals.open)}
            />
            {late && (
              <DetailRow
                label={t('reports.figures.overdue')}
                value={format.money(totals.overdue)}
              />
            )}
            <Divider className="mt-1.5" />
          </View>
        )}
        {currentData.pages
          .flatMap(page => page.items)
          .map(bill => {
            const id = bill.documentId;
            const line = <BillLine bill={bill} at={to} />;
            return id ? (
              <Tap
                key={id}
                className="flex-row py-2"
                onPress={() => navigation.push('DocumentDetail', {id})}
              >
                {line}
              </Tap>
            ) : (
              <View key="opening" className="flex-row py-2">
                {line}
              </View>
            );
          })}
        {hasNextPage && (
          <Button
            label={t('bills.more')}
            variant="secondary"
            busy={isFetchingNextPage}
            onPress={() => fetchNextPage()}
            className="my-2"
          />
        )}
      </Card>
    </Section>
  );
}
