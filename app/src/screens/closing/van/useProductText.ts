import type {QtyText} from '@stockslip/core/slips/settlementSlip';
import type {Language} from '@stockslip/core/text/languages';
import {
  differenceOf,
  movementsOf,
  type SheetProduct,
} from '@stockslip/core/vans/sheet';
import {vanWords} from '@stockslip/core/vans/words';
import {useFormat} from '../../../hooks/useFormat';
import {joinNotes} from '../../../parts/records/joinNotes';
import {packsText} from '../../../parts/stock/inPacks';

export function useProductText(language: Language) {
  const format = useFormat();
  const words = vanWords[language];
  const qtyText: QtyText = (product, qty) =>
    packsText(product, qty, language, format.qty) ?? format.qty(qty);

  return {
    words,
    qtyText,
    movementsText: (product: SheetProduct) =>
      joinNotes(
        ...movementsOf(product).map(
          ({figure, qty}) => `${words[figure]} ${qtyText(product, qty)}`,
        ),
      ),
    difference(product: SheetProduct) {
      const found = differenceOf(product);
      return (
        found && {
          text: `${words[found.kind]} ${qtyText(product, found.qty)}`,
          tone:
            found.kind === 'missing' ? ('bad' as const) : ('caution' as const),
        }
      );
    },
  };
}
