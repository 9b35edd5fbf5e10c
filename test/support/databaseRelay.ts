import {EventEmitter, once} from 'node:events';
import {connect, createServer, type AddressInfo, type Socket} from 'node:net';
import {TLSSocket} from 'node:tls';
import pg from 'pg';

/** Stands between a server and its database, so that a test can take the database away from that server alone. Given a certificate and its key, it insists on TLS. */
export async function startDatabaseRelay(databaseUrl: string, pem?: Buffer) {
  const {host, port} = new pg.Client(databaseUrl);
  const target = host.startsWith('/')
    ? {path: `${host}/.s.PGSQL.${port}`}
    : {host, port, noDelay: true};
  const sockets = new Set<Socket>();
  let away = false;
  const requests = new EventEmitter<{data: [Buffer]}>();

  function forward(from: Socket, to: Socket) {
    sockets.add(from);
    from
      .on('error', () => {})
      .on('close', () => {
        sockets.delete(from);
        to.destroy();
      });
    from.pipe(to);
  }

  function pass(client: Socket) {
    const database = connect(target);
    client.on('data', bytes => requests.emit('data', bytes));
    forward(client, database);
    forward(database, client);
  }

  const relay = createServer({noDelay: true}, client => {
    if (away) return void client.resetAndDestroy();
    if (!pem) return pass(client);
    // The client asks for TLS, and PostgreSQL agrees with one letter.
    client.once('data', () => {
      client.write('S');
      pass(new TLSSocket(client, {isServer: true, cert: pem, key: pem}));
    });
  }).listen(0, '127.0.0.1');
  await once(relay, 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(relay.address() as AddressInfo).port}`;
  url.searchParams.delete('host');
  const cut = () => sockets.forEach(socket => socket.destroy());

  return {
    url: url.href,
    /** What the server sends, before the database gets it. */
    requests,
    /** Breaks the open connections. New ones work. */
    cut,
    goAway() {
      away = true;
      cut();
    },
    comeBack: () => void (away = false),
    stop() {
      relay.close();
      cut();
    },
  };
}
