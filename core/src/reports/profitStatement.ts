import {dec, fixed, isZero, ZERO} from '../numbers/decimal';
import {PROFIT_FIGURES, type Figure} from './columns';
import type {ReportPage} from './page';

/** One line of the profit and loss, with what it was in the period before. Below zero, it lowers the profit. */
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

const DEDUCTED: readonly Figure[] = [
  'cost',
  'expenses',
  'stockLosses',
  'roundedOff',
  'cashShort',
];

function amountIn(
  {rows, totals}: Figures,
  figure: Figure,
  categoryId?: string,
) {
  const figures = categoryId
    ? rows.find(row => row.categoryId === categoryId)
    : totals;
  const amount = dec(figures?.[figure] ?? ZERO);
  return fixed(DEDUCTED.includes(figure) ? amount.neg() : amount, 'amount');
}

const isShown = ({figure, category, now, before}: StatementLine) =>
  !isZero(now) ||
  !isZero(before) ||
  (!category && ALWAYS_SHOWN.includes(figure));

/** From sales down to net profit. A lesser line that was nothing in both periods is left out. */
export function profitStatement(now: Figures, before: Figures) {
  const names = new Map(
    [...now.rows, ...before.rows].map(row => [
      row.categoryId!,
      row.categoryName!,
    ]),
  );
  const categories = [...names].map(([id, name]) => ({id, name}));

  return PROFIT_FIGURES.flatMap(figure =>
    [undefined, ...categories].map((category): StatementLine => ({
      figure,
      category,
      now: amountIn(now, figure, category?.id),
      before: amountIn(before, figure, category?.id),
    })),
  ).filter(isShown);
}

/** The statement's lines from gross profit on, for one period and without the categories. */
export function grossToNet(totals: Figures['totals']) {
  const figures = {rows: [], totals};
  const lines = profitStatement(figures, figures);
  return lines.slice(lines.findIndex(({figure}) => figure === 'grossProfit'));
}
