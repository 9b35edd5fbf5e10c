import {expect, test} from 'vitest';
import {sampleDraft} from '../../../test/support/sampleSlips';
import {finishInspection} from '../inspection/progress';
import {inspectionAfterEdit} from '../inspection/reopen';
import {afterExchange, isAsExchanged} from './exchanged';
import {pack, unpack} from './payload';
import {receivePayload} from './receive';

/** One phone's copy of an order for 5 each of two products. */
function phoneOf(role, draft?) {
  const phone = {
    draft,
    show() {
      phone.draft = {...afterExchange(phone.draft), handedOver: true};
      return pack(phone.draft);
    },
    /** Takes the code unless that needs a question, and tells what came of it. */
    scan(code) {
      const {draft, kept, losesWork} = receivePayload(unpack(code), {
        owner: {},
        roles: [role],
        existing: phone.draft,
        now: new Date(),
      });
      if (!losesWork) phone.draft = draft;
      return losesWork ? 'asks' : (kept ?? 'taken');
    },
    inspect(...counts) {
      const {lines} = phone.draft;
      const inspected = Object.fromEntries(
        counts.map((count, n) => [lines[n].id, count]),
      );
      const inspection = finishInspection({
        lines,
        inspection: {mode: 'partial', state: 'in_progress', inspected},
      });
      phone.draft = {...phone.draft, inspection, handedOver: false};
    },
    edit(change) {
      const lines = change(phone.draft.lines);
      const inspection = inspectionAfterEdit(phone.draft, lines);
      phone.draft = {...phone.draft, lines, inspection, handedOver: false};
    },
    progress() {
      const {lines, inspection} = phone.draft;
      const counts = lines.map(
        ({id, qty}) => `${inspection?.inspected[id] ?? 0}/${qty}`,
      );
      return `${inspection?.state} ${counts.join(' ')}`;
    },
  };
  return phone;
}

const first = fields => lines => lines.with(0, {...lines[0], ...fields});

function inspectedOrder(role = 'warehouse') {
  const [clerk, keeper] = [phoneOf('sales', sampleDraft(2)), phoneOf(role)];
  const slip = clerk.show();
  keeper.scan(slip);
  keeper.inspect('5', '3');
  return {clerk, keeper, slip};
}

test.each(['warehouse', 'owner'])(
  'the slip scanned again leaves the %s’s inspection finished, handed back or not',
  role => {
    const {keeper, slip} = inspectedOrder(role);
    expect(keeper.scan(slip)).toBe('inspection');
    keeper.show();
    expect(keeper.scan(slip)).toBe('inspection');
    expect(keeper.progress()).toBe('partial 5/5 3/5');
  },
);

test('the clerk’s own slip does not undo the inspection that came back', () => {
  const {clerk, keeper, slip} = inspectedOrder();
  const result = keeper.show();
  expect([result, slip, result].map(clerk.scan)).toEqual([
    'taken',
    'inspection',
    'taken',
  ]);
  expect(clerk.progress()).toBe('partial 5/5 3/5');
  expect(isAsExchanged(clerk.draft)).toBe(true);
});

test('an order that was taken back and repriced keeps its price, and gains the inspection', () => {
  const {clerk, keeper} = inspectedOrder();
  clerk.edit(lines => first({price: '1'})(lines).toReversed());
  expect(clerk.scan(keeper.show())).toBe('order');
  expect(clerk.progress()).toBe('partial 3/5 5/5');
  expect(clerk.draft.lines[1].price).toBe('1');
  expect(isAsExchanged(clerk.draft)).toBe(false);
});

test('a larger order keeps the keeper’s counts, and its first slip then needs a question', () => {
  const {clerk, keeper, slip} = inspectedOrder();
  clerk.edit(first({qty: '7'}));
  expect(keeper.scan(clerk.show())).toBe('inspection');
  expect(keeper.progress()).toBe('in_progress 5/7 3/5');
  expect(keeper.scan(slip)).toBe('asks');
});

test('a second round goes through, and its slip scanned again undoes nothing', () => {
  const {clerk, keeper} = inspectedOrder();
  clerk.scan(keeper.show());
  clerk.edit(first({qty: '7'}));
  const slip = clerk.show();
  expect(keeper.scan(slip)).toBe('taken');
  keeper.inspect('7', '2');
  expect(clerk.scan(keeper.show())).toBe('taken');
  expect(keeper.scan(slip)).toBe('asks');
  expect([clerk, keeper].map(phone => phone.progress())).toEqual([
    'partial 7/7 2/5',
    'partial 7/7 2/5',
  ]);
});

test('a count that was corrected is not put back by its earlier code', () => {
  const {clerk, keeper} = inspectedOrder();
  const mistaken = keeper.show();
  clerk.scan(mistaken);
  clerk.show();
  keeper.inspect('4', '3');
  expect(clerk.scan(keeper.show())).toBe('taken');
  expect([clerk.scan(mistaken), keeper.scan(mistaken)]).toEqual([
    'asks',
    'asks',
  ]);
});

test.each([
  ['lacks a counted line', clerk => clerk.edit(lines => lines.slice(1))],
  ['was counted apart', clerk => clerk.inspect('1')],
])('the keeper is asked about a code never seen that %s', (_, change) => {
  const {clerk, keeper} = inspectedOrder();
  keeper.show();
  change(clerk);
  expect(keeper.scan(clerk.show())).toBe('asks');
});

test('when both phones have changed the order, the user chooses', () => {
  const {clerk, keeper: owner} = inspectedOrder('owner');
  owner.edit(first({price: '2'}));
  const code = owner.show();
  expect(phoneOf('sales', clerk.draft).scan(code)).toBe('taken');
  clerk.edit(first({price: '1'}));
  expect(clerk.scan(code)).toBe('asks');
});

test('an order that waits to be posted keeps its place when its code is scanned again', () => {
  const {clerk, keeper} = inspectedOrder();
  const result = keeper.show();
  clerk.scan(result);
  const waiting = {
    sendState: 'waiting',
    date: '2027-01-07',
    dateStamped: true,
    waitingSince: '2027-01-07T10:00:00.000Z',
  };
  Object.assign(clerk.draft, waiting);
  expect(clerk.scan(result)).toBe('taken');
  expect(clerk.draft).toMatchObject(waiting);
  expect(isAsExchanged(clerk.draft)).toBe(false);
});
