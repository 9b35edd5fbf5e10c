import type {DocumentType} from '@stockslip/core/documents/types';
import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {isPriced} from '@stockslip/core/drafts/prices';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {joinNotes} from '../../../parts/records/joinNotes';
import {useStockText} from '../../../parts/stock/useStockText';

/** Gives the function that words a line's price, unit and discount: "22.00 / case · 5% off". */
export function useLineTerms(type: DocumentType) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();

  return (line: GoodsLine) =>
    joinNotes(
      isPriced(type)
        ? t('editor.pricePer', {
            price: format.price(line.price),
            unit: line.priceFactor
              ? withUnit(line.priceFactor, line.baseUnit)
              : line.unit,
          })
        : line.unit,
      !isZero(line.discount) &&
        t('editor.percentOff', {percent: format.percent(line.discount)}),
    );
}
