import {documentTypes} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';
import {draftFigures} from '@stockslip/core/drafts/figures';
import {withDefaults} from '@stockslip/core/drafts/header';
import {
  inlineErrorsOf,
  type Refused,
} from '@stockslip/core/drafts/inlineErrors';
import {takesEarlierPlace} from '@stockslip/core/drafts/stockOutlook';
import {ownDefaults} from '@stockslip/core/roles/ownPlaces';
import {memo, useCallback, useEffect, useMemo, useState} from 'react';
import {Screen} from '../../components/screen/Screen';
import {editDraft, type DraftEdit} from '../../features/drafts/draftActions';
import {useEntryConfig} from '../../features/entryConfig/useEntryConfig';
import {useWide} from '../../hooks/useLayout';
import {useSession} from '../../hooks/useSession';
import {UnsavedNotice} from '../../parts/drafts/UnsavedNotice';
import {useAppDispatch} from '../../store/hooks';
import {useLists} from '../../sync/useLists';
import {PostAsPaid} from './checkout/PostAsPaid';
import {TotalBar} from './checkout/TotalBar';
import {useCashRounding} from './checkout/useCashRounding';
import {EditorButtons} from './EditorButtons';
import {ContentsContext, ToolsContext, useEditorTools} from './editorContext';
import {GoodsEditor} from './goods/GoodsEditor';
import {WideEditor} from './grid/WideEditor';
import {MoneyEditor} from './money/MoneyEditor';
import {WithOrderLeft} from './orders/OrderNotes';
import {QuickEntryArea} from './quick/QuickEntryArea';
import {useBoughtPrices} from './useBoughtPrices';
import {useDraftCommands} from './useDraftCommands';
import {useEarlierBooks} from './useEarlierBooks';
import {useFreshTally} from './useFreshTally';
import {usePriceLimit} from './usePriceLimit';
import {useRepricing, useUsualRates} from './usePricing';
import type {Sending} from './useSending';

interface Props {
  draft: Draft;
  refused?: Refused;
  sending: Sending;
}

export function Editor({draft, refused, sending}: Props) {
  const {id: draftId, type, delivers} = draft;
  const ordering = Boolean(draft.ordering);
  const orderId = (delivers ?? draft.ordering?.edits)?.id;
  const inEarlierPlace = takesEarlierPlace(draft);
  const {busy} = sending;
  const dispatch = useAppDispatch();
  const wide = useWide();
  const lists = useLists();
  const {staff} = useSession();
  const config = useEntryConfig(type);

  const edit = useCallback(
    (change: DraftEdit) => dispatch(editDraft(draftId, change)),
    [dispatch, draftId],
  );
  useRepricing(draft);
  useUsualRates(draft);
  useFreshTally(draft, busy, edit);
  useBoughtPrices(draft, edit);
  useEarlierBooks(draft);
  useCashRounding(draft, busy);

  // A draft can be started before the first warehouses and accounts have reached the phone.
  useEffect(
    () =>
      edit(current =>
        withDefaults(current, {...config, ...ownDefaults(staff, lists)}, lists),
      ),
    [edit, config, staff, lists],
  );

  const tools = useMemo(
    () => ({
      draftId,
      type,
      orderId,
      ordering,
      inEarlierPlace,
      config,
      busy,
      edit,
    }),
    [draftId, type, orderId, ordering, inEarlierPlace, config, busy, edit],
  );
  const withPriceLimit = usePriceLimit(draft);
  const contents = useMemo(
    () => ({
      draft,
      figures: draftFigures(draft),
      refused,
      inlineErrors: withPriceLimit(inlineErrorsOf(draft, refused)),
    }),
    [draft, refused, withPriceLimit],
  );

  const layout = wide ? (
    <WideEditor sending={sending} />
  ) : (
    <Layout sending={sending} />
  );
  return (
    <ToolsContext value={tools}>
      <ContentsContext value={contents}>
        {delivers ? (
          <WithOrderLeft id={delivers.id}>{layout}</WithOrderLeft>
        ) : (
          layout
        )}
      </ContentsContext>
    </ToolsContext>
  );
}

const Layout = memo(function Layout({sending}: {sending: Sending}) {
  'use memo';
  const {draftId, type} = useEditorTools();
  const commands = useDraftCommands(draftId, type, sending);
  // With the keyboard up, search results need the room that the total takes.
  const [searching, setSearching] = useState(false);
  // Quick entry covers the total, and has its own.
  const [browsing, setBrowsing] = useState(false);

  return (
    <Screen
      title={commands.title}
      menu={commands.menu}
      scroll={false}
      footerHidden={searching}
      footer={
        <>
          {!browsing && <TotalBar />}
          {!browsing && <PostAsPaid onPost={commands.post.onPress} />}
          <EditorButtons commands={commands} busy={sending.busy} />
        </>
      }
    >
      <UnsavedNotice draftId={draftId} />
      {documentTypes[type].stock ? (
        <QuickEntryArea post={commands.main} onBrowsing={setBrowsing}>
          <GoodsEditor onSearching={setSearching} />
        </QuickEntryArea>
      ) : (
        <MoneyEditor />
      )}
    </Screen>
  );
});
