import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {orderedUnits} from '@stockslip/core/drafts/inspection';
import type {LineError} from '@stockslip/core/drafts/inlineErrors';
import {dec, isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../../hooks/useFormat';
import {useStockText} from '../../../parts/stock/useStockText';
import {useEditor} from '../editorContext';
import {Problem} from '../Problem';

interface Props {
  inlineError: Extract<LineError, {kind: 'over_return'}>;
  line: GoodsLine;
  /** The product's quantity over all its lines, in its own unit. */
  units: string;
}

/** Says which limit a returned line exceeds: the linked document's line, or else all that the customer bought. */
export function OverReturn({inlineError, line, units}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {withUnit} = useStockText();
  const {source} = useEditor().draft;
  const {returnable, highestPrice, unit} = inlineError;

  const wanted = source ? orderedUnits(line) : dec(units);
  const passed = wanted.gt(returnable) ? 'qty' : 'price';
  const bound = isZero(returnable) ? 'none' : passed;

  return (
    <Problem
      message={t(
        `editor.overReturn.${source ? 'linked' : 'unlinked'}.${bound}`,
        {
          qty: withUnit(returnable, unit),
          price: t('editor.pricePer', {
            price: format.price(highestPrice),
            unit,
          }),
        },
      )}
    />
  );
}
