import {io} from 'socket.io-client';
import {onTestFinished} from 'vitest';

/** A phone's live connection, open until the test ends. `events` gathers each event with its data. */
export async function listen(url: string, token?: unknown, wishes = {}) {
  const socket = io(url, {
    auth: {token, ...wishes},
    transports: ['websocket'],
    forceNew: true,
    reconnectionDelay: 50,
  });
  onTestFinished(() => void socket.disconnect());
  const events: unknown[][] = [];
  socket.onAny((...event) => events.push(event));
  await new Promise<void>((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );
  return {socket, events};
}
