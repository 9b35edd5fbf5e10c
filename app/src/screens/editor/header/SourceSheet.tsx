import type {DocumentSummary} from '@stockslip/core/documents/document';
import {documentTypes} from '@stockslip/core/documents/types';
import {namedOf} from '@stockslip/core/drafts/draft';
import {linkReturn, unlinkReturn} from '@stockslip/core/drafts/returns';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/feedback/useToast';
import {SearchField} from '../../../components/inputs/SearchField';
import {ListRow} from '../../../components/lists/ListRow';
import {PagedList} from '../../../components/lists/PagedList';
import {Sheet} from '../../../components/overlays/Sheet';
import {EmptyState} from '../../../components/states/EmptyState';
import {draftFromSeed} from '../../../features/drafts/seeds';
import {useAttempt} from '../../../hooks/useAttempt';
import {useDebounced} from '../../../hooks/useDebounced';
import {useFormat} from '../../../hooks/useFormat';
import {usePages} from '../../../hooks/usePages';
import {useSession} from '../../../hooks/useSession';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useListDocumentsInfiniteQuery} from '../../../services/documentsApi';
import {useAppDispatch} from '../../../store/hooks';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useEditor} from '../editorContext';

/** Links a return to the sale or purchase that it undoes. */
export function SourceSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const {staff} = useSession();
  const {draft, edit} = useEditor();
  const [search, setSearch] = useState('');

  const documents = usePages(
    useListDocumentsInfiniteQuery({
      query: {
        type: documentTypes[draft.type].returns,
        status: 'posted',
        partnerId: draft.partner?.id,
        q: useDebounced(search.trim()) || undefined,
      },
    }),
  );

  async function link(returnOf: DocumentSummary) {
    const whole = await dispatch(draftFromSeed({returnOf}, catalogue));
    if (whole.lines.length === 0)
      return toast({message: t('editor.nothingToReturn'), tone: 'caution'});
    edit(current => linkReturn(current, whole));
    onClose();
  }

  function unlink() {
    edit(current => unlinkReturn(current, namedOf(staff)));
    onClose();
  }

  return (
    <Sheet
      visible
      title={t('editor.fields.source')}
      scroll={false}
      onClose={onClose}
    >
      <PagedList
        {...documents}
        searched
        keyOf={document => document.id}
        toolbar={
          <SearchField
            value={search}
            onChangeText={setSearch}
            placeholder={t('editor.source.search')}
          />
        }
        header={
          draft.source && (
            <ListRow
              title={t('editor.source.unlink')}
              icon="unlink-outline"
              onPress={unlink}
            />
          )
        }
        empty={
          <EmptyState
            icon="documents-outline"
            title={t('editor.source.noneTitle')}
            message={t('editor.source.noneMessage')}
          />
        }
        renderItem={document => (
          <ListRow
            title={document.number}
            subtitle={joinNotes(
              format.date(document.date),
              document.partnerName,
            )}
            value={format.amount(document.total)}
            onPress={() => attempt(() => link(document))}
          />
        )}
      />
    </Sheet>
  );
}
