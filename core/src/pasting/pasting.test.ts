import {expect, test} from 'vitest';
import {
  cafe,
  draftOf,
  idOf,
  milk,
  tea,
  withProduct,
} from '../../../test/support/sampleDrafts';
import {MOST_LINES} from '../documents/input';
import {setPartner} from '../drafts/header';
import {removeLine, stepLine} from '../drafts/lines';
import {reprice} from '../drafts/prices';
import {canUndo, undoStep} from '../drafts/undoing';
import {BASE_LIST_IDS} from '../prices/priceLists';
import {addPasted} from './lines';
import {readPasted} from './rows';

const another = (n, code, name, fields = {}) => ({
  ...tea,
  id: idOf(n),
  code,
  name,
  ...fields,
});
const products = [
  milk,
  tea,
  another(20, '00104', 'Cola', {barcode: '036000291452'}),
  another(21, '007', 'Cups'),
  another(22, '7', 'Cups'),
  another(23, 'OLD', 'Rusks', {active: false}),
  another(24, 'DEL', 'Delivery', {service: true}),
  another(25, 'B1', '"Best" tea'),
  another(26, 'B2', 'Item 12'),
];

let lastId = 0;
function paste(text, draft = draftOf('sale'), specialPrices = {}) {
  const {rows, refusal} = readPasted(draft, text.replaceAll('|', '\t'));
  if (refusal) return {refusal};
  return addPasted(draft, rows, {
    products,
    pricing: {source: 'last', specialPrices},
    onHand: new Map([[tea.id, '9']]),
    newLineId: () => String(++lastId),
  });
}
const linesOf = ({draft}) =>
  draft.lines.map(
    ({code, qty, unit, price, discount}) =>
      `${code} ${+qty} ${unit} ${+price} ${+discount}`,
  );

test.each([
  ['ml-014|5\r\n', 'ML-014 5 carton 2.1 0'],
  ['OAT  MILK|2,5', 'ML-014 2.5 carton 2.1 0'],
  ['14006381333938|2', 'ML-014 2 case 24 0'],
  ['ML-014|2|Cases|$1,250.50|10%', 'ML-014 2 case 1250.5 0.1'],
  ['ML-014|1.250,5|1,95|12,5', 'ML-014 1250.5 carton 1.95 0.125'],
  ['ML-014|1.250|1.95', 'ML-014 1.25 carton 1.95 0'],
  ['ML-014|case|3', 'ML-014 3 case 24 0'],
  ['|ML-014|Oat milk|3 pcs||2', 'ML-014 3 carton 2 0'],
  ['ML-014|4006381333931|3', 'ML-014 3 carton 2.1 0'],
  ['ML-014|3|5%', 'ML-014 3 carton 2.1 0.05'],
  ['ML-014|2|3.00|6.00\nTotal|||6.00', 'ML-014 2 carton 3 0'],
  ['104|1', '00104 1 tin 8 0'],
  ['36000291452|1', '00104 1 tin 8 0'],
  ['"龙井茶 ""special"""|4', 'TE-001 4 tin 8 0'],
  ['Item 12\n', 'B2 1 tin 8 0'],
  ['Barcode\n4006381333931', 'ML-014 1 carton 2.1 0'],
  [
    'No.|Qty|Description|Item code|Unit price|Disc %|VAT rate|Total\n1|4|Their words|ML-014|2|0.5|20|7.96',
    'ML-014 4 carton 2 0.005',
  ],
  [
    'Código|Cantidad|Unidad|Precio unitario|Dto.|Importe\nML-014|2|case|22,80 €||45,60',
    'ML-014 2 case 22.8 0',
  ],
  ['序号|商品名称|数量|单价|金额\n1|Cola|6|￥3|18', '00104 6 tin 3 0'],
])('%j becomes %s', (text, line) => {
  const pasted = paste(text);
  expect(pasted.leftOut).toEqual([]);
  expect(linesOf(pasted)).toEqual([line]);
});

test('a stray quote swallows no rows', () => {
  expect(linesOf(paste('"Best" tea|1\nCola|2'))).toHaveLength(2);
});

test.each([
  ['Oat|1', {cause: 'no_match'}],
  ['Cups|1', {cause: 'several'}],
  ['7|1', {cause: 'several'}],
  ['Code|Name|Qty\nML-014|Cola|1', {cause: 'several'}],
  ['4.00638E+12|1', {cause: 'lost_digits'}],
  ['OLD|1', {cause: 'inactive', name: 'Rusks'}],
  ['Cola|1|crate', {cause: 'unit', unit: 'crate'}],
  ['Cola|1,250', {field: 'qty', problem: 'unclear'}],
  ['Cola|0', {field: 'qty', problem: 'not_positive'}],
  ['Cola|0.12345', {field: 'qty', problem: 'too_many_decimals'}],
  ['Name|Qty\nCola|', {field: 'qty', problem: 'required'}],
  ['Name|Qty|Price\nCola|1|#N/A', {field: 'price', problem: 'not_a_number'}],
  ['Cola|1|-2', {field: 'price', problem: 'negative'}],
  ['Cola|1|2|0.1', {field: 'discount', problem: 'unclear'}],
  ['Cola|1|2|150', {field: 'discount', problem: 'too_large'}],
])('%j is left out for %j', (text, fault) => {
  expect(paste(text)).toMatchObject({added: 0, leftOut: [{fault}]});
});

test('an empty column of quantities does not make the prices into them', () => {
  expect(paste('Cola||3').leftOut).toMatchObject([{fault: {field: 'qty'}}]);
});

test('a row that is left out keeps its place and its cells, and the others are added', () => {
  const pasted = paste('Cola|1\n\nRice|2|3.50\n007|4');
  expect(linesOf(pasted)).toEqual(['00104 1 tin 8 0', '007 4 tin 8 0']);
  expect(pasted.leftOut).toMatchObject([
    {row: {row: 3, names: ['Rice'], written: {qty: '2', price: '3.50'}}},
  ]);
});

test('a pasted price stays when the customer is chosen, even if it is the list’s', () => {
  const {draft} = paste('ML-014|1|2.10\nML-014|1|');
  const last = {partnerId: cafe.id, unit: 'carton', factor: '1'};
  const lastPrices = {[milk.id]: [{...last, price: '1.5', discount: '0'}]};
  expect(
    linesOf({draft: reprice(setPartner(draft, cafe), lastPrices)}),
  ).toEqual(['ML-014 1 carton 2.1 0', 'ML-014 1 carton 1.5 0']);
});

test('a product’s pasted rows reach its break together', () => {
  const priceListId = BASE_LIST_IDS.retail;
  const from12 = {priceListId, unit: 'carton', fromQty: '12', price: '1.9'};
  const pasted = rows => linesOf(paste(rows, undefined, {[milk.id]: [from12]}));
  expect(pasted('ML-014|11')).toEqual(['ML-014 11 carton 2.1 0']);
  expect(pasted('ML-014|11\nML-014|1')).toEqual([
    'ML-014 11 carton 1.9 0',
    'ML-014 1 carton 1.9 0',
  ]);
});

test('on a count, rows add up and replace what was counted, and prices and services have no place', () => {
  const begun = withProduct(draftOf('count'), milk, {onHand: '7'});
  const pasted = paste('ML-014|3|-1\nTE-001|0|2\nML-014|2\nDEL|1', begun);
  expect(linesOf(pasted)).toEqual(['ML-014 5 carton 0 0', 'TE-001 0 tin 0 0']);
  expect(pasted.draft.lines.map(line => line.bookQty)).toEqual(['7', '9']);
  expect(pasted.leftOut).toMatchObject([{fault: {cause: 'service'}}]);
});

test('a paste is refused whole if it is too long, or its headings leave a doubt', () => {
  const full = 'Cola|1\n'.repeat(MOST_LINES);
  expect(paste(full).added).toBe(MOST_LINES);
  const begun = withProduct(draftOf('sale'), tea);
  expect(paste(full, begun).refusal).toBe('too_many');
  expect(paste('Code|Wanted\n104|5').refusal).toBe('no_quantity');
  expect(paste('Code|Qty|Cost|Price\n104|5|1|2').refusal).toBe('rival_columns');
});

test('one step undoes a paste or a removal, and keeps what was done to other lines since', () => {
  const before = withProduct(withProduct(draftOf('sale'), tea), milk);
  const [first, second] = before.lines;
  const pasted = paste('Cola|1\n007|2', before).draft;
  for (const after of [pasted, removeLine(before, first.id)]) {
    const draft = undoStep(stepLine(after, second.id, 1), {before, after});
    expect(linesOf({draft})).toEqual([
      'TE-001 1 tin 8 0',
      'ML-014 2 carton 2.1 0',
    ]);
  }
});

test('once the customer has changed, a paste can still be undone, but a removal cannot', () => {
  const before = withProduct(draftOf('sale'), tea);
  const afters = [
    paste('Cola|1', before).draft,
    removeLine(before, before.lines[0].id),
  ];
  expect(
    afters.map(after => canUndo(setPartner(after, cafe), {before, after})),
  ).toEqual([true, false]);
});
