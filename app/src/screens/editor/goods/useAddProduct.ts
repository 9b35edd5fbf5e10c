import type {ScannedBatch} from '@stockslip/core/batches/gs1';
import {isAsFilled} from '@stockslip/core/drafts/count';
import type {Draft} from '@stockslip/core/drafts/draft';
import {lacksDate} from '@stockslip/core/drafts/lineBatches';
import {
  addLine,
  addProduct,
  isCount,
  isFull,
  lineOf,
} from '@stockslip/core/drafts/lines';
import {isPriced} from '@stockslip/core/drafts/prices';
import {startingUnit} from '@stockslip/core/drafts/startingUnit';
import {addWeighed} from '@stockslip/core/drafts/weighed';
import {takesInactive} from '@stockslip/core/records/inactive';
import {basePack} from '@stockslip/core/records/packs';
import type {Pack, Product} from '@stockslip/core/records/schemas';
import type {Weighed} from '@stockslip/core/scales/labels';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/feedback/useToast';
import {localBookQuantities} from '../../../features/drafts/countBooks';
import {newLineId} from '../../../features/drafts/newLineId';
import {pricingFor} from '../../../features/drafts/repricing';
import {useDraftReader} from '../../../features/drafts/useDraft';
import {usePermissions} from '../../../hooks/usePermissions';
import type {ScanReply} from '../../../parts/scanning/scanReply';
import {useScaleLabels} from '../../../parts/scanning/useScaleLabels';
import {useStockText} from '../../../parts/stock/useStockText';
import {useAppDispatch} from '../../../store/hooks';
import {useCatalogue} from '../../../sync/useCatalogue';
import {useFirstPull} from '../../../sync/useSync';
import {useScannedBatch} from '../batches/useScannedBatch';
import {useEditorTools} from '../editorContext';
import {useFullText} from '../useFullText';
import {afterAdding, type LastAdded} from './lineOrder';
import {useRefuseInactive} from './useRefuseInactive';

interface NewProduct {
  barcode?: string;
  name?: string;
  /** The scanned code that matched no product. If it is a scale's label, it holds a weight too. */
  scanned?: string;
}

export interface Added extends ScanReply {
  /** The line that took it, and what had been entered on that before. */
  line?: {id: string; had?: string};
}

export type Adding = ReturnType<typeof useAddProduct>;

export function useAddProduct() {
  const {t} = useTranslation();
  const full = useFullText();
  const {withUnit} = useStockText();
  const toast = useToast();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const {readLabel, barcodeToKeep} = useScaleLabels();
  const refuseInactive = useRefuseInactive();
  const firstPull = useFirstPull();
  const {can} = usePermissions();
  const {draftId, type, busy, edit} = useEditorTools();
  const readDraft = useDraftReader(draftId);
  const [last, setLast] = useState<LastAdded>();
  const [creating, create] = useState<NewProduct>();
  /** The id of a line that was just added, and needs its date. */
  const [dating, askDate] = useState<string>();
  const scannedBatch = useScannedBatch();

  async function bookQty({id}: Product) {
    return (
      await dispatch(localBookQuantities(readDraft(), [id], catalogue))
    ).get(id);
  }

  async function put(
    product: Product,
    pack?: Pack | null,
    weighed?: Weighed,
    place = addProduct,
    batch?: ScannedBatch,
  ): Promise<Added> {
    if (product.service && !isPriced(type))
      return {
        outcome: 'refused',
        message: t('editor.isService', {name: product.name}),
      };
    if (!product.active && !takesInactive(type))
      return refuseInactive(product, active =>
        put(active, pack, weighed, place, batch),
      );
    const addition = {
      lineId: newLineId(),
      product,
      pack: pack ?? basePack(product),
      batch,
      onHand: isCount(type) ? await bookQty(product) : undefined,
    };
    const partner = readDraft()?.partner ?? null;
    const pricing = await dispatch(
      pricingFor({type, partner}, [product.id], catalogue),
    );
    const before = readDraft();
    edit(current =>
      weighed
        ? addWeighed(current, addition, weighed, pricing)
        : place(current, addition, pricing),
    );
    const after = readDraft();

    const line = after?.lines.find((each, at) => each !== before?.lines[at]);
    if (after && line) {
      setLast(earlier => afterAdding(earlier, line.id, after.lines));
      if (lacksDate(after, line)) askDate(line.id);
      const message = `${line.name} · ${withUnit(line.qty, line.unit)}`;
      const old = before?.lines.find(({id}) => id === line.id);
      const had = old && !isAsFilled(after, old) ? old.qty : undefined;
      return {outcome: 'accepted', message, line: {id: line.id, had}};
    }
    return {outcome: 'refused', message: whyNotAdded(product, after)};
  }

  function whyNotAdded({name}: Product, draft?: Draft) {
    if (draft && isFull(draft)) return full;
    return draft?.source && !busy
      ? t('editor.source.noneLeft', {number: draft.source.number, name})
      : t('editor.sending');
  }

  function packOf(product: Product, sought?: string) {
    const sourceTally = readDraft()?.sourceTally ?? null;
    return startingUnit({type, sourceTally}, product, sought);
  }

  async function add(product: Product, sought?: string) {
    const label = creating?.scanned;
    const added: Added =
      (label && (await readLabel(label, put))) ||
      (await put(product, packOf(product, sought)));
    const {outcome, message, action} = added;
    if (outcome === 'refused') toast({message, action, tone: 'bad'});
    return added;
  }

  /** Gives a product a line of its own, which may get another unit or price than an earlier one. */
  async function addApart(product: Product, sought?: string): Promise<Added> {
    const draft = readDraft();
    const line = draft && lineOf(draft, product.id, product.unit);
    return line && isAsFilled(draft, line)
      ? {outcome: 'accepted', message: '', line: {id: line.id}}
      : put(product, packOf(product, sought), undefined, addLine);
  }

  async function scan(code: string): Promise<Added> {
    const found = await catalogue.findByCode(code);
    if (found) {
      const {product, pack} = found;
      const {batch, refusal} = await scannedBatch(code, product, readDraft());
      return refusal
        ? {outcome: 'refused', message: refusal}
        : put(product, pack, undefined, addProduct, batch);
    }
    const reply = await readLabel(code, put);
    if (reply) return reply;
    if (!firstPull.done)
      return {outcome: 'refused', message: t('editor.codeNotHereYet', {code})};

    const offer = {
      label: t('editor.createProduct'),
      onPress: () => create({barcode: barcodeToKeep(code), scanned: code}),
    };
    return {
      outcome: 'refused',
      message: t('editor.unknownCode', {code}),
      action: can('editProducts') ? offer : undefined,
    };
  }

  return {put, add, addApart, scan, last, creating, create, dating, askDate};
}
