import {documentTypes} from '@stockslip/core/documents/types';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {withDefaults} from '@stockslip/core/drafts/header';
import {objectionsTo} from '@stockslip/core/drafts/objections';
import {useCallback, useEffect, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from '../../components/Screen';
import {editDraft, type DraftEdit} from '../../features/drafts/draftActions';
import type {DraftEntry} from '../../features/drafts/draftsReducer';
import {useAppDispatch} from '../../store/hooks';
import {useEntryConfig, useLists} from '../../sync/useLists';
import {TotalBar} from './checkout/TotalBar';
import {EditorButtons} from './EditorButtons';
import {EditorContext} from './editorContext';
import {GoodsEditor} from './goods/GoodsEditor';
import {MoneyEditor} from './money/MoneyEditor';
import {UnsavedNotice} from './UnsavedNotice';
import {useDraftCommands} from './useDraftCommands';
import {usePricing} from './usePricing';
import type {Sending} from './useSending';

interface Props {
  entry: Pick<DraftEntry, 'draft' | 'refused'>;
  sending: Sending;
}

export function Editor({entry: {draft, refused}, sending}: Props) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const lists = useLists();
  const config = useEntryConfig(draft.type);
  const commands = useDraftCommands(draft, sending);

  const edit = useCallback(
    (change: DraftEdit) => dispatch(editDraft(draft.id, change)),
    [dispatch, draft.id],
  );
  const pricing = usePricing(draft, config.priceSource, edit);

  // A draft can be started before the first warehouses and accounts have reached the phone.
  useEffect(
    () => edit(current => withDefaults(current, config, lists)),
    [edit, config, lists],
  );

  const state = useMemo(
    () => ({
      draft,
      figures: draftFigures(draft),
      objections: objectionsTo(draft, refused),
      config,
      pricing,
      busy: sending.busy,
      edit,
    }),
    [draft, refused, config, pricing, sending.busy, edit],
  );

  return (
    <EditorContext value={state}>
      <Screen
        title={t(`common.documentTypes.${draft.type}`)}
        menu={commands.menu}
        scroll={false}
        footer={
          <>
            <TotalBar />
            <EditorButtons commands={commands} busy={sending.busy} />
          </>
        }
      >
        <UnsavedNotice draftId={draft.id} />
        {documentTypes[draft.type].stock ? (
          <GoodsEditor refused={refused} />
        ) : (
          <MoneyEditor />
        )}
      </Screen>
    </EditorContext>
  );
}
