import type {Rounding} from '@stockslip/core/bulk/rounding';
import {isSpecial, mayTake, stepKey} from '@stockslip/core/bulk/steps';
import {
  restoringPrice,
  type Squeeze,
  type SqueezedPrice,
} from '@stockslip/core/margins/squeeze';
import {useState} from 'react';
import {usePermissions} from '../../hooks/usePermissions';

interface Choice {
  ticked?: boolean;
  typed?: string;
}

/** Which squeezed prices are to change, and to what: the price that gives the old margin back, unless another was typed. */
export function useNewPrices(rounding: Rounding | undefined) {
  const {roles} = usePermissions();
  const [choices, setChoices] = useState<Record<string, Choice>>({});

  function newPriceOf({productId, cost}: Squeeze, line: SqueezedPrice) {
    const {step} = line;
    // What was chosen for a price is forgotten once that price has changed.
    const key = `${stepKey(productId, step)} ${step.before}`;
    // An agreed price is a promise, so it moves only when that is asked for.
    const {ticked = !(isSpecial(step) && step.partnerId), typed} =
      choices[key] ?? {};
    const allowed = mayTake(roles, step);
    return {
      allowed,
      ticked: allowed && ticked,
      price: typed ?? restoringPrice(line, cost, rounding),
      choose: (choice: Choice) =>
        setChoices(all => ({...all, [key]: {...all[key], ...choice}})),
    };
  }

  const stepsFor = (squeezes: readonly Squeeze[]) =>
    squeezes.flatMap(squeeze =>
      squeeze.lines.flatMap(line => {
        const {ticked, price} = newPriceOf(squeeze, line);
        return ticked && price !== line.step.before
          ? {productId: squeeze.productId, step: {...line.step, after: price}}
          : [];
      }),
    );

  return {newPriceOf, stepsFor};
}

export type NewPrices = ReturnType<typeof useNewPrices>;
