import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {inPacks, isPackLine} from '@stockslip/core/drafts/partialDelivery';
import {isZero, type Decimal} from '@stockslip/core/numbers/decimal';
import {useCallback} from 'react';
import {useFormat} from '../../hooks/useFormat';
import {useLanguage} from '../../hooks/useLanguage';
import {unitFor} from '../../parts/stock/inPacks';

/** Words a number of a product's own units: "2", or on a line of cases "1 case + 5 cans". */
export function useUnitsText() {
  const format = useFormat();
  const language = useLanguage();

  return useCallback(
    (line: GoodsLine, units: Decimal) => {
      if (!isPackLine(line) || isZero(units))
        return format.qty(units.toString());
      const {packs, loose} = inPacks(line, units);
      const part = (qty: Decimal, unit: string) =>
        isZero(qty)
          ? []
          : [
              `${format.qty(qty.toString())} ${unitFor(qty.toString(), unit, language)}`,
            ];
      return [...part(packs, line.unit), ...part(loose, line.baseUnit)].join(
        ' + ',
      );
    },
    [format, language],
  );
}
