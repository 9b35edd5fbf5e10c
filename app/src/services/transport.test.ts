import {createServer} from 'node:http';
import {once} from 'node:events';
import axios from 'axios';
import {expect, onTestFinished, test, vi} from 'vitest';
import {call, exchange} from './transport';

test('a server that stays silent for ten seconds counts as offline', async () => {
  const silent = createServer().listen(0, '127.0.0.1');
  await once(silent, 'listening');
  vi.useFakeTimers({toFake: ['setTimeout', 'clearTimeout']});
  onTestFinished(() => {
    vi.useRealTimers();
    silent.close().closeAllConnections();
  });

  const failed = vi.fn();
  const asking = exchange(
    axios.create({adapter: 'fetch'}),
    {address: `http://127.0.0.1:${silent.address().port}`},
    call('health'),
  ).catch(failed);
  await once(silent, 'request');

  await vi.advanceTimersByTimeAsync(9_999);
  expect(failed).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(1);
  await asking;
  expect(failed).toHaveBeenCalledWith({code: 'offline', status: null});
});
