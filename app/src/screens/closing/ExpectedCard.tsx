import type {Account} from '@stockslip/core/records/schemas';
import {cashWords} from '@stockslip/core/cash/words';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/cards/Card';
import {DetailRow} from '../../components/cards/DetailRow';
import {Section} from '../../components/cards/Section';
import {Notice} from '../../components/feedback/Notice';
import {ListRow} from '../../components/lists/ListRow';
import {Skeleton} from '../../components/states/Skeleton';
import {selectWaitingCount} from '../../features/drafts/selectors';
import {useErrorText} from '../../hooks/useErrorText';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {useAppNavigation} from '../../navigation/types';
import {ExpectedRows} from '../../parts/cash/CashCountRows';
import {joinNotes} from '../../parts/records/joinNotes';
import {useAppSelector} from '../../store/hooks';
import type {Books} from './useBooks';

export function ExpectedCard({
  account,
  books,
}: {
  account: Account;
  books: Books;
}) {
  const {t} = useTranslation();
  const format = useFormat();
  const errorText = useErrorText();
  const navigation = useAppNavigation();
  const unposted = useAppSelector(selectWaitingCount);
  const words = cashWords[useLanguage()];
  const {expected, onDevice, offline, error, refetch} = books;
  const previous = expected?.previous;

  function figures() {
    if (onDevice)
      return (
        <Card>
          <DetailRow
            strong
            label={words.expected}
            value={format.money(onDevice)}
          />
        </Card>
      );
    if (expected)
      return (
        <Card>
          <ExpectedRows books={expected} />
        </Card>
      );
    if (!offline && !error) return <Skeleton className="h-40" />;
    return (
      <>
        {account.balance ? (
          <Card>
            <DetailRow
              label={t('cash.lastKnown')}
              value={format.money(account.balance)}
            />
          </Card>
        ) : null}
        <Notice
          tone="caution"
          message={offline ? t('cash.offline') : errorText(error)}
          action={
            offline ? undefined : {label: t('common.retry'), onPress: refetch}
          }
        />
      </>
    );
  }

  return (
    <Section title={account.name}>
      {unposted > 0 && !onDevice && (
        <Notice
          tone="caution"
          message={t('cash.unposted', {count: unposted})}
          action={{
            label: t('common.places.Drafts'),
            onPress: () => navigation.navigate('Drafts'),
          }}
        />
      )}
      {figures()}
      {previous && (
        <ListRow
          chevron
          icon="time-outline"
          title={t('cash.lastCount')}
          subtitle={joinNotes(
            format.dateTime(previous.countedAt),
            previous.salespersonName,
          )}
          onPress={() => navigation.push('DocumentDetail', {id: previous.id})}
        />
      )}
    </Section>
  );
}
