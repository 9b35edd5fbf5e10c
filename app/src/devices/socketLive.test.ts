import {once} from 'node:events';
import {createServer} from 'node:http';
import {Server} from 'socket.io';
import {expect, onTestFinished, test, vi} from 'vitest';
import {socketLive} from './socketLive';

test('comes back with a new token after a refusal, under the server’s own path, until closed', async () => {
  const http = createServer().listen(0, '127.0.0.1');
  const server = new Server(http, {path: '/shop/socket.io'});
  onTestFinished(() => server.close());
  server.use(({handshake}, next) =>
    next(handshake.auth.token === 'fresh' ? undefined : new Error('expired')),
  );
  await once(http, 'listening');

  const heard = [];
  const close = socketLive.open({
    address: `http://127.0.0.1:${http.address().port}/shop/`,
    getToken: vi.fn().mockResolvedValueOnce('stale').mockResolvedValue('fresh'),
    onConnect: () => heard.push('connect'),
    onDisconnect: () => heard.push('disconnect'),
    onChanged: () => heard.push('changed'),
  });
  onTestFinished(close);

  const socket = await new Promise(resolve => server.on('connection', resolve));
  socket.emit('changed');
  await expect
    .poll(() => heard, {timeout: 20_000})
    .toEqual(['connect', 'changed']);

  close();
  await once(socket, 'disconnect');
  expect(heard).toHaveLength(2);
});
