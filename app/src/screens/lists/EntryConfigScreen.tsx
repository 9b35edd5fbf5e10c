import {
  EDITOR_TYPES,
  documentTypes,
  hasField,
  type DocumentType,
} from '@stockslip/core/documents/types';
import {defaultAmong} from '@stockslip/core/records/entryConfig';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {SettingsGroup} from '../../components/cards/SettingsGroup';
import {SettingsRow} from '../../components/cards/SettingsRow';
import {Screen} from '../../components/screen/Screen';
import {Loaded} from '../../components/states/Loaded';
import {useEntryConfig} from '../../features/entryConfig/useEntryConfig';
import {documentLooks} from '../../parts/documents/documentLooks';
import {joinNotes} from '../../parts/records/joinNotes';
import {useLists} from '../../sync/useLists';
import {useFirstPull, usePull} from '../../sync/useSync';
import {EntryConfigSheet} from './EntryConfigSheet';

const GROUPS = {
  goods: EDITOR_TYPES.filter(type => documentTypes[type].stock),
  money: EDITOR_TYPES.filter(type => !documentTypes[type].stock),
};

function TypeRow({type, onPress}: {type: DocumentType; onPress: () => void}) {
  const {t} = useTranslation();
  const {warehouses, accounts} = useLists();
  const config = useEntryConfig(type);
  const count = config.requiredFields.length;

  return (
    <SettingsRow
      icon={documentLooks[type].icon}
      label={t(`common.documentTypes.${type}`)}
      value={joinNotes(
        config.allowNegative && t('lists.entry.negativeAllowed'),
        count > 0 && t('lists.entry.requiredCount', {count}),
        hasField(type, 'warehouseId') &&
          defaultAmong(warehouses, config.defaultWarehouseId)?.name,
        hasField(type, 'accountId') &&
          defaultAmong(accounts, config.defaultAccountId)?.name,
        documentTypes[type].line === 'priced' &&
          t(`lists.entry.prices.${config.priceSource}`),
      )}
      onPress={onPress}
    />
  );
}

export function EntryConfigScreen() {
  const {t} = useTranslation();
  const pull = usePull();
  const {done, error} = useFirstPull();
  const [editing, setEditing] = useState<DocumentType>();

  return (
    <Screen title={t('lists.entry.title')} onRefresh={pull}>
      <Text variant="caption">{t('lists.entry.about')}</Text>
      <Loaded query={{data: done ? GROUPS : undefined, error, refetch: pull}}>
        {groups =>
          (['goods', 'money'] as const).map(group => (
            <SettingsGroup key={group} title={t(`home.${group}`)}>
              {groups[group].map(type => (
                <TypeRow
                  key={type}
                  type={type}
                  onPress={() => setEditing(type)}
                />
              ))}
            </SettingsGroup>
          ))
        }
      </Loaded>
      {editing && (
        <EntryConfigSheet
          type={editing}
          onClose={() => setEditing(undefined)}
        />
      )}
    </Screen>
  );
}
