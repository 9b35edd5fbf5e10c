import {batchKey, isExpired} from '@stockslip/core/batches/batch';
import {goesByBatch} from '@stockslip/core/drafts/batchLines';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {
  batchOutlook,
  drawsOnBatches,
  receives,
} from '@stockslip/core/drafts/lineBatches';
import {isCount} from '@stockslip/core/drafts/lines';
import {isZero, sum} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {useFormat} from '../../../hooks/useFormat';
import {useToday} from '../../../hooks/useToday';
import {heldBatches} from '../../../parts/batches/heldBatches';
import {useBatchText} from '../../../parts/batches/useBatchText';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useStockText} from '../../../parts/stock/useStockText';
import {useProduct} from '../../../sync/useRecords';
import type {Tone} from '../../../theme/colors';
import {useEditor} from '../editorContext';

const MOST_TOLD = 3;

function useBatchNote(line: GoodsLine): [string, Tone?] | undefined {
  const {t} = useTranslation();
  const format = useFormat();
  const today = useToday();
  const {withUnit} = useStockText();
  const {batchText, urgencyOf} = useBatchText();
  const {draft} = useEditor();
  const product = useProduct(line.productId).data;
  if (draft.ordering || receives(draft) || !draft.warehouse) return undefined;
  const held = heldBatches(product, draft.warehouse.id);

  if (isCount(draft.type)) {
    if (!goesByBatch(draft, line.productId)) return undefined;
    const book = held.find(one => batchKey(one) === batchKey(line))?.qty ?? '0';
    const inBooks = t('batches.inBooks', {qty: format.qty(book)});
    return [joinNotes(batchText(line), inBooks), 'accent'];
  }
  const earlier = draft.source ?? (drawsOnBatches(draft) && draft.replaces);
  if (earlier && !line.expiresOn) return [t('batches.asOn', earlier)];
  if (!drawsOnBatches(draft)) return [batchText(line), 'accent'];

  const outlook = product && batchOutlook(draft, line, held, today);
  if (!outlook) return [' '];
  const {batches, missing, expired} = outlook;
  const totalOf = (some: typeof batches) =>
    withUnit(sum(some, one => one.qty).toString(), line.baseUnit);
  if (expired) {
    const bad = batches.filter(one => isExpired(one, draft.date ?? today));
    return [t('batches.needsExpired', {qty: totalOf(bad)}), 'bad'];
  }
  if (line.expiresOn && !isZero(missing)) {
    const batch = batchText(line);
    return [t('batches.shortOf', {batch, qty: totalOf(batches)}), 'caution'];
  }
  if (!batches.some(one => one.expiresOn)) return undefined;

  const told = batches
    .slice(0, MOST_TOLD)
    .map(one =>
      joinNotes(
        batches.length > 1 && format.qty(one.qty),
        batchText(one),
        urgencyOf(one)?.label,
      ),
    );
  const more = batches.length - MOST_TOLD;
  if (more > 0) told.push(t('imports.andMore', {n: more}));
  if (line.expiresOn) return [told.join('\n'), 'accent'];
  // Unasked, a transfer would load expired goods first.
  const takesExpired = batches.some(one => isExpired(one, today));
  return [told.join('\n'), takesExpired ? 'caution' : undefined];
}

/** Which batches a dated line will move, and whether it could only be sold from expired ones. */
export function BatchNote({line}: {line: GoodsLine}) {
  const [text, tone] = useBatchNote(line) ?? [];
  if (!text) return null;
  return (
    <Text variant="caption" tone={tone}>
      {text}
    </Text>
  );
}
