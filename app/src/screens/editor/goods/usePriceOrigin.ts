import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {stepOf} from '@stockslip/core/drafts/offeredPrices';
import {otherLastPrice, priceOrigin} from '@stockslip/core/drafts/prices';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {useStockText} from '../../../parts/stock/useStockText';

/** Says whose price a line has, and what the customer last paid if that differs. `special` is a price that not everyone gets. */
export function usePriceOrigin(line: GoodsLine) {
  'use memo';
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const origin = priceOrigin(line);
  if (!origin) return {};

  const whose =
    origin === 'agreed' || origin === 'list' || origin === 'typed'
      ? t(`pricing.${origin}`, {name: line.listName})
      : t(`editor.priceOrigins.${origin}`);
  const fromQty = origin === 'typed' ? '0' : (stepOf(line)?.fromQty ?? '0');
  const paid = otherLastPrice(line);
  return {
    origin: isZero(fromQty)
      ? whose
      : t('pricing.fromQty', {
          origin: whose,
          qty: withUnit(fromQty, line.baseUnit),
        }),
    special:
      origin !== 'typed' && (!origin.endsWith('Price') || !isZero(fromQty)),
    lastPaid: paid && t('pricing.lastPaid', {price: format.price(paid)}),
  };
}
