import {openPool} from '@stockslip/server/db/database';
import {longRead} from '@stockslip/server/db/longReads';
import {expect, inject, test, vi} from 'vitest';

test('however many reports and exports are asked for, they leave connections for posting', async ({
  onTestFinished,
}) => {
  const pool = openPool(inject('databaseUrl'), 4);
  onTestFinished(() => pool.end());
  let finish;
  const held = new Promise(resolve => (finish = resolve));
  const read = vi.fn(() => held);

  const reads = Array.from({length: 12}, (_, index) =>
    longRead(pool, index % 2 ? 'report' : 'export', `${index}`, read),
  );
  await vi.waitFor(() => expect(read).toHaveBeenCalledTimes(2), 20_000);
  expect((await pool.query('select 1 as served')).rows).toEqual([{served: 1}]);
  expect(read).toHaveBeenCalledTimes(2);

  finish();
  await Promise.all(reads);
  expect(read).toHaveBeenCalledTimes(12);
});
