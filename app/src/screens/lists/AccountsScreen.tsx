import {dec, isZero, ZERO} from '@stockslip/core/numbers/decimal';
import {soundsLikeCash} from '@stockslip/core/payments/cash';
import {newAccount, type Account} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import type {z} from 'zod';
import {Switch} from '../../components/choices/Switch';
import {FormDecimalField, FormTextField} from '../../components/form/fields';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {moneyAsTyped, zeroIfBlank} from '../../parts/records/figures';
import {FormSheet} from '../../parts/records/FormSheet';
import {OpeningFigures} from '../../parts/records/OpeningFigures';
import {useCatalogueSaver} from '../../parts/records/useCatalogueSaver';
import {
  useCreateAccountMutation,
  useUpdateAccountMutation,
} from '../../services/listsApi';
import {useAccounts} from '../../sync/useLists';
import {ShortListScreen} from './ShortListScreen';
import {usePlaceDeactivation} from './usePlaceDeactivation';
import {useSheetForm, type EditSheetProps} from './useSheetForm';

const schema = newAccount.extend({
  openingBalance: zeroIfBlank(newAccount.shape.openingBalance),
});

type Fields = z.output<typeof newAccount>;

function AccountSheet(props: EditSheetProps<Fields, Account>) {
  const {record, onClose} = props;
  const {t} = useTranslation();
  const format = useFormat();
  const {can} = usePermissions();
  const form = useSheetForm(props, schema, {
    name: record?.name ?? '',
    cash: record?.cash,
    openingBalance: moneyAsTyped(record?.openingBalance),
  });

  return (
    <FormSheet
      title={record?.name ?? t('lists.accounts.new')}
      form={form}
      onClose={onClose}
    >
      {can('manageCompany') && (
        <FormTextField
          control={form.control}
          name="name"
          label={t('common.name')}
        />
      )}
      {can('manageCompany') && (
        <Switch
          label={t('checkout.holdsCash')}
          note={t('checkout.holdsCashHint')}
          value={form.watch('cash') ?? soundsLikeCash(form.watch('name'))}
          onChange={cash => form.setValue('cash', cash, {shouldDirty: true})}
        />
      )}
      <OpeningFigures hint={t('lists.accounts.openingHint')}>
        <FormDecimalField
          control={form.control}
          name="openingBalance"
          money
          signed
          label={t('lists.accounts.opening')}
          placeholder={format.amount('0')}
        />
      </OpeningFigures>
    </FormSheet>
  );
}

export function AccountsScreen({navigation}: ScreenProps<'Accounts'>) {
  const {t} = useTranslation();
  const format = useFormat();
  const {can} = usePermissions();
  const saver = useCatalogueSaver<'accounts', Fields>(
    'accounts',
    useCreateAccountMutation(),
    useUpdateAccountMutation(),
  );
  const accounts = useAccounts();
  const deactivation = usePlaceDeactivation(
    accounts,
    'defaultAccountId',
    ({balance = '0'}) =>
      !isZero(balance) &&
      t('records.deactivate.account', {amount: format.money(balance)}),
  );

  return (
    <ShortListScreen
      list="accounts"
      icon="wallet-outline"
      records={accounts}
      mayManage={can('manageCompany')}
      saver={saver}
      deactivation={deactivation}
      EditSheet={AccountSheet}
      rowOf={({balance}) => ({
        value: balance && format.money(balance),
        subtitle: dec(balance ?? ZERO).lt(ZERO)
          ? t('lists.accounts.overdrawn')
          : null,
        subtitleTone: 'bad',
      })}
      moreActions={({id}) => [
        {
          label: t('lists.accounts.statement'),
          icon: 'document-text-outline',
          onPress: () =>
            navigation.navigate('Report', {
              name: 'account-statement',
              filters: {accountId: id},
            }),
        },
      ]}
    />
  );
}
