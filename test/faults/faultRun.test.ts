import {expect, test} from 'vitest';
import {WHOLESALE_KINDS} from '../support/stories/kinds';
import {faultRun} from './faultRun';

test('the books survive killed servers, cut connections and a bad network', async () => {
  const counts = await faultRun({seed: 1, documents: 600, kills: 4});
  expect(counts.kills).toBe(4);
  expect(counts['documents with tax']).toBeGreaterThan(100);
  for (const fault of [
    'database cuts',
    'connections broken',
    'replies dropped',
    'requests repeated',
    'refused: insufficient_stock',
    'refused: book_changed',
    'refused: over_delivery',
    ...WHOLESALE_KINDS,
    'vans loaded',
    'vans settled',
    'special prices set',
    'bulk changes',
    'sales at list prices',
  ]) {
    expect(counts[fault], fault).toBeGreaterThan(0);
  }
});
