import {listSorts} from '@stockslip/core/lists/sorting';
import {
  assignableKinds,
  type TradeKind,
} from '@stockslip/core/records/partners';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {Button} from '../../components/buttons/Button';
import {ChipChoice} from '../../components/choices/ChipChoice';
import {SearchField} from '../../components/inputs/SearchField';
import {ListTools} from '../../components/lists/ListTools';
import {PagedList} from '../../components/lists/PagedList';
import {SwipeRow} from '../../components/lists/SwipeRow';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useWide} from '../../hooks/useLayout';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {idOf, sortable} from '../../parts/lists/listTable';
import {useDetail} from '../../parts/lists/useDetail';
import {useView} from '../../parts/lists/useView';
import {CopyAge} from '../../parts/records/CopyAge';
import {NoMatches} from '../../parts/records/NoMatches';
import {SyncProgress} from '../../parts/records/SyncProgress';
import type {PartnerFilter} from '../../sync/search';
import {useRecordCounts} from '../../sync/useRecords';
import {usePartnerSearch} from '../../sync/useSearch';
import {PartnerRow} from './PartnerRow';
import {PartnersTable} from './PartnersTable';
import {usePartnerActions} from './usePartnerActions';

type Shown = 'all' | TradeKind | 'inactive';

export function PartnersScreen({route, navigation}: ScreenProps<'Partners'>) {
  const {t} = useTranslation();
  const {roles, onlyReads} = usePermissions();
  const actionsFor = usePartnerActions();
  const wide = useWide();
  const [view, change] = useView(route.params);
  const {open, opened} = useDetail(view, change, 'PartnerDetail');
  const {q = '', show, sort, order} = view;
  const kind = show === 'inactive' ? undefined : show;
  const filter: PartnerFilter = {
    q,
    kind,
    active: show === 'inactive' ? false : 'orHolding',
  };
  const search = usePartnerSearch({...filter, sort, order});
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

  const adds = !onlyReads && !noPartners;
  const toolbar = (
    <>
      <ListTools
        search={
          <SearchField
            value={q}
            onChangeText={typed => change({q: typed})}
            placeholder={t('partners.search')}
          />
        }
        filters={
          !noPartners && (
            <ChipChoice<Shown>
              label={t('lists.show')}
              options={[
                {value: 'all', label: t('common.all')},
                {value: 'customer', label: t('partners.customers')},
                {value: 'supplier', label: t('partners.suppliers')},
                {value: 'inactive', label: t('lists.inactive')},
              ]}
              value={show ?? 'all'}
              onChange={to => change({show: to === 'all' ? undefined : to})}
            />
          )
        }
        create={adds && create}
      />
      <SyncProgress />
      <CopyAge />
    </>
  );
  const empty = noPartners ? (
    <EmptyState
      icon="people-outline"
      title={t('partners.none')}
      message={t('partners.noneHint')}
      actions={onlyReads ? [] : [create, importFile]}
    />
  ) : (
    <NoMatches q={q} />
  );
  const list = {...search, keyOf: idOf, toolbar, empty};

  return (
    <Screen
      title={t('common.places.Partners')}
      scroll={false}
      span="full"
      menu={adds ? [importFile] : undefined}
      footer={adds && !wide && <Button {...create} />}
    >
      {wide ? (
        <PartnersTable
          {...list}
          {...opened}
          {...sortable(listSorts.partners, view, change)}
          filter={filter}
          onOpen={({id}) => open(id)}
        />
      ) : (
        <PagedList
          {...list}
          renderItem={partner => (
            <SwipeRow label={partner.name} actions={actionsFor(partner)}>
              <PartnerRow partner={partner} onPress={() => open(partner.id)} />
            </SwipeRow>
          )}
        />
      )}
    </Screen>
  );
}
