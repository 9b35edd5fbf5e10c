import {io} from 'socket.io-client';
import type {LiveClient} from './network';

const RETRY_AFTER_REFUSAL_MS = 3000;

export const socketLive: LiveClient = {
  open({address, getToken, onConnect, onDisconnect, onChanged, onPush}) {
    // socket.io would take the path of a server behind a proxy for a namespace.
    const {origin, pathname} = new URL(address);
    const socket = io(origin, {
      path: `${pathname.replace(/\/$/, '')}/socket.io`,
      transports: ['websocket'],
      forceNew: true,
      auth: send => {
        getToken().then(
          token => send({token, push: true}),
          () => send({}),
        );
      },
    });

    // socket.io reconnects by itself, except when the server refused or ended
    // the connection, as it does once a token expires.
    let retry: ReturnType<typeof setTimeout> | undefined;
    const retryIfRefused = () => {
      if (!socket.active) {
        clearTimeout(retry);
        retry = setTimeout(() => socket.connect(), RETRY_AFTER_REFUSAL_MS);
      }
    };

    socket.on('connect', onConnect);
    socket.on('changed', onChanged);
    socket.on('push', onPush);
    socket.on('connect_error', retryIfRefused);
    socket.on('disconnect', () => {
      retryIfRefused();
      onDisconnect();
    });

    return () => {
      clearTimeout(retry);
      socket.off().disconnect();
    };
  },
};
