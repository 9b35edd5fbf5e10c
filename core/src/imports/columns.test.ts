import {expect, test} from 'vitest';
import {LANGUAGES} from '../text/languages';
import {understandColumns} from './columns';
import {FIELDS} from './fields';
import {questionsAbout} from './questions';
import {findTable} from './table';
import {WORDS} from './wording';

const OWNER = {roles: ['owner'], warehouseNames: []};

function columnsFor(company, kind, ...rows) {
  const lines = rows.map((text, row) => ({row, cells: text.split('|')}));
  return understandColumns(kind, findTable(kind, lines), company);
}
const columnsOf = (kind, ...rows) => columnsFor(OWNER, kind, ...rows);

const understood = (kind, ...rows) =>
  columnsOf(kind, ...rows)
    .map(({field, place}) => (place ? `${field}@${place}` : (field ?? '-')))
    .join('|');

test.for(LANGUAGES)('our own headings in %s are all understood', language => {
  for (const [kind, fields] of Object.entries(FIELDS)) {
    const headings = fields.map(field => WORDS[language].fields[field]);
    const row = fields.map(field => (field === 'packFactor' ? '6' : ''));
    const taxed = {
      ...OWNER,
      taxRates: [{id: 'vat', name: 'VAT', percent: '20'}],
    };
    const columns = columnsFor(taxed, kind, headings.join('|'), row.join('|'));
    expect(columns.map(({field, place}) => place ?? field)).toEqual(fields);
  }
});

test.for([
  [
    'costPrice',
    '4',
    'supply_price|Buying Price|UNITCOST|Avg. cost|Last Purchase Rate|P. Costo|Último precio de compra|进货价(元)|参考进价|成本均价',
  ],
  [
    'retailPrice',
    '9',
    'SalesUnitPrice|Selling price (incl. VAT)|sellprice|MRP|P.V.P.|Precio Vta.|Precio de venta al público|建议零售价|售价（必填）|Counter price',
  ],
  [
    'wholesalePrice',
    '7',
    'Trade price|Whole Sale Price|Precio por mayor|批发单价',
  ],
  [
    'stock',
    '5',
    'Qty. on hand|QtyOnHand|Closing Stock|Available|Stock (pcs)|Cant.|Unidades|Inventario actual|现有库存量|库存数',
  ],
  [
    'minStock',
    '2',
    'Low stock amount|Re-Order Level|Alert quantity|Inv. Mínimo|Punto de pedido|库存预警',
  ],
  [
    'code',
    'A-1',
    'Part No.|Item #|*ItemCode|Internal Reference|Cód. Artículo|存货编码',
  ],
  ['barcode', '4006381333931', 'EAN13|Bar code|UPC/EAN|CODBARRAS|商品条形码'],
  [
    'unit',
    'kg',
    'U/M|UoM|Unit (box, bottle or bag)|Unidad de medida|主单位|计量单位',
  ],
  [
    '-',
    '1',
    'In stock?|Track stock|Tax rate|Compare at price|Reorder quantity|Min order qty|Qty on order|Weight (kg)|No.|Category ID|Retail value|Precio anterior|最低售价|会员价|入库数量|序号',
  ],
  ['-', 'In stock', 'Stock|Stock status|Brand name|Type'],
  ['-', '500 g', 'Quantity'],
])(
  'a product’s %s, such as %s, is found by its words',
  ([field, cell, headings]) => {
    for (const heading of headings.split('|'))
      expect
        .soft(understood('products', `Name|${heading}`, `Tea|${cell}`), heading)
        .toBe(`name|${field}`);
  },
);

test.for([
  [
    'balance',
    '5',
    'Amount owed|Outstanding balance|Total Due|Open Balance|Account bal.|Adeudo|Saldo pendiente|Debe|欠款金额|尚欠',
  ],
  [
    'receivable',
    '5',
    'Total Receivable|Receivable Balance|Cuentas por cobrar|应收欠款',
  ],
  ['payable', '5', 'To pay|Saldo a pagar|应付账款余额'],
  ['creditLimit', '5', 'Cupo|Límite crédito|欠款额度'],
  ['phone', '600 111 222', 'Main Phone|Contact No.|Contact|Telf.|联系方式'],
  ['address', 'Jalisco', 'Estado|POAddressLine1|Billing city'],
  ['active', 'Activo', 'Estado|Is active'],
  ['-', '5', 'Overdue balance|Points balance|Due date|Total spent|Fax|预收款'],
])(
  'a partner’s %s, such as %s, is found by its words',
  ([field, cell, headings]) => {
    for (const heading of headings.split('|'))
      expect
        .soft(understood('partners', `Name|${heading}`, `Ana|${cell}`), heading)
        .toBe(`name|${field}`);
  },
);

test.for([
  ['name|-', 'Item|Description', 'Jasmine rice|Long grain'],
  ['-|code|name', 'ITEM|CODIGO|PRODUCTO', '1|A1|ARROZ'],
  ['name|-', 'Product/Kit Name|Description', 'Tea|Loose leaf'],
  ['name|retailPrice|costPrice', 'name|list_price|standard_price', 'Tea|9|4'],
  ['code|name', 'Artículo|Descripción', 'A104|Arroz'],
  ['code|name', 'No.|Description', '1896-S|Desk', '1900-S|Chair'],
  ['code|name', 'No.|Description', '1000|Bicycle', '1001|Wheel'],
  ['-|name', 'No.|Description', '1|Bicycle', '2|Wheel', '1|Desk'],
  ['name|retailPrice|-', 'Name|Regular price|Sale price', 'Tea|9|8'],
  ['name|-|retailPrice', 'Name|MRP|Sale price', 'Tea|9|8'],
  ['name|wholesalePrice|retailPrice', 'Name|Price|Retail price', 'Tea|7|9'],
  ['name|retailPrice|-', 'Name|Price|Retail price', 'Tea|7|0.00'],
  ['name|retailPrice|stock', 'Name|Rate|Qty', 'Tea|2|5'],
  [
    'name|costPrice|retailPrice|stock|-',
    '品名|进价|单价|数量|金额',
    '茶|1|2|5|10',
  ],
  ['name|-|stock', 'Name|Opening stock|Stock on hand', 'Tea|9|0'],
  ['name|stock|-', 'Name|Stock|Stock abroad', 'Tea|9|2'],
  [
    'name|stock@Main|minStock@Main|stock@Market_Street',
    'name|inventory_Main|reorder_point_Main|inventory_Market_Street',
    'Tea|1|2|3',
  ],
  [
    'name|stock@Bodega 1|stock@Bodega 12|-',
    'Nombre|Bodega 1|Stock Bodega 12|Stock total',
    'Té|1|2|3',
  ],
  ['name|stock@总仓|stock@东门店', '名称|总仓|东门店', '茶|1|2'],
  [
    'name|spec|retailPrice',
    'Description|Pack size|Case price',
    'Cola can|24x330ml|9',
  ],
  [
    'name|packFactor|packRetailPrice',
    'Description|Pack size|Case price',
    'Cola can|24|9',
  ],
  [
    'name|unit|packUnit|packFactor',
    'Description|Unit|Pack|Pack size',
    'Cola|can|case|24',
  ],
  ['name|spec', 'Description|Pack', 'Cola|24x330ml'],
  [
    'name|-|-|stock|costPrice|stockValue',
    'Particulars|1-Apr to 31-Mar||||',
    '|Inwards||Closing Balance||',
    '|Quantity|Value|Quantity|Rate|Value',
    'Bolt|9|18|5 Nos|2|10',
  ],
])('columns are read together as %s', ([fields, ...rows]) => {
  expect(understood('products', ...rows)).toBe(fields);
});

test('a vital field with no column is asked about, among the unused columns that could hold it', () => {
  const asked = (kind, ...rows) =>
    questionsAbout(kind, columnsOf(kind, ...rows), OWNER).map(
      ({field, columns}) => `${field}: ${columns.map(({heading}) => heading)}`,
    );
  expect(
    asked(
      'products',
      'Ware|We charge|Old price|Weight|Left|Nothing',
      'Tea|9|8|0.5|3|0',
    ),
  ).toEqual([
    'name: Ware',
    'retailPrice: We charge,Old price,Left',
    'costPrice: We charge,Old price,Left',
    'stock: We charge,Left',
  ]);
  expect(asked('products', 'Name|Price|Tax rate', 'Tea|9|21')).toEqual([]);
  expect(
    asked(
      'products',
      'SKU|Model|Description',
      'A1|Desk phone|',
      'A2|Cord|',
      'A3|Dock|It fits all',
    ),
  ).toEqual(['name: Description,Model']);
  expect(asked('products', 'Name|Case qty|Price', 'Oil|4|9')).toEqual([
    'packFactor: Case qty',
  ]);
  for (const [header, cells] of [
    ['Unit price', '9'],
    ['Price|Case price', '9|30'],
    ['Price|Unit', '9|tin'],
  ])
    expect(
      asked('products', `Name|Case qty|${header}`, `Oil|4|${cells}`),
    ).toEqual([]);
  expect(
    asked(
      'products',
      'Name|Cost|1 kg|MAP',
      'Oud|1|6|N/A',
      'Musk|1|7|N/A',
      'Rose|1|8|9',
    ),
  ).toEqual(['retailPrice: 1 kg,MAP', 'stock: 1 kg,MAP']);
  expect(asked('products', 'Name|Price|RRP|Margin', 'Tea|2|3|33%')).toEqual([
    'costPrice: RRP,Price',
  ]);
  const insured = ['Ana', 'Bo', 'Cy', 'Di', 'Ed'].map(name => `Acme|${name}`);
  expect(asked('partners', 'Company|Insured', ...insured)).toEqual([
    'name: Company,Insured',
  ]);
  expect(asked('partners', 'Name|Fax|Tab', 'Ana|5550100|12.50')).toEqual([
    'balance: Tab',
  ]);
});
