import {documentInput, MOST_LINES} from '@stockslip/core/documents/input';
import {contentOf} from '@stockslip/core/documents/repeats';
import {fillCount} from '@stockslip/core/drafts/count';
import {productLine} from '@stockslip/core/drafts/lines';
import {requestOf} from '@stockslip/core/drafts/request';
import {asSold} from '@stockslip/core/drafts/returns';
import {orderFingerprint} from '@stockslip/core/handover/exchanged';
import {expect, test} from 'vitest';
import release130 from '../../../../test/fixtures/drafts-1.3.0.json';
import version1 from '../../../../test/fixtures/drafts-v1.json';
import {memoryStorage} from '../../../../test/support/memoryStorage';
import {
  draftOf,
  idOf,
  milk,
  withProduct,
} from '../../../../test/support/sampleDrafts';
import {readDrafts, writeDraft} from './draftStorage';

const RATES = [
  null,
  {id: idOf(1), name: 'Standard', percent: '20'},
  {id: idOf(2), name: 'Reduced', percent: '5.5'},
];

const asRepeat = request => contentOf(documentInput.parse(request));

test.each([
  [
    'version 1',
    version1,
    [1145437868, -1386948458, -696633000, -840559950, 96576378],
  ],
  ['1.3.0', release130, release130.fingerprints],
])(
  'drafts stored by %s open whole, and are known as what they sent or showed then',
  async (_, then, fingerprints) => {
    const storage = memoryStorage(new Map(Object.entries(then.stored)));
    const {drafts, unreadableKeys} = await readDrafts(storage);
    expect(unreadableKeys).toEqual([]);
    expect(drafts).toMatchObject(then.drafts);
    expect(drafts.map(requestOf).map(asRepeat)).toEqual(
      then.requests.map(asRepeat),
    );
    expect(drafts.map(orderFingerprint)).toEqual(fingerprints);
  },
);

test('the longest count, with 60-character names, 30-character specs and two barcodes each, fits the 2 MB that Android reads back', async () => {
  const holdings = Array.from({length: MOST_LINES}, (_, index) => ({
    lineId: String(index).padStart(10, '0'),
    product: {
      ...milk,
      id: idOf(index),
      name: 'n'.repeat(60),
      spec: 's'.repeat(30),
    },
    onHand: '1250.000',
  }));
  const draft = fillCount(draftOf('count'), holdings, 'books');
  const items = new Map();
  await writeDraft(memoryStorage(items), draft);

  expect(Buffer.byteLength([...items.values()][0])).toBeLessThan(2_000_000);
  expect((await readDrafts(memoryStorage(items))).drafts).toEqual([draft]);
});

test('so does the longest sale at last prices', async () => {
  const [line] = withProduct(draftOf('sale'), milk).lines;
  const lines = Array.from({length: MOST_LINES}, (_, index) => {
    const text = length => String(index).padStart(length, '1');
    const discount = `0.${index % 1000}`;
    return {
      ...line,
      id: text(10),
      productId: idOf(index),
      code: text(6),
      name: text(60),
      spec: text(30),
      qty: text(1),
      price: `${index}.0000`,
      listPrice: `${index}.5000`,
      discount,
      last: {whose: 'partner', discount},
      taxRate: structuredClone(RATES[index % 3]),
      followsRate: index > 0,
      priceTyped: index === 0,
      service: index === 0,
    };
  });
  const draft = draftOf('sale', {lines});
  const items = new Map();
  await writeDraft(memoryStorage(items), draft);

  expect(Buffer.byteLength([...items.values()][0])).toBeLessThan(2_000_000);
  expect((await readDrafts(memoryStorage(items))).drafts).toEqual([draft]);
});

test('so does the longest sale on a price list, of which only some lines have breaks', async () => {
  const [line] = withProduct(draftOf('sale'), milk).lines;
  const lines = Array.from({length: MOST_LINES}, (_, index) => {
    const price = `${index}.5000`;
    const steps = [
      {price, discount: '0.050', source: 'list', fromQty: '0'},
      {price: `${index}.0000`, discount: '0', source: 'list', fromQty: '240'},
    ].slice(0, 1 + (index % 2));
    return {
      ...line,
      id: String(index).padStart(10, '1'),
      productId: idOf(index),
      code: String(index),
      name: String(index).padStart(60, '1'),
      spec: String(index).padStart(30, '1'),
      price,
      listPrice: price,
      ...(index > 0 && {offered: {steps, at: 0}, listName: 'n'.repeat(60)}),
      ...(index % 2 === 1 && {lastPaid: price}),
    };
  });
  const draft = draftOf('sale', {lines});
  const items = new Map();
  await writeDraft(memoryStorage(items), draft);

  expect(Buffer.byteLength([...items.values()][0])).toBeLessThan(2_000_000);
  expect((await readDrafts(memoryStorage(items))).drafts).toEqual([draft]);
});

test('so does a return of the longest sale', async () => {
  const returned = {exactQty: '0', baseQty: '0.000', amount: '0.00'};
  const sold = Array.from({length: MOST_LINES}, (_, sourceLine) => ({
    sourceLine,
    productId: idOf(sourceLine),
    unit: 'case',
    factor: '12.000',
    qty: '10.000',
    price: '24.0000',
    priceFactor: null,
    discount: '0.000',
    amount: '240.00',
    taxRateId: RATES[sourceLine % 3]?.id,
    returned,
  }));
  const sums = {total: '0.00', waived: '0.00', points: 0};
  const taxed = {net: '0.00', tax: '0.00'};
  const taxes = RATES.slice(1).map(({id, ...rate}) => ({
    taxRateId: id,
    ...rate,
    ...taxed,
    returned: taxed,
  }));
  const sourceTally = {...sums, returned: sums, taxes, lines: sold};
  const draft = draftOf('sale_return', {
    sourceTally,
    lines: sold.map(line => {
      const product = {
        ...milk,
        id: line.productId,
        name: 'n'.repeat(60),
        spec: 's'.repeat(30),
      };
      return asSold(
        productLine({...line, id: String(line.sourceLine), product}),
        line,
        sourceTally,
      );
    }),
  });
  const items = new Map();
  await writeDraft(memoryStorage(items), draft);

  expect(Buffer.byteLength([...items.values()][0])).toBeLessThan(2_000_000);
  expect((await readDrafts(memoryStorage(items))).drafts).toEqual([draft]);
});
