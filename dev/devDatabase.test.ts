import {once} from 'node:events';
import {createServer} from 'node:net';
import {expect, onTestFinished, test} from 'vitest';
import {prepareDatabase} from './devDatabase';

async function listen(onStartup) {
  const server = createServer(socket =>
    socket.once('data', () => onStartup(socket)),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close());
  return `postgres://ana@127.0.0.1:${server.address().port}/stockslip_dev`;
}

function errorResponse(code, message) {
  const packet = Buffer.from(`E....SFATAL\0C${code}\0M${message}\0\0`);
  packet.writeInt32BE(packet.length - 1, 1);
  return packet;
}

test('a PostgreSQL that wants a password leads to the setting', async () => {
  const address = await listen(socket =>
    socket.end(
      errorResponse('28P01', 'password authentication failed for user "ana"'),
    ),
  );
  await expect(prepareDatabase(address)).rejects.toThrow(
    /^PostgreSQL wants a password.*\nSet DATABASE_URL/,
  );
});

test('so does one that cannot be reached', async () => {
  const address = await listen(socket => socket.resetAndDestroy());
  await expect(prepareDatabase(address)).rejects.toThrow(
    /^PostgreSQL cannot be reached.*\nSet DATABASE_URL/,
  );
});

test('a setting that is no address is refused before any connection', async () => {
  await expect(prepareDatabase('stockslip_dev')).rejects.toThrow(
    'DATABASE_URL is not an address.',
  );
});
