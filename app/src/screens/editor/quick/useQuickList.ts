import type {Draft, GoodsLine} from '@stockslip/core/drafts/draft';
import {
  canStepDown,
  changeLine,
  removeLine,
  restoreLine,
  stepLine,
  withUnit,
} from '@stockslip/core/drafts/lines';
import {
  addPortions,
  setQty,
  type Portion,
} from '@stockslip/core/drafts/portions';
import {isZero} from '@stockslip/core/numbers/decimal';
import type {Pack, Product} from '@stockslip/core/records/schemas';
import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {useToast} from '../../../components/feedback/useToast';
import {pricingFor} from '../../../features/drafts/repricing';
import {useDraftReader} from '../../../features/drafts/useDraft';
import {useAttempt} from '../../../hooks/useAttempt';
import {useFormat} from '../../../hooks/useFormat';
import {useStableHandler} from '../../../hooks/useStableHandler';
import {useAppDispatch} from '../../../store/hooks';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useEditorTools} from '../editorContext';
import type {Adding} from '../goods/useAddProduct';
import {afterKey, type Key} from '../keypad/keys';
import {useRemoveLine} from '../useRemoveLine';
import {typedQty} from './typedQty';

/** The line that the keypad is for. */
interface Picked {
  /** Goes up each time that typing begins afresh. */
  turn: number;
  product: Product;
  /** As it was before the first key. */
  line: GoodsLine;
  /** The draft at that moment, from which the line comes back after a quantity of 0. */
  draft: Draft;
  /** Undefined until the first key, which replaces the quantity. */
  text?: string;
}

export type QuickList = ReturnType<typeof useQuickList>['quickList'];

/** What taps and keys do in quick entry. `quickList` keeps its identity. */
export function useQuickList(adding: Adding) {
  const {decimalSign} = useFormat();
  const toast = useToast();
  const attempt = useAttempt();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const remove = useRemoveLine();
  const {draftId, type, edit} = useEditorTools();
  const readDraft = useDraftReader(draftId);
  const [lastChosen, setLastChosen] = useState<string>();
  const latest = useRef<Picked>(undefined);
  const [listeners] = useState(() => new Set<() => void>());
  const queue = useRef<Promise<unknown>>(Promise.resolve());

  // Kept outside React, so that the keypad and the row are drawn with the draft, and nothing else is.
  function show(next?: Picked) {
    latest.current = next;
    for (const listener of listeners) listener();
  }
  const lineAt = (id?: string) =>
    readDraft()?.lines.find(line => line.id === id);
  const withLine = (draft: Draft, {draft: before, line}: Picked) =>
    draft.lines.some(({id}) => id === line.id)
      ? draft
      : restoreLine(draft, before, line.id);

  function pick(product: Product, lineId?: string) {
    // The keypad takes the place of the phone's keyboard.
    if (Keyboard.isVisible()) Keyboard.dismiss();
    const [draft, line] = [readDraft(), lineAt(lineId)];
    const turn = (latest.current?.turn ?? 0) + 1;
    show(draft && line && {product, line, draft, turn});
  }

  function write(text: string) {
    const now = latest.current;
    if (!now) return;
    const {id, qty: had} = now.line;
    const qty = typedQty(text, decimalSign) ?? had;
    edit(draft =>
      isZero(qty)
        ? removeLine(draft, id)
        : setQty(withLine(draft, now), id, qty),
    );
    show({...now, text});
  }

  async function add(portions: readonly Portion[]) {
    for (const {product, pack, qty} of portions) {
      // A second tap may come before the first has been drawn.
      const twin = readDraft()?.lines.find(
        line => line.productId === product.id && line.unit === pack.unit,
      );
      if (twin) {
        step(product, twin.id, 1);
        continue;
      }
      const {line, message, action} = await adding.put(
        product,
        pack,
        undefined,
        (draft, addition, pricing) =>
          addPortions(draft, [{...addition, qty}], pricing),
      );
      if (!line) return toast({message, action, tone: 'bad'});
      pick(product, line.id);
    }
  }

  function step(product: Product, lineId: string, by: 1 | -1) {
    const line = lineAt(lineId);
    if (line && by < 0 && !canStepDown(type, line)) remove(line);
    else edit(draft => stepLine(draft, lineId, by));
    pick(product, lineId);
  }

  async function chooseUnit(pack: Pack) {
    const now = latest.current;
    if (!now) return;
    const {product, line} = now;
    const pricing = await dispatch(
      pricingFor(now.draft, [product.id], catalogue),
    );
    edit(draft =>
      changeLine(withLine(draft, now), line.id, old =>
        withUnit(draft, old, {product, pack}, pricing),
      ),
    );
    pick(product, line.id);
    setLastChosen(pack.unit);
  }

  function press(key: Key) {
    const sofar = latest.current?.text?.replace(decimalSign, '.') ?? '';
    const text = afterKey(sofar, key).replace('.', decimalSign);
    if (typedQty(text, decimalSign)) write(text);
  }

  /** A line is added only once its price has been read, so what follows waits its turn. */
  const inTurn = useStableHandler((job: () => unknown) => {
    queue.current = queue.current.then(() => attempt(async () => job()));
  });
  const jobs = useStableHandler(() => ({add, pick, step, chooseUnit, press}));
  const typeIn = useStableHandler(write);
  const leave = useStableHandler(() => show(undefined));

  const [quickList] = useState(() => ({
    add: (portions: readonly Portion[]) => inTurn(() => jobs().add(portions)),
    pick: (product: Product, lineId?: string) =>
      inTurn(() => jobs().pick(product, lineId)),
    step: (product: Product, lineId: string, by: 1 | -1) =>
      inTurn(() => jobs().step(product, lineId, by)),
    chooseUnit: (pack: Pack) => inTurn(() => jobs().chooseUnit(pack)),
    press: (key: Key) => inTurn(() => jobs().press(key)),
    /** At once, since a field that is a key behind loses keys. */
    typeIn,
    leave,
    inTurn,
    picked: () => latest.current,
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  }));

  return {lastChosen, quickList};
}
