import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchField} from '../../components/inputs/SearchField';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {useDebounced} from '../../hooks/useDebounced';
import {usePages} from '../../hooks/usePages';
import {usePermissions} from '../../hooks/usePermissions';
import {DocumentRow} from '../../parts/documents/DocumentRow';
import {NewDocumentSheet} from '../../parts/drafts/NewDocumentSheet';
import {useListDocumentsInfiniteQuery} from '../../services/documentsApi';
import {FilterChips, type DocumentFilters} from './FilterChips';

export function DocumentsScreen() {
  const {t} = useTranslation();
  const {onlyReads} = usePermissions();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState<DocumentFilters>({});
  const [creating, setCreating] = useState(false);
  const q = useDebounced(text).trim() || undefined;
  const pages = usePages(
    useListDocumentsInfiniteQuery({query: {...filters, q}}),
  );

  function startOver() {
    setText('');
    setFilters({});
  }

  const empty =
    q || Object.values(filters).some(Boolean) ? (
      <EmptyState
        icon="search-outline"
        title={t('documents.noMatch')}
        message={t('documents.noMatchHint')}
        actions={[{label: t('documents.clearFilters'), onPress: startOver}]}
      />
    ) : (
      <EmptyState
        icon="documents-outline"
        title={t('documents.none')}
        message={t('documents.noneHint')}
        actions={
          onlyReads
            ? []
            : [
                {
                  label: t('documents.create'),
                  icon: 'add',
                  onPress: () => setCreating(true),
                },
              ]
        }
      />
    );

  return (
    <Screen title={t('common.places.Documents')} scroll={false}>
      <PagedList
        {...pages}
        keyOf={document => document.id}
        renderItem={document => <DocumentRow document={document} />}
        empty={empty}
        toolbar={
          <>
            <SearchField
              placeholder={t('documents.search')}
              value={text}
              onChangeText={setText}
            />
            <FilterChips
              filters={filters}
              onChange={change => setFilters({...filters, ...change})}
            />
          </>
        }
      />
      {creating && (
        <NewDocumentSheet visible onClose={() => setCreating(false)} />
      )}
    </Screen>
  );
}
