import {
  assignableKinds,
  type TradeKind,
} from '@stockslip/core/records/partners';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {ActionButton} from '../../components/buttons/ActionButton';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {SearchField} from '../../components/inputs/SearchField';
import {PagedList} from '../../components/lists/PagedList';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {CopyAge} from '../../parts/records/CopyAge';
import {NoMatches} from '../../parts/records/NoMatches';
import {SyncProgress} from '../../parts/records/SyncProgress';
import {useRecordCounts} from '../../sync/useRecords';
import {usePartnerSearch} from '../../sync/useSearch';
import {PartnerRow} from './PartnerRow';
import {usePartnerActions} from './usePartnerActions';

type Shown = 'all' | TradeKind | 'inactive';

export function PartnersScreen({navigation}: ScreenProps<'Partners'>) {
  const {t} = useTranslation();
  const {roles, onlyReads} = usePermissions();
  const actionsFor = usePartnerActions();
  const [q, setQ] = useState('');
  const [shown, setShown] = useState<Shown>('all');
  const kind = shown === 'all' || shown === 'inactive' ? undefined : shown;
  const search = usePartnerSearch({
    q,
    kind,
    active: shown === 'inactive' ? false : 'orHolding',
  });
  const noPartners = !useRecordCounts().data?.partners;

  const newKind =
    kind && assignableKinds(roles).includes(kind) ? kind : undefined;
  const create: Action = {
    label: t(`partners.create.${newKind ?? 'both'}`),
    icon: 'add',
    onPress: () => navigation.navigate('PartnerForm', {kind: newKind}),
  };
  const importFile: Action = {
    label: t('lists.import'),
    icon: 'cloud-upload-outline',
    onPress: () => navigation.navigate('Import', {kind: 'partners'}),
  };

  return (
    <Screen
      title={t('common.places.Partners')}
      scroll={false}
      menu={onlyReads || noPartners ? undefined : [importFile]}
      floating={!onlyReads && !noPartners && <ActionButton {...create} />}
    >
      <PagedList
        {...search}
        toolbar={
          <>
            <SearchField
              value={q}
              onChangeText={setQ}
              placeholder={t('partners.search')}
            />
            {!noPartners && (
              <ChipChoice<Shown>
                label={t('lists.show')}
                options={[
                  {value: 'all', label: t('common.all')},
                  {value: 'customer', label: t('partners.customers')},
                  {value: 'supplier', label: t('partners.suppliers')},
                  {value: 'inactive', label: t('lists.inactive')},
                ]}
                value={shown}
                onChange={setShown}
              />
            )}
            <SyncProgress />
            <CopyAge />
          </>
        }
        keyOf={partner => partner.id}
        renderItem={partner => (
          <SwipeRow label={partner.name} actions={actionsFor(partner)}>
            <PartnerRow
              partner={partner}
              onPress={() =>
                navigation.navigate('PartnerDetail', {id: partner.id})
              }
            />
          </SwipeRow>
        )}
        empty={
          noPartners ? (
            <EmptyState
              icon="people-outline"
              title={t('partners.none')}
              message={t('partners.noneHint')}
              actions={onlyReads ? [] : [create, importFile]}
            />
          ) : (
            <NoMatches q={q} />
          )
        }
      />
    </Screen>
  );
}
