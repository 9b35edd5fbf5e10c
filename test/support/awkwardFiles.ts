import {LIMITS} from '@stockslip/core/imports/limits';
import {
  cellXml,
  columnName,
  rawWorkbook,
  rowXml,
  stating,
  times,
} from './rawWorkbook';

export const LIST = [rowXml(1, ['Name', 'Price']), rowXml(2, ['Oolong', 2.5])];
const SHEET = 'xl/worksheets/sheet1.xml';
const ALL = 'A1:XFD1048576';

const csv = (...lines) => Buffer.from(lines.flat().join('\n'));
const withList = parts => rawWorkbook({rows: LIST, ...parts});
const withStray = (column, row) =>
  withList({rows: [LIST, rowXml(row, [], cellXml(column + row, 'x'))]});
const formatted = (row, from, to) =>
  [
    ...times(to - from, at => `<c r="${columnName(from + at)}${row}" s="0"/>`),
  ].join('');

type Case = [name: string, outcome: number | string, file: () => Buffer];

/** Files of products at or past a limit. The outcome is how many are created, or why the file is refused. */
export const QUICK_FILES: Case[] = [
  ['a cell at ZZZZZZ3', 'too_many_columns', () => withStray('ZZZZZZ', 3)],
  [
    'a cell at XFD1048576',
    'too_many_columns',
    () => withStray('XFD', 1_048_576),
  ],
  ['a name in the last row', 2, () => withStray('A', 1_048_576)],
  [
    'formatting to the last column, and in the last cell',
    1,
    () =>
      withList({
        rows: [
          rowXml(1, ['Name', 'Price'], formatted(1, 2, 16_384)),
          rowXml(2, ['Oolong', 2.5], formatted(2, 2, 16_384)),
          rowXml(1_048_576, [], cellXml('XFD1048576', ' ')),
        ],
      }),
  ],
  [
    'a size, columns, a merge and a validation that span the sheet',
    1,
    () =>
      withList({
        before: `<dimension ref="${ALL}"/><cols><col min="1" max="16384" style="0"/></cols>`,
        after: `<mergeCells><mergeCell ref="C3:XFD1048576"/></mergeCells><dataValidations><dataValidation sqref="${ALL}"><formula1>"a,b"</formula1></dataValidation></dataValidations>`,
      }),
  ],
  [
    '65,000 styles',
    1,
    () =>
      withList({
        styles: [
          '<cellXfs>',
          times(65_000, () => '<xf numFmtId="0"/>'),
          '</cellXfs>',
        ],
      }),
  ],
  [
    'as many sheets as allowed',
    1,
    () => withList({otherSheets: LIMITS.sheets - 1}),
  ],
  [
    'one sheet more',
    'too_many_sheets',
    () => withList({otherSheets: LIMITS.sheets}),
  ],
  [
    'a sheet that swells',
    'too_large_unpacked',
    () => stating(withList({}), SHEET, LIMITS.unpackedBytes + 1),
  ],
  [
    'shared texts that swell',
    'too_large_unpacked',
    () =>
      stating(withList({}), 'xl/sharedStrings.xml', LIMITS.sharedTextBytes + 1),
  ],
  [
    'a sheet that swells past its stated size',
    'not_a_spreadsheet',
    () => stating(withList({}), SHEET, 10),
  ],
  [
    'a cell of 3 MB',
    'too_long_cell',
    () => withList({rows: [LIST, rowXml(3, ['x'.repeat(3e6)])]}),
  ],
  [
    'a mark in the thousandth column of every row',
    'too_many_cells',
    () =>
      rawWorkbook({
        rows: times(10_001, at =>
          rowXml(at + 1, ['Oolong'], cellXml(`ALL${at + 1}`, 1)),
        ),
      }),
  ],
  [
    'CSV with the stock of 100 warehouses in 5,001 rows',
    'too_many_figures',
    () =>
      csv(['Name', ...times(100, at => `Stock [Shop ${at}]`)].join(), [
        ...times(5001, at => `Tea ${at},1`),
      ]),
  ],
  [
    'CSV with commas to the last column',
    1,
    () =>
      csv(
        ['Name,Price', 'Oolong,2.5', ''].map(line => line + ','.repeat(16_382)),
      ),
  ],
  [
    'CSV with a cell in the last column',
    'too_many_columns',
    () => csv('Name', `Tea${','.repeat(16_383)}x`),
  ],
  [
    'CSV with a line of 20 MB',
    'too_long_row',
    () => csv('Name', ','.repeat(2e7)),
  ],
  [
    'CSV with a cell of 20 MB',
    'too_long_row',
    () => csv('Name', `"${'x\n'.repeat(1e7)}"`),
  ],
];

const WIDE = [
  'Code',
  'Name',
  'Price',
  'Stock',
  ...times(24, at => `Remark ${columnName(at)}`),
];
const wideRow = at => [
  `W-${at}`,
  `Tinned tomatoes, chopped ${at}`,
  1.25 + (at % 90),
  1 + (at % 500),
  ...times(24, column => (column % 3 ? (at % 7) + 0.5 : `Aisle ${at % 40}`)),
];
const table = (count, cellsOf, header) => [
  rowXml(1, header),
  times(count, at => rowXml(at + 2, cellsOf(at))),
];

/** The same, but too slow to make or to read for a test. */
export const SLOW_FILES: Case[] = [
  [
    '100,000 × 28',
    LIMITS.rows,
    () => rawWorkbook({rows: table(LIMITS.rows, wideRow, WIDE)}),
  ],
  [
    'CSV of 100,000 × 28',
    LIMITS.rows,
    () =>
      csv(WIDE.join(), [
        ...times(LIMITS.rows, at =>
          wideRow(at)
            .map(cell => (typeof cell === 'string' ? `"${cell}"` : cell))
            .join(),
        ),
      ]),
  ],
  [
    'CSV of 100,000 × 64',
    LIMITS.rows,
    () =>
      csv(`Name${',Other'.repeat(63)}`, [
        ...times(LIMITS.rows, at => `Tea ${at}${',ab'.repeat(63)}`),
      ]),
  ],
  [
    'formatting to the last row, in four columns',
    1,
    () =>
      withList({
        rows: [
          LIST,
          times(1_048_574, at => rowXml(at + 3, [], formatted(at + 3, 0, 4))),
        ],
      }),
  ],
  [
    '95 MB of shared texts',
    1,
    () =>
      withList({
        texts: times(
          1.7e6,
          at => `<si><t>茶 left over from another list ${at}</t></si>`,
        ),
      }),
  ],
  [
    'CSV with 5 million empty rows',
    1,
    () => csv('Name,Price', 'Oolong,2.5', '""\n'.repeat(5e6)),
  ],
  [
    'a million rows',
    'too_many_rows',
    () => rawWorkbook({rows: table(1e6, at => [at], ['Code'])}),
  ],
];
