import {
  priceRule,
  TARGETS,
  type PriceRule,
  type Target,
} from '@stockslip/core/bulk/repricing';
import {fieldProblems, problemOf} from '@stockslip/core/checks/problems';
import {useState} from 'react';
import {usePermissions} from '../../hooks/usePermissions';
import {useRounding} from './RoundingChoice';

/** What has been entered, and the rule that it makes once it is whole. */
export function usePriceRule() {
  const setsPrices = usePermissions().can('setPrices');
  const rounding = useRounding();
  const [way, setWay] = useState<PriceRule['way']>('raise');
  const [percent, setPercent] = useState('');
  // An agreed price is a promise, so it moves only when that is asked for.
  const [targets, setTargets] = useState<Target[]>([
    'retailPrice',
    'wholesalePrice',
    ...(setsPrices ? (['lists'] as const) : []),
  ]);

  const {data: rule, error} = priceRule.safeParse(
    {way, percent, targets, rounding: rounding.rounding},
    {error: problemOf},
  );
  return {
    rule,
    problems: fieldProblems(error?.issues ?? []),
    way,
    percent,
    targets,
    rounding,
    setsPrices,
    setPercent,
    setWay(next: PriceRule['way']) {
      setWay(next);
      // One margin would make the two prices the same.
      if (next === 'margin' && way !== next && targets.includes('retailPrice'))
        setTargets(targets.filter(target => target !== 'wholesalePrice'));
    },
    toggle: (target: Target) =>
      setTargets(
        TARGETS.filter(each => targets.includes(each) !== (each === target)),
      ),
  };
}
