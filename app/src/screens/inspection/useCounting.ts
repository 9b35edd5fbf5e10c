import {baseQty} from '@stockslip/core/documents/amounts';
import type {Draft, GoodsLine} from '@stockslip/core/drafts/draft';
import {inspectedUnits, orderedUnits} from '@stockslip/core/drafts/inspection';
import {
  countScan,
  countTap,
  countTyped,
  itemOnOrder,
  type Count,
  type ScannedItem,
} from '@stockslip/core/inspection/counting';
import {isZero, type Decimal} from '@stockslip/core/numbers/decimal';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/feedback/useToast';
import {editDraft} from '../../features/drafts/draftActions';
import {selectDraft} from '../../features/drafts/selectors';
import type {ScanReply} from '../../parts/scanning/scanReply';
import {useScaleLabels} from '../../parts/scanning/useScaleLabels';
import {useAppDispatch} from '../../store/hooks';
import type {AppThunk} from '../../store/types';
import {useCatalogue} from '../../sync/useCatalogue';
import {useUnitsText} from './useUnitsText';

/** Counts against the draft as it is now, since scans can outrun the screen. */
const applyCount =
  (draftId: string, countOn: (draft: Draft) => Count): AppThunk<Count> =>
  (dispatch, getState) => {
    const draft = selectDraft(getState(), draftId);
    const count: Count = draft ? countOn(draft) : {result: 'not_on_order'};
    if (count.result === 'counted') {
      const {inspection} = count;
      dispatch(editDraft(draftId, current => ({...current, inspection})));
    }
    return count;
  };

/** The three ways to count: by scan, by tap and by typing. */
export function useCounting(draftId: string) {
  'use memo';
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const {readLabel} = useScaleLabels();
  const toast = useToast();
  const unitsText = useUnitsText();

  const [scanned, setScanned] = useState<{lineId: string}>();

  const apply = (countOn: (draft: Draft) => Count) =>
    dispatch(applyCount(draftId, countOn));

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

  function replyTo(count: Count): ScanReply {
    if ('line' in count) setScanned({lineId: count.line.id});
    return {
      outcome: count.result === 'counted' ? 'accepted' : 'refused',
      message: wordsFor(count),
    };
  }

  const countItem = (item: ScannedItem) =>
    replyTo(apply(draft => countScan(draft, item)));

  async function scan(code: string): Promise<ScanReply> {
    const count = apply(draft => countScan(draft, itemOnOrder(draft, code)));
    if (count.result !== 'not_on_order') return replyTo(count);

    // The product may have been given this barcode since the order was written.
    const found = await catalogue.findByCode(code);
    if (found)
      return countItem({
        productId: found.product.id,
        factor: found.pack?.factor ?? '1',
      });

    const reply = await readLabel(code, ({id}, {factor}, {qty}) =>
      countItem({
        productId: id,
        factor: baseQty(qty, factor).toString(),
        weighed: true,
      }),
    );
    return reply ?? replyTo(count);
  }

  return {
    /** The line last scanned. It is a new object after each scan, even of the same line. */
    scanned,
    scan,
    tap: (line: GoodsLine) => {
      const count = apply(draft => countTap(draft, line));
      if (count.result !== 'counted')
        toast({message: wordsFor(count), tone: 'bad'});
    },
    type: (line: GoodsLine, units: Decimal) => {
      apply(draft => countTyped(draft, line, units));
    },
  };
}
