import type {TFunction} from 'i18next';

const AFTER_DEBTS = [
  'below_cost',
  'cost_rise',
  'expiring',
  'low_stock',
  'over_stock',
] as const;

type Counts = Record<'overdue' | (typeof AFTER_DEBTS)[number], number>;

/** Names every kind that is open. Only the gravest has its count, to keep the tile low. */
export function warningsNote(counts: Counts, t: TFunction) {
  const open = AFTER_DEBTS.filter(kind => counts[kind] > 0);
  const gravest = counts.overdue > 0 ? 'overdue' : open[0];
  if (!gravest) return t('home.stockAndDebts');
  return [
    t(`home.kinds.${gravest}`, {count: counts[gravest]}),
    ...open
      .filter(kind => kind !== gravest)
      .map(kind => t(`home.alsoKinds.${kind}`)),
  ].join(', ');
}
