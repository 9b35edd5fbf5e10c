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

test('a mail that was not taken is told as such, and any other 503 as no connection', async () => {
  const failureFor = code =>
    exchange(
      axios.create({
        adapter: async config => ({
          status: 503,
          headers: {'content-type': 'application/json'},
          data: {error: {code}},
          config,
        }),
      }),
      {address: 'https://books.example'},
      call('mailDocument', {params: {id: '1'}, body: {}}),
    ).catch(failure => failure.code);
  expect(await failureFor('mail_not_sent')).toBe('mail_not_sent');
  expect(await failureFor('unavailable')).toBe('offline');
});
