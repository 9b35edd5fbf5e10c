import {useIsFocused} from '@react-navigation/native';
import {listSorts} from '@stockslip/core/lists/sorting';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {Button} from '../../components/buttons/Button';
import {Notice} from '../../components/feedback/Notice';
import {PagedList} from '../../components/lists/PagedList';
import {Screen} from '../../components/screen/Screen';
import {EmptyState} from '../../components/states/EmptyState';
import {loadDrafts} from '../../features/drafts/draftActions';
import type {DraftEntry} from '../../features/drafts/draftsReducer';
import {
  selectDraftEntries,
  selectDraftsLoad,
  selectHasWithheldDrafts,
} from '../../features/drafts/selectors';
import {useWide} from '../../hooks/useLayout';
import type {ScreenProps} from '../../navigation/types';
import {EvictionNotice} from '../../parts/browser/EvictionNotice';
import {NewDocumentSheet} from '../../parts/drafts/NewDocumentSheet';
import {sortable} from '../../parts/lists/listTable';
import {useView} from '../../parts/lists/useView';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {DraftRow} from './DraftRow';
import {DraftsTable} from './DraftsTable';
import {PostAllSheet} from './PostAllSheet';
import {StorageTrouble} from './StorageTrouble';
import {usePostAll} from './usePostAll';

export function DraftsScreen({route, navigation}: ScreenProps<'Drafts'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const wide = useWide();
  const [view, change] = useView(route.params);
  // Under the editor, this list would otherwise redraw with every edit.
  const covered = !useIsFocused();
  const entries = useAppSelector(
    selectDraftEntries,
    (shown, latest) => covered || shown === latest,
  );
  const load = useAppSelector(selectDraftsLoad);
  const withheld = useAppSelector(selectHasWithheldDrafts);
  const {count, busy, results, postAll, dismiss} = usePostAll();
  const [choosingType, setChoosingType] = useState(false);

  const receive: Action = {
    label: t('drafts.receive'),
    icon: 'qr-code-outline',
    onPress: () => navigation.navigate('ReceiveDraft'),
  };
  const create: Action = {
    label: t('documents.create'),
    icon: 'add',
    onPress: () => setChoosingType(true),
  };

  const footer =
    count > 0 ? (
      <Button
        label={t('drafts.postAll', {waiting: count})}
        icon="cloud-upload-outline"
        busy={busy}
        onPress={postAll}
      />
    ) : (
      <Button {...receive} variant="secondary" />
    );

  const notice = withheld && <Notice message={t('drafts.withheld')} />;
  const list = {
    items: load === 'loading' && entries.length === 0 ? undefined : entries,
    keyOf: ({draft}: DraftEntry) => draft.id,
    onRefresh: () => dispatch(loadDrafts()),
    empty: load === 'loaded' && (
      <EmptyState
        icon="create-outline"
        title={t('drafts.empty.title')}
        message={t('drafts.empty.message')}
        actions={[create, receive]}
      />
    ),
  };

  return (
    <Screen
      title={t('common.places.Drafts')}
      menu={[create, receive]}
      scroll={false}
      span="full"
      footer={entries.length + count > 0 && footer}
    >
      <StorageTrouble />
      <EvictionNotice className="px-4 pt-4" />
      {wide ? (
        <DraftsTable
          {...list}
          {...sortable(listSorts.drafts, view, change)}
          toolbar={notice}
          onOpen={({draft}) =>
            navigation.navigate('Editor', {draftId: draft.id})
          }
        />
      ) : (
        <PagedList
          {...list}
          header={notice}
          renderItem={entry => <DraftRow entry={entry} />}
        />
      )}
      {results && <PostAllSheet results={results} onClose={dismiss} />}
      <NewDocumentSheet
        visible={choosingType}
        onClose={() => setChoosingType(false)}
      />
    </Screen>
  );
}
