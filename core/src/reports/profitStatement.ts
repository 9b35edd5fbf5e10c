import {isZero, ZERO, fixed} from '../numbers/decimal';
import {PROFIT_FIGURES, type Figure} from './columns';
import type {ReportPage} from './page';

/** One line of the profit and loss, with what it was in the period before. */
export interface StatementLine {
  figure: (typeof PROFIT_FIGURES)[number];
  /** Set where the line is one category's part of its figure. */
  category?: {id: string; name: string};
  now: string;
  before: string;
}

type Figures = Pick<ReportPage, 'rows' | 'totals'>;

const ALWAYS_SHOWN: readonly Figure[] = [
  'sales',
  'cost',
  'grossProfit',
  'expenses',
  'netProfit',
];

const NOTHING = fixed(ZERO, 'amount');

/** From sales down to net profit. A lesser line that was nothing in both periods is left out. */
export function profitStatement(now: Figures, before: Figures) {
  const names = new Map(
    [...now.rows, ...before.rows].map(row => [
      row.categoryId!,
      row.categoryName!,
    ]),
  );
  const partOf = ({rows}: Figures, id: string, figure: Figure) =>
    rows.find(row => row.categoryId === id)?.[figure] ?? NOTHING;

  return PROFIT_FIGURES.flatMap((figure): StatementLine[] => [
    {
      figure,
      now: now.totals[figure] ?? NOTHING,
      before: before.totals[figure] ?? NOTHING,
    },
    ...[...names].map(([id, name]) => ({
      figure,
      category: {id, name},
      now: partOf(now, id, figure),
      before: partOf(before, id, figure),
    })),
  ]).filter(
    line =>
      !isZero(line.now) ||
      !isZero(line.before) ||
      (!line.category && ALWAYS_SHOWN.includes(line.figure)),
  );
}
