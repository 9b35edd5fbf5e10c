import type {Product} from '@stockslip/core/records/schemas';
import {Stepper} from '../../../components/inputs/Stepper';
import {useFormat} from '../../../hooks/useFormat';
import type {QuickList} from './useQuickList';

interface Props {
  label: string;
  product: Product;
  lineId: string;
  qty: string;
  quickList: QuickList;
}

/** Its buttons depend on the line's id alone, so a new quantity redraws only the figure. */
export function LineStepper({label, product, lineId, qty, quickList}: Props) {
  'use memo';
  return (
    <Stepper
      label={label}
      value={useFormat().qty(qty)}
      onDecrease={() => quickList.step(product, lineId, -1)}
      onIncrease={() => quickList.step(product, lineId, 1)}
      onPressValue={() => quickList.pick(product, lineId)}
    />
  );
}
