import {batchInCode} from '@stockslip/core/batches/gs1';
import {baseQty} from '@stockslip/core/documents/amounts';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {inspectedUnits, orderedUnits} from '@stockslip/core/drafts/inspection';
import {batchMeant, lacksDate} from '@stockslip/core/drafts/lineBatches';
import {
  countScan,
  countTap,
  countTyped,
  itemOnOrder,
  type Count,
  type ScannedItem,
} from '@stockslip/core/inspection/counting';
import {dec, isZero, type Decimal} from '@stockslip/core/numbers/decimal';
import {pick, type InspectionJob} from '@stockslip/core/picking/drafts';
import type {ArrivedBatch} from '@stockslip/core/picking/receiving';
import type {Product} from '@stockslip/core/records/schemas';
import {usualUnit} from '@stockslip/core/records/usualUnits';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/feedback/useToast';
import {useDraftReader} from '../../features/drafts/useDraft';
import {useFormat} from '../../hooks/useFormat';
import {useToday} from '../../hooks/useToday';
import {heldBatches} from '../../parts/batches/heldBatches';
import type {ScanReply} from '../../parts/scanning/scanReply';
import {useScaleLabels} from '../../parts/scanning/useScaleLabels';
import {useCatalogue} from '../../sync/useCatalogue';
import {onSameLines, useCountStep} from './useCountStep';
import {useReceiving} from './useReceiving';
import {useUnitsText} from './useUnitsText';

/** The three ways to count: by scan, by tap and by typing. `askDate` is told of a line that now needs one. */
export function useCounting(
  draftId: string,
  job: InspectionJob,
  askDate: (lineId: string) => void,
) {
  'use memo';
  const {t} = useTranslation();
  const catalogue = useCatalogue();
  const {readLabel} = useScaleLabels();
  const toast = useToast();
  const format = useFormat();
  const today = useToday();
  const unitsText = useUnitsText();
  const readDraft = useDraftReader(draftId);
  const apply = useCountStep(draftId);
  const receiving = useReceiving(draftId);

  const [scanned, setScanned] = useState<{lineId: string}>();

  function wordsFor(count: Count) {
    if (count.result === 'not_on_order') return t('inspection.notOnOrder');
    const {line} = count;
    const {name} = line;
    if (count.result === 'counted') {
      return t('inspection.counted', {
        name,
        inspected: unitsText(line, inspectedUnits(count.inspection, line)),
        ordered: unitsText(line, orderedUnits(line)),
      });
    }
    return isZero(count.toGo)
      ? t('inspection.alreadyComplete', {name})
      : t('inspection.tooMany', {name, qty: unitsText(line, count.toGo)});
  }

  function seeToDate(line: GoodsLine) {
    const draft = readDraft();
    if (draft && lacksDate(draft, line)) askDate(line.id);
  }

  function replyTo(count: Count): ScanReply {
    if ('line' in count) setScanned({lineId: count.line.id});
    if (count.result === 'counted') seeToDate(count.line);
    return {
      outcome: count.result === 'counted' ? 'accepted' : 'refused',
      message: wordsFor(count),
    };
  }

  /** A refusal with a way round it. A question would be answered by the Enter of the next scan. */
  const unless = (
    message: string,
    label: string,
    insist: () => Count | Promise<Count>,
  ): ScanReply => ({
    outcome: 'refused',
    message,
    action: {
      label,
      async onPress() {
        const reply = replyTo(await insist());
        toast({...reply, tone: reply.outcome === 'accepted' ? 'good' : 'bad'});
      },
    },
  });

  function receiveItem(item: ScannedItem, batch?: ArrivedBatch) {
    const count = receiving.count(item, batch);
    const reply = replyTo(count);
    return count.result === 'too_many'
      ? unless(reply.message, t('picking.more.take'), () =>
          receiving.countBeyond(item, batch),
        )
      : reply;
  }

  /** The batch that a dated product's code tells of. */
  function batchOf({productId}: ScannedItem, code: string) {
    const isDated = readDraft()?.lines.some(
      line => line.productId === productId && line.dated,
    );
    return isDated ? batchInCode(code, today) : undefined;
  }

  async function countItem(item: ScannedItem, code: string) {
    const batch = batchOf(item, code);
    if (job === 'receive') return receiveItem(item, batch);
    if (batch?.expiresOn && batch.expiresOn < today) {
      const date = format.date(batch.expiresOn);
      const message = t('picking.expired', {date});
      return {outcome: 'refused', message} satisfies ScanReply;
    }
    if (!batch || job !== 'pick')
      return replyTo(apply(onSameLines(draft => countScan(draft, item))));

    const held = heldBatches(
      await catalogue.product(item.productId),
      readDraft()?.warehouse?.id,
    );
    const {expiresOn, lot} = batchMeant(held, batch) ?? {};
    const known = {expiresOn: expiresOn ?? undefined, lot: lot ?? undefined};
    return replyTo(apply(draft => pick(draft, item, known)));
  }

  function countProduct(product: Product, item: ScannedItem, code: string) {
    const isOn = readDraft()?.lines.some(line => line.productId === product.id);
    if (isOn || job !== 'receive' || product.service || !product.active)
      return countItem(item, code);
    const batch = product.dated ? batchInCode(code, today) : undefined;
    return unless(
      t('picking.unordered.message', {name: product.name}),
      t('picking.unordered.add'),
      () => receiving.countUnordered(product, item, batch),
    );
  }

  async function scan(code: string): Promise<ScanReply> {
    const draft = readDraft();
    const item = draft && itemOnOrder(draft, code);
    if (item) return countItem(item, code);

    // The product may have been given this barcode since the order was written.
    const found = await catalogue.findByCode(code);
    if (found) {
      const {product, pack} = found;
      const factor = pack?.factor ?? '1';
      return countProduct(product, {productId: product.id, factor}, code);
    }

    const reply = await readLabel(code, (product, {factor}, {qty}) =>
      countProduct(
        product,
        {
          productId: product.id,
          factor: baseQty(qty, factor).toString(),
          weighed: true,
        },
        code,
      ),
    );
    return reply ?? replyTo({result: 'not_on_order'});
  }

  /** Follows up a tap or a typed count, which for a supplier's goods may pass its line. */
  async function orOver(tried: Count, line: GoodsLine, added: Decimal) {
    const count =
      tried.result === 'too_many' && job === 'receive'
        ? await receiving.countOver(line, added)
        : tried;
    if (count.result === 'counted') seeToDate(count.line);
  }

  return {
    /** The line last scanned. It is a new object after each scan, even of the same line. */
    scanned,
    scan,
    tap: async (line: GoodsLine) => {
      const tried = apply(onSameLines(draft => countTap(draft, line)));
      if (tried.result !== 'counted' && job !== 'receive')
        return toast({message: wordsFor(tried), tone: 'bad'});
      await orOver(tried, line, dec(line.factor));
    },
    type: async (line: GoodsLine, units: Decimal) => {
      const before = inspectedUnits(readDraft()?.inspection ?? null, line);
      const tried = apply(onSameLines(draft => countTyped(draft, line, units)));
      if (!isZero(units)) await orOver(tried, line, units.minus(before));
    },
    /** One of a product that came though it was not ordered, in its usual unit. */
    add: async (product: Product) => {
      const {factor} = usualUnit(product, 'purchase');
      const item = {productId: product.id, factor};
      const isOn = readDraft()?.lines.some(one => one.productId === product.id);
      const reply =
        isOn || product.service || !product.active
          ? receiveItem(item)
          : replyTo(await receiving.countUnordered(product, item));
      if (reply.outcome === 'refused') toast({...reply, tone: 'bad'});
    },
  };
}
