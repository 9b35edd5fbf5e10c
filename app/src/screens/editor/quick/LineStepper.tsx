import type {Product} from '@stockslip/core/records/schemas';
import {Stepper} from '../../../components/inputs/Stepper';
import {useFormat} from '../../../hooks/useFormat';
import type {Picking} from './usePicking';

interface Props {
  label: string;
  product: Product;
  lineId: string;
  qty: string;
  picking: Picking;
}

/** Its buttons depend on the line's id alone, so a new quantity redraws only the figure. */
export function LineStepper({label, product, lineId, qty, picking}: Props) {
  'use memo';
  return (
    <Stepper
      label={label}
      value={useFormat().qty(qty)}
      onDecrease={() => picking.step(product, lineId, -1)}
      onIncrease={() => picking.step(product, lineId, 1)}
      onPressValue={() => picking.pick(product, lineId)}
    />
  );
}
