import {describe, expect, test} from 'vitest';
import {
  cafe,
  draftOf,
  milk,
  store,
  tea,
} from '../../../test/support/sampleDrafts';
import {pack, unpack} from '../handover/payload';
import {addPasted} from '../pasting/lines';
import {readPasted} from '../pasting/rows';
import {basePack} from '../records/packs';
import {
  batchToName,
  countByBatch,
  nextBatchLine,
  putBatchLine,
  receivedExpired,
} from './batchLines';
import {fillCount, keepDifference} from './count';
import {inlineErrorsOf} from './inlineErrors';
import {batchOutlook} from './lineBatches';
import {addProduct, stepLine} from './lines';
import {withProductNames} from './names';
import {draftProblems, requestOf} from './request';

const TODAY = '2027-01-11';
const dated = {...milk, dated: true};
const X = {expiresOn: '2027-01-10', lot: 'X'};
const A = {expiresOn: '2027-01-21', lot: 'A'};
const B = {expiresOn: '2027-03-15', lot: 'B'};
const held = [
  {...X, qty: '3.000'},
  {...A, qty: '2.000'},
  {...B, qty: '5.000'},
];
const pricing = {source: 'last'};
const rules = {requiredFields: [], waiveLimit: null};

let lastId = 0;
const newLineId = () => String(++lastId);
const start = (type, fields = {}) =>
  draftOf(type, {warehouse: store, partner: cafe, ...fields});
const scan = (draft, ...codes) =>
  codes.reduce(
    (now, code) =>
      addProduct(
        now,
        {
          lineId: newLineId(),
          product: dated,
          pack: basePack(dated),
          onHand: '10',
          batch: code && batchToName(now, dated.id, code, held),
        },
        pricing,
      ),
    draft,
  );
const linesOf = ({lines}) =>
  lines.map(({qty, expiresOn, lot}) =>
    [+qty, expiresOn, lot].filter(part => part !== undefined).join(' '),
  );

describe('receiving', () => {
  test('each batch has a line, and a plain barcode adds to the latest', () => {
    const draft = scan(start('purchase'), A, B, {...A, lot: 'a'}, null);
    expect(linesOf(draft)).toEqual(['2 2027-01-21 A', '2 2027-03-15 B']);
    expect(requestOf(draft).lines).toMatchObject([A, B]);
    expect(unpack(pack(draft)).lines).toMatchObject([{...A, dated: true}, B]);
  });

  test('a line without a date is refused with no signal, and a scan dates it without adding one', () => {
    const bare = scan(start('purchase'), null, null);
    expect(draftProblems(bare, rules)).toEqual({
      'lines.0.expiresOn': 'required',
    });
    expect(linesOf(scan(bare, B))).toEqual(['2 2027-03-15 B']);
    expect(draftProblems(scan(bare, B), rules)).toEqual({});
    for (const excuse of [
      {waitingSince: '2027-01-10T09:00:00.000Z'},
      {ordering: {dueDate: null}},
    ])
      expect(draftProblems({...bare, ...excuse}, rules)).toEqual({});
  });

  test('a second batch is at the price that the first was given', () => {
    const draft = scan(start('purchase'), A);
    const priced = putBatchLine(draft, {...draft.lines[0], price: '0.95'});
    expect(scan(priced, B).lines[1]).toMatchObject({
      ...B,
      qty: '1',
      price: '0.95',
    });
  });

  test('another batch starts with what was taken off the first', () => {
    const draft = scan(start('purchase'), A);
    const ordered = {...draft.lines[0], qty: '20'};
    const first = {...ordered, qty: '12'};
    const second = nextBatchLine(ordered, first, 'next');
    expect(linesOf([first, second].reduce(putBatchLine, draft))).toEqual([
      '12 2027-01-21 A',
      '8',
    ]);
  });

  test('a past date is asked about once, and by the purchase’s own date', () => {
    const draft = scan(start('purchase'), X, A);
    expect(receivedExpired(draft, TODAY)).toMatchObject([X]);
    expect(receivedExpired({...draft, date: X.expiresOn}, TODAY)).toEqual([]);
    const known = putBatchLine(draft, {...draft.lines[0], takenExpired: true});
    expect(receivedExpired(known, TODAY)).toEqual([]);
  });

  test('a product that is dated no longer loses its batch, unless its draft was sent', () => {
    const draft = scan(start('purchase'), A);
    const plain = new Map([[milk.id, milk]]);
    expect(linesOf(withProductNames(draft, plain))).toEqual(['1']);
    const sent = {...draft, sendState: 'unanswered'};
    expect(requestOf(withProductNames(sent, plain))).toEqual(requestOf(sent));
  });
});

describe('selling', () => {
  test('a scan names a batch only if the warehouse holds it', () => {
    const unknown = {expiresOn: '2028-01-01', lot: 'Z'};
    expect(linesOf(scan(start('sale'), {lot: 'b'}, unknown, null))).toEqual([
      '1 2027-03-15 B',
      '2',
    ]);
  });

  test('a line passes over what has expired and what another line names, until nothing else is left', () => {
    let draft = scan(start('sale'), null, A, A);
    const outlook = () => batchOutlook(draft, draft.lines[0], held, TODAY);
    expect(outlook()).toMatchObject({batches: [B], expired: false});
    for (let more = 0; more < 5; more++)
      draft = stepLine(draft, draft.lines[0].id, 1);
    expect(outlook()).toMatchObject({batches: [B, X], expired: true});
    draft = {...draft, type: 'write_off'};
    expect(outlook()).toMatchObject({batches: [X, B], expired: false});
  });

  test('a short batch is told beside its own line, until that is changed', () => {
    const draft = scan(start('sale'), A, A, A, B);
    const [first] = draft.lines;
    const products = [{productId: milk.id, available: '2.000', batch: A}];
    const refused = {draft, error: {code: 'insufficient_stock', products}};
    const marked = now => [...inlineErrorsOf(now, refused).lines.keys()];
    expect(marked(draft)).toEqual([first.id]);
    expect(marked(stepLine(draft, first.id, -1))).toEqual([]);
  });
});

describe('counting', () => {
  const filled = from =>
    fillCount(
      start('count'),
      [{lineId: 'a', product: dated, onHand: '10'}],
      from,
    );

  test('a product goes batch by batch, starting as the count did', () => {
    const apart = draft => countByBatch(draft, draft.lines[0], held, newLineId);
    expect(apart(filled('books')).lines.map(({qty}) => qty)).toEqual([
      '3',
      '2',
      '5',
    ]);
    expect(apart(filled('zero')).lines.map(({qty}) => qty)).toEqual([
      '0',
      '0',
      '0',
    ]);
    expect(
      linesOf(keepDifference(apart(filled('books')), milk.id, '9')),
    ).toEqual(['9']);
  });

  test('a scan does not turn what was counted whole into “no date”', () => {
    expect(linesOf(scan(filled('books'), A))).toEqual(['11']);
    expect(linesOf(scan(filled('zero'), A, B, A))).toEqual([
      '2 2027-01-21 A',
      '1 2027-03-15 B',
    ]);
  });

  test('pasted batches replace the line of the whole product', () => {
    const rows =
      'Code|Counted|Expiry|Lot\nML-014|2|21/1/27|A\nML-014|4|15/3/27|B';
    expect(linesOf(paste(rows, filled('books')).draft)).toEqual([
      '2 2027-01-21 A',
      '4 2027-03-15 B',
    ]);
  });
});

function paste(text, draft = start('purchase'), order = 'dmy') {
  const habits = {order, today: TODAY};
  const {rows} = readPasted(draft, text.replaceAll('|', '\t'), habits);
  const products = [dated, tea];
  return addPasted(draft, rows, {
    products,
    pricing,
    onHand: new Map(),
    newLineId,
  });
}

describe('pasting', () => {
  test.each([
    ['ML-014|6|1.10|15/03/2027|B'],
    ['ML-014|6|15.03.27|B|1.10'],
    ['ML-014|6|1.10|03/15/2027|B'],
    ['Lot no.|Best before|Item|Qty|Unit price\nB|2027-03-15|Oat milk|6|1.10'],
    [
      'Código|Cantidad|Precio|Fecha de caducidad|Lote\nML-014|6|1,10|15-mar-27|B',
    ],
    ['编码|数量|单价|有效期至|批号\nML-014|6|1.10|2027/3/15|B'],
    ['(01)04006381333931(17)270315(10)B|6|1.10'],
  ])('%j', text => {
    const {draft} = paste(text);
    expect(linesOf(draft)).toEqual(['6 2027-03-15 B']);
    expect(+draft.lines[0].price).toBe(1.1);
  });

  test('a bad date leaves its row out, and means nothing to a product that is not dated', () => {
    const {draft, leftOut} = paste(
      'ML-014|6|31/02/2027|B\nTE-001|2|31/02/2027|B',
    );
    expect(linesOf(draft)).toEqual(['2']);
    expect(leftOut).toMatchObject([
      {
        fault: {cause: 'not_a_date'},
        row: {written: {expiresOn: '31/02/2027', lot: 'B'}},
      },
    ]);
  });
});
