import {
  documentTypes,
  type DocumentType,
} from '@stockslip/core/documents/types';
import {isBlank, lineCount, type Draft} from '@stockslip/core/drafts/draft';
import {asOrderDraft, mayBecomeOrder} from '@stockslip/core/orders/drafts';
import {present} from '@stockslip/core/printouts/printout';
import {jobOf} from '@stockslip/core/picking/drafts';
import {useTranslation} from 'react-i18next';
import {shallowEqual} from 'react-redux';
import type {Action} from '../../components/buttons/action';
import {useToast} from '../../components/feedback/useToast';
import {editDraft, saveDraft} from '../../features/drafts/draftActions';
import {selectDraft} from '../../features/drafts/selectors';
import {useDraftReader} from '../../features/drafts/useDraft';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useAppNavigation} from '../../navigation/types';
import {useDraftKind} from '../../parts/drafts/useDraftKind';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import type {Sending} from './useSending';

const INSPECT_LABELS = {
  inspect: 'editor.inspect',
  pick: 'picking.pick',
  load: 'picking.pick',
  receive: 'picking.scanIn',
} as const;

export type DraftCommands = ReturnType<typeof useDraftCommands>;

/** What can be done with a draft as a whole. */
export function useDraftCommands(
  draftId: string,
  type: DocumentType,
  sending: Sending,
) {
  'use memo';
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const toast = useToast();
  const readDraft = useDraftReader(draftId);
  const kindOf = useDraftKind();
  const {mayPostDraft} = usePermissions();
  const {usesOrders} = useSession().company;
  const {delivers, ordering, orderable} = useAppSelector(state => {
    const draft = selectDraft(state, draftId);
    return {
      delivers: draft?.delivers,
      ordering: Boolean(draft?.ordering),
      orderable: usesOrders && draft && mayBecomeOrder(draft),
    };
  }, shallowEqual);
  const inspection = useAppSelector(
    state => selectDraft(state, draftId)?.inspection?.state,
  );

  const job = useAppSelector(state => {
    const draft = selectDraft(state, draftId);
    return draft && (draft.delivers || draft.picking)
      ? jobOf(draft)
      : 'inspect';
  });

  // After the hooks, or the compiler cannot keep what depends on it.
  const mayPost = mayPostDraft({type, delivers});

  const askForLines = () =>
    toast({message: t('editor.needsLines'), tone: 'caution'});

  const givenLines = (command: (draft: Draft) => unknown) => () => {
    const draft = readDraft();
    return draft && lineCount(draft) > 0 ? command(draft) : askForLines();
  };

  const opening = (screen: 'PrintPreview' | 'Inspection' | 'HandOver') =>
    givenLines(() => {
      // A copied document is not stored until it is edited, so it is saved here.
      void dispatch(saveDraft(draftId));
      navigation.navigate(screen, {draftId});
    });

  async function saveAndLeave() {
    const draft = readDraft();
    if (!draft || isBlank(draft)) return askForLines();
    if (!(await dispatch(saveDraft(draftId)))) return;
    toast({message: t('editor.saved'), tone: 'good'});
    if (navigation.isFocused()) navigation.goBack();
  }

  const save: Action = {label: t('editor.saveDraft'), onPress: saveAndLeave};
  const post: Action = {
    label: t(ordering ? 'orders.save' : 'editor.post'),
    onPress: givenLines(sending.post),
  };
  const print: Action = {
    label: t('common.print'),
    icon: 'print-outline',
    onPress: opening('PrintPreview'),
  };
  const inspect: Action = {
    label: t(INSPECT_LABELS[job]),
    icon: 'checkmark-done-outline',
    onPress: opening('Inspection'),
  };
  const handOver: Action = {
    label: t(mayPost ? 'editor.handOver' : 'editor.handBack'),
    icon: 'qr-code-outline',
    onPress: opening('HandOver'),
  };
  const makeOrder: Action = {
    label: t('orders.makeOrder'),
    icon: 'clipboard-outline',
    onPress: () => dispatch(editDraft(draftId, asOrderDraft)),
  };
  const remove: Action = {
    label: t('drafts.delete.action'),
    icon: 'trash-outline',
    destructive: true,
    onPress: () => {
      const draft = readDraft();
      if (draft) void sending.remove(draft);
    },
  };

  const {inspectable} = documentTypes[type];
  const inspected = inspection === 'complete' || inspection === 'partial';
  // A user who may not post the draft got it from another phone, to inspect it and hand it back.
  const nextForHelper = inspectable && !inspected ? inspect : handOver;

  return {
    title: kindOf({type, ordering}),
    save,
    print,
    post,
    handOver,
    remove,
    main: mayPost ? post : nextForHelper,
    menu: present(
      (inspectable || job !== 'inspect') && !ordering && inspect,
      // Every device has the order itself, and so needs no code.
      !ordering && !delivers && handOver,
      mayPost && orderable && makeOrder,
      remove,
    ),
  };
}
