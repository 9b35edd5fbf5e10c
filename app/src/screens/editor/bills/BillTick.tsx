import type {ComponentProps} from 'react';
import {Tap} from '../../../components/buttons/Tap';
import {TickMark} from '../../../components/choices/CheckRow';
import {BillLine} from '../../../parts/bills/BillLine';

type Props = ComponentProps<typeof BillLine> & {
  checked: boolean;
  onPress: () => void;
};

export function BillTick({checked, onPress, ...line}: Props) {
  return (
    <Tap
      role="checkbox"
      aria-checked={checked}
      onPress={onPress}
      className="flex-row items-center gap-3 px-3.5 py-2"
    >
      <TickMark role="checkbox" checked={checked} />
      <BillLine {...line} />
    </Tap>
  );
}
