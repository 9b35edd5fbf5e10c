import type {Product} from '../records/schemas';
import type {Step} from './steps';

/**
 * The units whose labels a repricing has outdated: those with a new retail or wholesale
 * price, and the packs that are priced from the single unit. No label shows a special price.
 */
export function repricedLabels(
  {productId, lines}: {productId: string; lines: readonly {step: Step}[]},
  packs: Product['packs'] = [],
) {
  const units = lines.flatMap(({step}) => {
    if (step.field !== 'retailPrice' && step.field !== 'wholesalePrice')
      return [];
    const {field, unit} = step;
    if (unit !== undefined) return [unit];
    const following = packs.filter(pack => pack[field] === null);
    return [unit, ...following.map(pack => pack.unit)];
  });
  return [...new Set(units)].map(unit => ({productId, unit}));
}
