import {
  JOURNAL_ACCOUNT_KINDS,
  journalAccountChange,
  type JournalAccount,
} from '@stockslip/core/journal/accounts';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Text} from '../../components/basics/Text';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {FormTextField} from '../../components/form/fields';
import {useAppForm} from '../../components/form/useAppForm';
import {ListRow} from '../../components/lists/ListRow';
import {Screen} from '../../components/screen/Screen';
import {Loaded} from '../../components/states/Loaded';
import {useLanguage} from '../../hooks/useLanguage';
import {usePermissions} from '../../hooks/usePermissions';
import {FormSheet} from '../../parts/records/FormSheet';
import {
  useListJournalAccountsQuery,
  useNameJournalAccountMutation,
} from '../../services/journalApi';

function NameSheet({
  account,
  onClose,
}: {
  account: JournalAccount;
  onClose: () => void;
}) {
  const {t} = useTranslation();
  const [nameAccount] = useNameJournalAccountMutation();
  const form = useAppForm({
    schema: journalAccountChange,
    defaultValues: {name: account.name ?? ''},
    async onSubmit(body) {
      await nameAccount({params: {key: account.key}, body}).unwrap();
      onClose();
    },
  });
  return (
    <FormSheet title={account.usualName} form={form} onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('journal.name')}
        hint={t('journal.nameHint', {name: account.usualName})}
        autoFocus
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}

export function JournalAccountsScreen() {
  const {t} = useTranslation();
  const mayName = usePermissions().can('manageCompany');
  const query = useListJournalAccountsQuery({query: {language: useLanguage()}});
  const [naming, setNaming] = useState<JournalAccount>();

  const row = (account: JournalAccount) => (
    <ListRow
      key={account.key}
      bare
      chevron={mayName}
      title={account.name ?? account.usualName}
      subtitle={account.name && account.usualName}
      onPress={mayName ? () => setNaming(account) : undefined}
    />
  );

  return (
    <Screen title={t('journal.accounts')} onRefresh={query.refetch}>
      <Text variant="caption" className="px-1">
        {t(mayName ? 'journal.accountsHint' : 'journal.ownerNames')}
      </Text>
      <Loaded query={query}>
        {({items}) => (
          // Where no row can be pressed, a keyboard needs this stop to scroll.
          <View tabIndex={mayName ? undefined : 0} className="gap-3">
            {JOURNAL_ACCOUNT_KINDS.map(kind => (
              <SettingsGroup key={kind} title={t(`journal.kinds.${kind}`)}>
                {items.filter(account => account.kind === kind).map(row)}
              </SettingsGroup>
            ))}
          </View>
        )}
      </Loaded>
      {naming && (
        <NameSheet account={naming} onClose={() => setNaming(undefined)} />
      )}
    </Screen>
  );
}
