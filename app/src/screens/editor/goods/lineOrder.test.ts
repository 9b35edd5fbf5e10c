import {expect, test} from 'vitest';
import {afterAdding, inShownOrder} from './lineOrder';

function shownAfter(count, ...scanned) {
  const lines = Array.from({length: count}, (_, at) => ({id: String(at)}));
  const last = scanned.reduce(
    (before, id) => afterAdding(before, id, lines),
    undefined,
  );
  return inShownOrder(lines, last).map(line => line.id);
}

test('a short draft is shown as it was entered', () => {
  expect(shownAfter(3, '2', '1')).toEqual(['0', '1', '2']);
});

test('a long draft shows what was scanned last on top, and each line once', () => {
  const shown = shownAfter(100, '70', 'since removed', '5', '70');
  expect(shown.slice(0, 3)).toEqual(['70', '5', '0']);
  expect(shown).toHaveLength(100);
});
