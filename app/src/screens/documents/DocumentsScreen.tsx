import {listSorts} from '@stockslip/core/lists/sorting';
import {useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {SearchField} from '../../components/inputs/SearchField';
import {ListTools} from '../../components/lists/ListTools';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useDebounced} from '../../hooks/useDebounced';
import {useWide} from '../../hooks/useLayout';
import {usePages} from '../../hooks/usePages';
import {usePermissions} from '../../hooks/usePermissions';
import {useWaitsWhileCovered} from '../../hooks/useWaitsWhileCovered';
import type {ScreenProps} from '../../navigation/types';
import {DocumentRow} from '../../parts/documents/DocumentRow';
import {NewDocumentSheet} from '../../parts/drafts/NewDocumentSheet';
import {idOf, sortable} from '../../parts/lists/listTable';
import {useDetail} from '../../parts/lists/useDetail';
import {useView} from '../../parts/lists/useView';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';
import {BillTotals} from './BillTotals';
import {DocumentsTable} from './DocumentsTable';
import {FilterChips} from './FilterChips';
import {searchOf} from './filters';

const NO_FILTERS = {
  q: '',
  type: undefined,
  from: undefined,
  to: undefined,
  partnerId: undefined,
  status: undefined,
  standing: undefined,
};

export function DocumentsScreen({navigation, route}: ScreenProps<'Documents'>) {
  const {t} = useTranslation();
  const {can, onlyReads} = usePermissions();
  const wide = useWide();
  const [view, change] = useView(route.params);
  const {open, opened} = useDetail(view, change, 'DocumentDetail');
  const [creating, setCreating] = useState(false);
  const {q: text = '', type, from, to, partnerId, status, sort, order} = view;
  const q = useDebounced(text).trim() || undefined;
  const {standing} = view;
  const filters = useMemo(
    () => ({q, type, from, to, partnerId, status, standing}),
    [q, type, from, to, partnerId, status, standing],
  );
  const skip = useWaitsWhileCovered(sort !== undefined);
  const pages = usePages(
    useListDocumentsInfiniteQuery(
      {query: {...searchOf(filters), sort, order}},
      {skip},
    ),
  );

  const create: Action | false = !onlyReads && {
    label: t('documents.create'),
    icon: 'add',
    onPress: () => setCreating(true),
  };
  const openExport: Action | false = can('readAllDocuments') && {
    label: t('settings.export'),
    icon: 'download-outline',
    onPress: () => navigation.navigate('Export', {from, to}),
  };

  const empty = Object.values(filters).some(Boolean) ? (
    <EmptyState
      icon="search-outline"
      title={t('documents.noMatch')}
      message={t('documents.noMatchHint')}
      actions={[
        {label: t('documents.clearFilters'), onPress: () => change(NO_FILTERS)},
      ]}
    />
  ) : (
    <EmptyState
      icon="documents-outline"
      title={t('documents.none')}
      message={t('documents.noneHint')}
      actions={create ? [create] : []}
    />
  );

  const toolbar = (
    <ListTools
      search={
        <SearchField
          placeholder={t('documents.search')}
          value={text}
          onChangeText={typed => change({q: typed})}
        />
      }
      filters={<FilterChips filters={filters} onChange={change} />}
      create={create}
      also={openExport}
    />
  );
  const list = {...pages, searched: true, keyOf: idOf, empty, toolbar};

  return (
    <Screen title={t('common.places.Documents')} scroll={false} span="full">
      {wide ? (
        <DocumentsTable
          {...list}
          {...opened}
          {...sortable(listSorts.documents, view, change)}
          filters={filters}
          onOpen={({id}) => open(id)}
        />
      ) : (
        <PagedList
          {...list}
          header={view.standing && <BillTotals filters={filters} />}
          renderItem={document => <DocumentRow document={document} />}
        />
      )}
      {creating && (
        <NewDocumentSheet visible onClose={() => setCreating(false)} />
      )}
    </Screen>
  );
}
