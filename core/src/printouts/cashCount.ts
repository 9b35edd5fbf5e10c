import {countedRows, expectedRows} from '../cash/rows';
import type {PostedDocument} from '../documents/document';
import type {Printout} from './printout';
import type {PrintoutWording} from './wording';

/** In place of lines and a total, a cash count's page says what should be there and what was. */
export function cashCountSheet(
  {cashCount, accountName, total}: PostedDocument,
  wording: PrintoutWording,
): Pick<Printout, 'lines' | 'totals'> | undefined {
  if (!cashCount) return undefined;
  const {format, report} = wording;
  return {
    lines: {
      columns: [
        {heading: accountName ?? '', kind: 'main'},
        {heading: report.figures.amount, kind: 'figure'},
      ],
      rows: expectedRows(cashCount, wording).map(({label, amount}) => [
        label,
        format.amount(amount),
      ]),
    },
    totals: countedRows(total, cashCount, wording).map(
      ({label, amount}, at, rows) => ({
        label,
        value: format.amount(amount),
        strong: at === rows.length - 1,
      }),
    ),
  };
}
