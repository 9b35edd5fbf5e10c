import {useIsFocused} from '@react-navigation/native';
import {DOCUMENT_TYPES} from '@stockslip/core/documents/types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/action';
import {ActionSheet} from '../../components/ActionSheet';
import {Button} from '../../components/Button';
import {documentLooks} from '../../components/documentLooks';
import {EmptyState} from '../../components/EmptyState';
import {PagedList} from '../../components/PagedList';
import {Screen} from '../../components/Screen';
import {loadDrafts} from '../../features/drafts/draftActions';
import {
  selectDraftEntries,
  selectDraftsLoad,
} from '../../features/drafts/selectors';
import {useStartDocument} from '../../features/drafts/useStartDocument';
import {usePermissions} from '../../hooks/usePermissions';
import type {ScreenProps} from '../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {DraftRow} from './DraftRow';
import {PostAllSheet} from './PostAllSheet';
import {StorageTrouble} from './StorageTrouble';
import {usePostAll} from './usePostAll';

export function DraftsScreen({navigation}: ScreenProps<'Drafts'>) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const {canPost} = usePermissions();
  const {start} = useStartDocument();
  // Under the editor, this list would otherwise redraw with every edit.
  const covered = !useIsFocused();
  const entries = useAppSelector(
    selectDraftEntries,
    (shown, latest) => covered || shown === latest,
  );
  const load = useAppSelector(selectDraftsLoad);
  const {count, results, postAll, dismiss} = usePostAll(
    entries.map(entry => entry.draft),
  );
  const [choosingType, setChoosingType] = useState(false);

  const receive: Action = {
    label: t('drafts.receive'),
    icon: 'qr-code-outline',
    onPress: () => navigation.navigate('ReceiveDraft'),
  };
  const create: Action = {
    label: t('drafts.create'),
    icon: 'add',
    onPress: () => setChoosingType(true),
  };

  const footer =
    count > 0 ? (
      <Button
        label={t('drafts.postAll', {waiting: count})}
        icon="cloud-upload-outline"
        onPress={postAll}
      />
    ) : (
      <Button {...receive} variant="secondary" />
    );

  return (
    <Screen
      title={t('common.places.Drafts')}
      menu={[create, receive]}
      scroll={false}
      footer={entries.length > 0 && footer}
    >
      <StorageTrouble />
      <PagedList
        items={load === 'loading' && entries.length === 0 ? undefined : entries}
        keyOf={entry => entry.draft.id}
        onRefresh={() => dispatch(loadDrafts())}
        empty={
          load === 'loaded' && (
            <EmptyState
              icon="create-outline"
              title={t('drafts.empty.title')}
              message={t('drafts.empty.message')}
              actions={[create, receive]}
            />
          )
        }
        renderItem={entry => <DraftRow entry={entry} />}
      />
      {results && <PostAllSheet results={results} onClose={dismiss} />}
      <ActionSheet
        visible={choosingType}
        title={create.label}
        actions={DOCUMENT_TYPES.filter(canPost).map(type => ({
          label: t(`common.documentTypes.${type}`),
          icon: documentLooks[type].icon,
          onPress: () => start({type}),
        }))}
        onClose={() => setChoosingType(false)}
      />
    </Screen>
  );
}
