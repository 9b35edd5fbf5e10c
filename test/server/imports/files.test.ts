import {LIMITS} from '@stockslip/core/imports/limits';
import {strToU8, unzipSync, zipSync} from 'fflate';
import {beforeAll, expect, test} from 'vitest';
import {newCompany} from '../../support/company';
import {causes, preview, workbook} from '../../support/importing';
import {rawWorkbook, rowXml, times} from '../../support/rawWorkbook';
import {refusal} from '../../support/refusal';
import {serverForFile} from '../../support/serverForFile';

const server = serverForFile();
let owner;
beforeAll(async () => void ({owner} = await newCompany(server)));

const read = (file, query?) => preview(owner, 'products', file, query);
const valuesIn = ({rows}) =>
  rows.map(({changes}) =>
    Object.fromEntries(changes.map(({field, to}) => [field, to])),
  );

const CLEAN = [
  {
    code: '007',
    name: 'Té verde',
    unit: 'pc',
    retailPrice: '1234.50',
    stock: '2',
  },
  {code: '008', name: 'Rice', unit: 'pc', retailPrice: '3.00', stock: '1.5'},
];

test.for(
  Object.entries({
    'commas and points': [
      'Code,Name,Price,Stock',
      '007,Té verde,1234.5,2',
      '008,Rice,3,1.5',
    ],
    'semicolons and decimal commas': [
      'sep=;',
      'CÓDIGO;NOMBRE;Precio (€);Existencias',
      '007;Té verde;1.234,50 €;2',
      '008;Rice;3,00 €;1,5',
    ],
    'tabs and a byte-order mark': [
      '\ufeff商品编码\t商品名称\t零售价\t库存\r',
      '007\tTé verde\t￥1,234.50\t2\r',
      '008\tRice\t３元\t1.5\r',
    ],
    'text pasted from a web page': [
      'Code,Name,Price,Stock',
      '\u202a007\u202c,Té\u00a0verde,1\u202f234.5,2',
      '008\u200b,Rice,3\u200e,1.5',
    ],
    'a title, empty rows and spaces': [
      'Price list, spring',
      '',
      ',,,',
      ' item_code , itemName ,PRICE,Qty',
      '="007", Té verde ,"$ 1 234.50",2',
      ',,,',
      "'008,Rice,USD 3,+1.5",
      '',
    ],
  }),
)('a file saved with %s reads like a clean one', async ([, lines]) => {
  const result = await read(lines);
  expect(result.problems).toEqual([]);
  expect(valuesIn(result)).toEqual(CLEAN);
});

test('a workbook’s cells are read as they are shown, from the sheet that has the list', async () => {
  const result = await read(
    await workbook({
      Help: [['Fill in the next sheet']],
      List: [
        ['Code', 'Name', 'Price', 'Stock'],
        [{value: 7, numFmt: '000'}, 'Té verde', 1234.5, 2],
        ['008', 'Rice', {formula: '2.2*1.3637', result: 3.00014}, 0.1 * 15],
        ['009', 'No price', {formula: 'NA()', result: {error: '#N/A'}}],
        [new Date('2027-03-04'), 'Was 3-4'],
        [1234567890123456e3, 'Too many digits'],
      ],
    }),
  );
  expect(valuesIn(result)).toEqual(CLEAN);
  expect(result.ignoredSheets).toEqual(['Help']);
  expect(causes(result.notes)).toEqual(['3 rounded']);
  expect(causes(result.problems)).toEqual([
    '4 error_value',
    '5 became_date',
    '6 lost_digits',
  ]);
});

test('codes keep their format, and a formula with no result is no empty cell, however the workbook is written', async () => {
  const file = await workbook({
    List: [
      ['Code', 'Name', 'Price'],
      [{value: 7, numFmt: '"货-"000'}, 'Prefix'],
      [{value: 1234, numFmt: '000\\-00;@'}, 'Dash'],
      [{value: 123456, numFmt: '00-00'}, 'Longer'],
      [{value: {formula: '4+4', result: 8}, numFmt: '000'}, 'Worked out'],
      ['A', 'Money', {value: 5, numFmt: '0.00'}],
      ['B', 'Never worked out', {formula: '2*3'}],
      [{error: '#REF!'}, 'Failed'],
    ],
  });
  const parts = unzipSync(file);
  const sheet = 'xl/worksheets/sheet1.xml';
  const restyled = Buffer.from(parts[sheet])
    .toString()
    .replace(/<c (r="\w+") (s="\d+")/g, '<c $2 $1')
    .replace(/<(\/?)(?=\w)/g, '<$1x:')
    .replace('xmlns=', 'xmlns:x=');

  for (const bytes of [file, zipSync({...parts, [sheet]: strToU8(restyled)})]) {
    const result = await read(bytes);
    expect(valuesIn(result).map(({code}) => code)).toEqual([
      '货-007',
      '012-34',
      '1234-56',
      '008',
      'A',
    ]);
    expect(causes(result.problems)).toEqual(['7 error_value', '8 error_value']);
  }
});

test('a workbook’s texts and dates are read however its program writes them', async () => {
  const file = settings =>
    rawWorkbook({
      settings,
      texts: [
        '<si><r><t xml:space="preserve">Green </t></r><r><t>tea</t></r><rPh><t>ちゃ</t></rPh></si>',
        '<si><t>Salt &amp; pepper &#129474;_x000D_</t></si>',
      ],
      styles: `<numFmts><numFmt numFmtId="164" formatCode="[$-804]yyyy&quot;年&quot;m&quot;月&quot;d&quot;日&quot;"/><numFmt numFmtId="165" formatCode="[Red]0\\ &quot;days&quot;"/></numFmts>
        <cellStyleXfs><xf numFmtId="14"/></cellStyleXfs>
        <cellXfs><xf numFmtId="0"/><xf numFmtId="164"/><xf numFmtId="165"/></cellXfs>`,
      rows: [
        rowXml(1, ['Name', 'Stock', 'Expiry date']),
        '<row><c t="s"><v>0</v></c><c s="2"><v>4</v></c><c s="1"><v>47000</v></c></row>',
        '<row>\n <c t="s"> <v>1</v> </c>\n <c/><c t="str"><f>""</f><v/></c></row>',
        '<row><c t="inlineStr"><is><t><![CDATA[<Rice>]]></t></is></c></row>',
      ],
    });
  const result = await read(file(''));
  expect(result.problems).toEqual([]);
  expect(valuesIn(result)).toMatchObject([
    {name: 'Green tea', stock: '4'},
    {name: 'Salt & pepper 🧂'},
    {name: '<Rice>'},
  ]);
  expect(result.columns[2].example).toBe('2028-09-04');
  const fromMac = await read(file('<workbookPr date1904="1"/>'));
  expect(fromMac.columns[2].example).toBe('2032-09-05');
});

test('a stray cell is named, and matters only on the sheet that is read', async () => {
  const stray = [...Array(16_383).fill(null), 'x'];
  const list = [
    ['Name', 'Price'],
    ['Tea', 2],
  ];
  expect(
    await refusal(read(await workbook({List: [...list, stray]}))),
  ).toMatchObject({
    cause: 'too_many_columns',
    message: expect.stringContaining('XFD3'),
  });
  expect(await read(await workbook({Old: [stray], List: list}))).toMatchObject({
    created: 1,
  });
});

test('a long CSV file keeps its row numbers, and its cells of several lines', async () => {
  const rows = [
    ...times(3000, at => `"Tea ${at}","one\n""two""${' '.repeat(at % 50)}"`),
  ];
  const result = await read([
    'Name,Remarks',
    ...rows,
    `${'x'.repeat(50_000)},`,
  ]);
  expect(result.created).toBe(3000);
  expect(causes(result.problems)).toEqual(['3002 too_long']);
  expect(
    await refusal(read(['Name,Remarks', ...rows, '"Pipe,1', 'Tap,2'])),
  ).toMatchObject({
    cause: 'broken_quotes',
    values: {row: 3002},
  });
});

test('1,234 is decided by its column or by the user, and never guessed', async () => {
  const priceOf = async (lines, query?) =>
    valuesIn(await read(['Name;Price', ...lines], query))[0].retailPrice;
  expect(await priceOf(['A;1,230', 'B;2,5'])).toBe('1.23');
  expect(await priceOf(['A;1,230', 'B;2.5'])).toBe('1230.00');
  expect(await priceOf(['A;1.230'], {decimalSign: ','})).toBe('1230.00');
  expect(
    (await read(['Name;Price;Cost', 'A;1,234;2.50'])).problems,
  ).toMatchObject([
    {
      row: 2,
      code: 'unclear_number',
      message: expect.stringMatching(/^Price.*1,234/),
    },
  ]);
  expect(
    causes((await read(['Name;Price', 'A;1.230', 'B;2,5', 'C;2.5'])).problems),
  ).toEqual(['2 unclear_number']);
});

test('a barcode that was formatted as a number keeps just its digits', async () => {
  const result = await read([
    'Name;EAN',
    'A;4.006.381.333.931',
    'B;96385074.0',
    'C;12.500',
    'D;3001.0',
  ]);
  expect(valuesIn(result).map(({barcode}) => barcode)).toEqual([
    '4006381333931',
    '96385074',
    '12.500',
    '3001',
  ]);
});

test('every row left out is named with its cause', async () => {
  const result = await read([
    'Code,Name,Barcode,Price,Min,Max',
    'A,Good,036000291452,1.50',
    '',
    'a,Same code',
    'B,Same barcode,0036000291452',
    'C,Mangled,6.9E+12',
    'D,,,2',
    'E,Words,,ask',
    'F,Negative,,-1',
    'G,Fine,,1.0051',
    'H,Limits,,1,5,2',
    'I,Nuts, salted,,1,2,3',
    `J,${'x'.repeat(201)}`,
    'Code,Name,Barcode,Price,Min,Max',
    'Total,,,99',
    '```',
    '---,---,---',
    'K,Looked up,#N/A',
    'L,#¡REF!',
  ]);
  expect(result).toMatchObject({accepted: 1, leftOut: 16});
  expect(causes(result.problems)).toEqual([
    '4 repeated',
    '5 shared_key',
    '6 lost_digits',
    '7 required',
    '8 not_a_number',
    '9 negative',
    '10 too_many_decimals',
    '11 below_minimum',
    '12 extra_cells',
    '13 too_long',
    '14 not_a_record',
    '15 not_a_record',
    '16 not_a_record',
    '17 not_a_record',
    '18 error_value',
    '19 error_value',
  ]);
});

test('columns are listed with what they were taken for, and can be corrected', async () => {
  const file = ['Artikel;Preis;Price;Keller;Boden', 'Mehl;2,50;9;4;6'];
  const first = await read(file);
  expect(first.columns.map(({field}) => field)).toEqual([
    null,
    null,
    'retailPrice',
    null,
    null,
  ]);
  expect(causes(first.problems)).toEqual(['2 required']);

  const corrected = await read(file, {
    mapping: JSON.stringify({
      0: 'name',
      1: 'retailPrice',
      3: 'stock',
      4: 'stock',
    }),
  });
  expect(valuesIn(corrected)).toMatchObject([
    {name: 'Mehl', retailPrice: '2.50'},
  ]);
  expect(corrected.warehouses).toMatchObject([
    {name: 'Keller', id: null},
    {name: 'Boden', id: null},
  ]);
  for (const mapping of ['{', '{"9": "name"}', '{"0": "holder"}'])
    expect(await refusal(read(file, {mapping}))).toMatchObject({
      code: 'invalid',
    });
});

test.for([
  ['products', 'Stock (min)', '5', 'minStock'],
  ['products', 'Price (wholesale)', '5', 'wholesalePrice'],
  ['products', 'Barcode [EAN]', '96385074', 'barcode'],
  ['products', '东区仓库', '5', 'stock'],
  ['products', '存放仓库', '东区', 'warehouse'],
  ['partners', '预付款', '5', null],
  ['cards', '预付款', '5', 'balance'],
  ['cards', 'Owes', '5', null],
])(
  'among %s, %s over %s is taken for %s',
  async ([kind, heading, cell, field]) => {
    const {columns} = await preview(owner, kind, [
      `Name,${heading}`,
      `A,${cell}`,
    ]);
    expect(columns[1].field).toBe(field);
  },
);

test('of the columns after jshERP’s own, only those of unknown figures are warehouses', async () => {
  const {warehouses, problems} = await read([
    '名称*,副条码,最低售价,状态*,东门店,保质期(天),零售价,Remarks,Spare',
    '绿茶,,2,1,30,270,4,checked 3 times,',
  ]);
  expect(problems).toEqual([]);
  expect(warehouses).toMatchObject([{place: '东门店', name: 'Main warehouse'}]);
});

test('a heading that we know is not taken for a warehouse’s name', async () => {
  const other = await newCompany(server);
  await other.owner.createWarehouse({body: {name: 'Wholesale'}});
  const {columns} = await preview(other.owner, 'products', [
    'Name,Wholesale price,Wholesale stock',
    'Tea,3,40',
  ]);
  expect(columns.slice(1)).toMatchObject([
    {field: 'wholesalePrice', place: null},
    {field: 'stock', place: 'Wholesale'},
  ]);
});

test.for([
  ['windows-1252', '4e616d650a436166e9209331802094', 'Café “1€ ”'],
  ['gb18030', 'c3fbb3c60ac2ccb2e8', '绿茶'],
  ['utf-16le', 'fffe4e0061006d0065000a005400e900', 'Té'],
])(
  'a file in %s is refused until its encoding is named',
  async ([encoding, hex, name]) => {
    const file = Buffer.from(hex, 'hex');
    expect(await refusal(read(file))).toMatchObject({cause: 'encoding'});
    expect((await read(file, {encoding})).rows).toMatchObject([{name}]);
  },
);

test.for([
  ['empty', []],
  ['empty', ['Name,Price']],
  ['encoding', Buffer.from('Name\nCafé', 'latin1')],
  ['encoding', Buffer.from('Name\nTea', 'utf16le')],
  ['legacy_excel', Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['broken_quotes', ['Name,Price', '"Pipe,1', 'Tap,2']],
  ['too_many_rows', ['Name', ...Array(LIMITS.rows + 1).fill('Tea')]],
  ['not_a_spreadsheet', zipSync({'content.xml': new Uint8Array(9)})],
])('a whole file is refused as %s', async ([cause, file]) => {
  expect(await refusal(read(file))).toMatchObject({
    status: 400,
    code: 'unreadable_file',
    cause,
  });
});

test('a total that the rows above add up to is no row, and any other is left out in plain sight', async () => {
  const list = ['Name,Price,Stock', 'Tea,2,"1,200"', 'Rice,3,40.5'];
  const endingIn = async last => {
    const {accepted, problems} = await read([...list, last]);
    return [accepted, ...causes(problems)];
  };
  for (const total of ['TOTAL,,"1,240.5"', 'Grand total:,5,1240.5'])
    expect(await endingIn(total)).toEqual([2]);
  for (const doubtful of ['Total,,1241', 'Total,5,', 'Total,9,1240.5'])
    expect(await endingIn(doubtful)).toEqual([2, '4 not_a_record']);
});
