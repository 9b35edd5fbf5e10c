import {useNavigation} from '@react-navigation/native';
import type {Partner} from '@stockslip/core/records/schemas';
import {periodOf} from '@stockslip/core/reports/periods';
import {useTranslation} from 'react-i18next';
import {Divider} from '../../components/basics/Divider';
import {Text} from '../../components/basics/Text';
import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {Section} from '../../components/cards/Section';
import {RetryNotice} from '../../components/states/RetryNotice';
import {Skeleton} from '../../components/states/Skeleton';
import {useFormat} from '../../hooks/useFormat';
import {useToday} from '../../hooks/useToday';
import {useGetReportQuery} from '../../services/reportsApi';

const REPORT = 'partner-expenses';

/** This year's expenses that name the partner, by category. */
export function PartnerExpenses({
  partner: {id: partnerId, kind},
}: {
  partner: Partner;
}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const period = periodOf('thisYear', useToday());
  const {data, error, refetch} = useGetReportQuery({
    params: {name: REPORT},
    query: {partnerId, ...period},
  });

  // Few shops ever spend on a customer.
  if (kind === 'customer' && !data?.rows.length) return null;

  function content() {
    if (!data) return <Skeleton className="h-5" />;
    if (data.rows.length === 0)
      return <Text tone="muted">{t('partners.noExpenses')}</Text>;
    return (
      <>
        {data.rows.map(row => (
          <DetailRow
            key={row.categoryId}
            label={row.categoryName ?? ''}
            value={format.amount(row.amount ?? '0')}
          />
        ))}
        <Divider className="my-1.5" />
        <DetailRow
          strong
          label={t('common.total')}
          value={format.money(data.totals.amount ?? '0')}
        />
      </>
    );
  }

  return (
    <Section
      title={t('partners.expenses')}
      action={{
        label: t('partners.fullReport'),
        onPress: () =>
          navigation.navigate('Report', {
            name: REPORT,
            ...period,
            filters: {partnerId},
          }),
      }}
    >
      {!data && error ? (
        <RetryNotice error={error} onRetry={refetch} />
      ) : (
        <Card label={t('partners.expenses')}>{content()}</Card>
      )}
    </Section>
  );
}
