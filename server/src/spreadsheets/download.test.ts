import {randomUUID} from 'node:crypto';
import {PassThrough} from 'node:stream';
import {setImmediate} from 'node:timers/promises';
import {SHEET_FORMATS} from '@stockslip/core/reports/sheet';
import {expect, test, vi} from 'vitest';
import {sheetWriters} from './download';

test.each(SHEET_FORMATS)(
  'an endless %s sheet waits for its reader, and stops when the reader leaves',
  async format => {
    let released = false;
    async function* batches() {
      try {
        for (;;)
          yield setImmediate(Array.from({length: 200}, () => [randomUUID()]));
      } finally {
        released = true;
      }
    }
    const unread = new PassThrough();
    const writing = sheetWriters[format](
      {
        name: 'Ids',
        columns: [{heading: 'Id', kind: 'text'}],
        batches: batches(),
      },
      unread,
    );

    await vi.waitFor(() => expect(unread.writableNeedDrain).toBe(true), 20_000);
    unread.destroy();

    await expect(writing).rejects.toThrow();
    await vi.waitFor(() => expect(released).toBe(true));
  },
);
