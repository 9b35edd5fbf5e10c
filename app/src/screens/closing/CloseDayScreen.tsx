import type {PostedDocument} from '@stockslip/core/documents/document';
import {isZero} from '@stockslip/core/numbers/decimal';
import {defaultAmong} from '@stockslip/core/records/entryConfig';
import {mayPost} from '@stockslip/core/roles/ownPlaces';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {ListSkeleton} from '../../components/states/ListSkeleton';
import {selectWaitingClosings} from '../../features/closings/sending';
import {useEntryConfig} from '../../features/entryConfig/useEntryConfig';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useToday} from '../../hooks/useToday';
import type {ScreenProps} from '../../navigation/types';
import {useAppSelector} from '../../store/hooks';
import {useAccounts} from '../../sync/useLists';
import {AccountChips} from './AccountChips';
import {Closed} from './Closed';
import {ClosingForm} from './ClosingForm';
import {WaitingCard} from './WaitingCard';

export function CloseDayScreen({route, navigation}: ScreenProps<'CloseDay'>) {
  const {t} = useTranslation();
  const {staff} = useSession();
  const {canPost} = usePermissions();
  const {accountId, replacesId} = route.params ?? {};
  const today = useToday();
  const waiting = useAppSelector(selectWaitingClosings);
  const {defaultAccountId} = useEntryConfig('sale');
  const [closed, setClosed] = useState<PostedDocument>();
  // While a form is sending, its closing is already among those that wait.
  const [sendingId, setSendingId] = useState<string>();

  const accounts = useAccounts().filter(
    ({id, active, balance = '0'}) =>
      (active || !isZero(balance) || id === accountId) &&
      mayPost(staff, {type: 'cash_count', accountId: id}),
  );
  const account =
    accounts.find(({id}) => id === (accountId ?? staff.ownAccountId)) ??
    defaultAmong(accounts, defaultAccountId) ??
    accounts[0];

  if (closed) return <Closed count={closed} />;

  const shown = waiting.flatMap(closing =>
    closing.van || closing.input.id === sendingId ? [] : closing,
  );
  const cards = shown.map(closing => (
    <WaitingCard
      key={closing.input.id}
      closing={closing}
      onClosed={setClosed}
    />
  ));
  if (!account) {
    return (
      <Screen title={t('cash.title')}>
        {cards}
        {canPost('cash_count') ? (
          <ListSkeleton />
        ) : (
          <EmptyState
            icon="wallet-outline"
            title={t('cash.noAccount')}
            message={t('cash.askForAccount')}
          />
        )}
      </Screen>
    );
  }

  const chips = (mayLeave = async () => true) =>
    !replacesId && (
      <AccountChips
        accounts={accounts}
        value={account.id}
        onChange={async id => {
          if (await mayLeave()) navigation.setParams({accountId: id});
        }}
      />
    );
  // A second closing would bank the same money twice.
  const isClosing = shown.some(
    ({input, day}) => input.accountId === account.id && day === today,
  );
  return isClosing ? (
    <Screen title={t('cash.title')}>
      {chips()}
      {cards}
    </Screen>
  ) : (
    <ClosingForm
      key={account.id}
      account={account}
      replacesId={replacesId}
      header={mayLeave => (
        <>
          {chips(mayLeave)}
          {cards}
        </>
      )}
      onSending={setSendingId}
      onClosed={setClosed}
    />
  );
}
