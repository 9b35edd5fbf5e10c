import type {Figure} from '@stockslip/core/reports/columns';
import type {ReportDefinition} from '@stockslip/core/reports/definitions';

export interface TableColumn {
  figure: Figure;
  width: number;
}

const DIGIT_WIDTH = 8.4;
const COLUMN_GAP = 20;
export const LEAST_NAME_WIDTH = 110;

export const columnWidth = (digits: number, fontScale: number) =>
  Math.ceil(digits * DIGIT_WIDTH * fontScale) + COLUMN_GAP;

/**
 * The figures that get a column beside the name: all of them where they fit,
 * and otherwise only the headline. No table scrolls sideways or cuts a figure.
 */
export function columnsFor(
  {figures, headline}: ReportDefinition,
  lengthOf: (figure: Figure) => number,
  {width, fontScale}: {width: number; fontScale: number},
): TableColumn[] {
  const columns = figures.map(figure => ({
    figure,
    width: columnWidth(lengthOf(figure), fontScale),
  }));
  const needed = columns.reduce(
    (total, column) => total + column.width,
    LEAST_NAME_WIDTH * fontScale,
  );
  return needed <= width
    ? columns
    : columns.filter(column => column.figure === headline);
}

/** The figures that go under the name, each with its label. */
export const withoutColumn = (
  {figures}: ReportDefinition,
  columns: TableColumn[],
) =>
  figures.filter(figure => !columns.some(column => column.figure === figure));
