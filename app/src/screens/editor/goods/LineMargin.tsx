import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {taxInPrice} from '@stockslip/core/drafts/priceKinds';
import {dec, ZERO} from '@stockslip/core/numbers/decimal';
import {marginOf} from '@stockslip/core/prices/margin';
import {useTranslation} from 'react-i18next';
import {Text} from '../../../components/basics/Text';
import {useFormat} from '../../../hooks/useFormat';
import {levelsIn, type StockedProduct} from '../../../sync/stockLevels';
import {useEditor} from '../editorContext';

interface Props {
  line: GoodsLine;
  product: StockedProduct;
}

/** What a sale's line leaves over the cost that it will be booked at. The copy holds no cost for those who may not see it. */
export function LineMargin({line, product}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {draft} = useEditor();
  const [level] = levelsIn(product.stock, draft.warehouse?.id);
  const cost = level?.avgCost ?? product.costPrice;
  const margin = marginOf({
    price: line.price,
    discount: line.discount,
    cost: cost && dec(cost).times(line.priceFactor ?? line.factor),
    taxPercent: taxInPrice(draft, line),
  });
  if (!margin || product.service) return null;
  const loses = ZERO.gt(margin);
  return (
    <Text
      variant="caption"
      tone={loses ? 'bad' : 'muted'}
      className="-mt-3 text-right"
    >
      {t(loses ? 'pricing.belowCost' : 'pricing.margin', {
        percent: format.percent(margin),
      })}
    </Text>
  );
}
