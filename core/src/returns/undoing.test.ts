import {expect, test} from 'vitest';
import {createDice} from '../../../test/support/dice';
import {draftOf, milk, tea} from '../../../test/support/sampleDrafts';
import {composeLines, ratesOf} from '../books/compose';
import type {RecordLookup} from '../books/references';
import type {ReturnSource} from '../books/returns';
import {describeFrom} from '../books/stockChecks';
import {baseQty} from '../documents/amounts';
import type {PostedDocument} from '../documents/document';
import {documentInput, type DocumentRequest} from '../documents/input';
import {priceDocument} from '../documents/pricing';
import {returnDraft} from '../drafts/derived';
import type {Draft} from '../drafts/draft';
import {amountOn, draftFigures} from '../drafts/figures';
import {productLine} from '../drafts/lines';
import {requestOf} from '../drafts/request';
import {addAsSold, linkReturn} from '../drafts/returns';
import {dec, fixed, min, sum} from '../numbers/decimal';
import {basePack} from '../records/packs';
import {linkedLines} from './linkedLines';
import {returnableOf, tallyOf} from './returnable';
import type {Tally} from './tally';

const SIZES = {case: '24', gallon: '3.785', sack: '25000', cup: '0.237'};
const packs = Object.entries(SIZES).map(([unit, factor]) => ({
  ...basePack({unit}),
  factor,
}));
const goods = [milk, tea].map(product => ({...product, costPrice: '1', packs}));
const products = new Map(goods.map(product => [product.id, product]));
const rates = ['5.5', '21'].map(percent => ({
  id: crypto.randomUUID(),
  name: percent,
  percent,
  active: true,
}));
const none = new Map<string, never>();
const records: RecordLookup = {
  products,
  partners: none,
  warehouses: none,
  accounts: none,
  categories: none,
  taxRates: new Map(rates.map(rate => [rate.id, rate])),
  staff: none,
  memberCards: none,
};
const describe = describeFrom(products);
const blank = draftOf('sale_return');

function billOf(request: Partial<DocumentRequest>, tally?: Tally) {
  const input = documentInput.parse({id: blank.id, type: 'sale', ...request});
  const composed = composeLines(input, records);
  const linked = tally && linkedLines(composed, input.lines, tally);
  const lines = linked?.lines ?? composed;
  const {total, taxes, waived, points} = priceDocument(
    {...input, lines, taxes: ratesOf(lines, input, records)},
    tally,
  );
  const [excess] = linked?.passed ?? [];
  return {
    lines,
    total,
    taxes,
    waived: fixed(waived, 'amount'),
    rounding: '0.00',
    payments: [],
    points,
    excess,
  };
}

const movedBy = (bills: readonly Pick<PostedDocument, 'lines'>[]) =>
  goods.map(({id}) =>
    sum(
      bills.flatMap(bill => bill.lines).filter(line => line.productId === id),
      line => line.baseQty ?? baseQty(line.qty!, line.factor),
    ).toFixed(),
  );

test('returning everything, in any pieces and units and with voids between, undoes a sale as the editor foretold', () => {
  for (let seed = 1; seed <= 200; seed++) {
    const dice = createDice(seed);
    const figure = (most: number, places: number) =>
      dec(`${1 + dice.below(most * 10 ** places)}e-${places}`).toFixed();
    const someGoods = (most: number) =>
      productLine({
        id: String(dice.below(1e9)),
        product: dice.one(goods),
        unit: dice.one([null, null, ...Object.keys(SIZES)]),
        qty: figure(most, dice.one([0, 0, 1, 2])),
      });

    const taxIncluded = dice.chance(0.5);
    const sold = billOf({
      taxIncluded,
      memberCardId: blank.id,
      lines: Array.from({length: 1 + dice.below(4)}, () => {
        const {productId, unit, qty} = someGoods(9);
        const price = figure(dice.one([1, 40]), dice.one([2, 4]));
        return {
          productId,
          unit,
          qty,
          price,
          taxRateId: dice.one([null, ...rates.map(({id}) => id)]),
          discount: dice.one(['0', '0.5', '0.333', '1']),
        };
      }),
    });
    const document = {
      ...sold,
      taxIncluded,
      id: blank.id,
      status: 'posted',
      salespersonId: blank.id,
      total: fixed(sold.total, 'amount'),
      waived: fixed(min(sold.total, dec(figure(1, 2))), 'amount'),
    } as PostedDocument;
    const returns: ReturnSource['returns'][number][] = [];
    const source = {document, entries: [], returns};
    const everything = () =>
      returnDraft(blank, document, returnableOf(source, describe), products);

    function post(draft: Draft) {
      const bill = billOf(requestOf(draft), tallyOf(source));
      const total = fixed(bill.total, 'amount');
      expect(bill.excess, `seed ${seed}`).toBeUndefined();
      expect(draftFigures(draft), `seed ${seed}`).toMatchObject({
        total,
        waived: bill.waived,
        owed: '0.00',
      });
      expect(bill.lines.map(line => line.amount)).toEqual(
        draft.lines.map(line => fixed(amountOn(draft, line), 'amount')),
      );
      returns.push({...bill, total, number: ''});
    }

    for (let step = 0; step < 8; step++) {
      const whole = everything();
      const piece = dice.chance(0.5)
        ? addAsSold({...whole, lines: []}, whole.sourceTally!, someGoods(3))
        : linkReturn({...blank, lines: [someGoods(2), someGoods(2)]}, whole);
      if (piece.lines.length > 0 && !draftFigures(piece).shares?.passed.size)
        post(piece);
      if (dice.chance(0.3)) returns.splice(dice.below(returns.length + 1), 1);
    }
    const rest = everything();
    if (rest.lines.length > 0) post(rest);

    const {items, tally} = returnableOf(source, describe);
    const {total, waived, points} = document;
    expect([items, tally.returned, movedBy(returns)], `seed ${seed}`).toEqual([
      [],
      {total, waived, points},
      movedBy([document]),
    ]);
    for (const {net, tax, returned} of tally.taxes ?? [])
      expect(returned, `seed ${seed}`).toEqual({net, tax});
  }
});
