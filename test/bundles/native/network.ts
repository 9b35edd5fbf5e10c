// Networking and WebSocketModule, after RCTNetworking.{android,ios}.js and WebSocket.js.

/** A release build speaks only TLS, which ends here as it would at the shop's proxy. */
function behindProxy(url) {
  if (!/^(http|ws)s:\/\/127\.0\.0\.1:/.test(url))
    throw new Error(`The app may not call ${url}`);
  return url.replace('s:', ':');
}

export function createNetwork(platform, emit, stopped: AbortSignal) {
  const sockets = new Map();
  let lastId = 0;
  stopped.addEventListener('abort', () => sockets.forEach(one => one.close()));

  async function exchange(id, {method, url, headers, data, responseType}) {
    const address = behindProxy(url);
    const body = data.base64 ? Buffer.from(data.base64, 'base64') : data.string;
    try {
      const reply = await fetch(address, {method, headers, body});
      const bytes = Buffer.from(await reply.arrayBuffer());
      const replyHeaders = Object.fromEntries(reply.headers);
      emit('didReceiveNetworkResponse', [id, reply.status, replyHeaders, url]);
      emit('didReceiveNetworkData', [
        id,
        bytes.toString(responseType === 'base64' ? 'base64' : 'utf8'),
      ]);
      emit('didCompleteNetworkResponse', [id, null]);
    } catch (error) {
      emit('didCompleteNetworkResponse', [id, error.message]);
    }
  }

  const sendRequest = {
    android: (method, url, id, headers, data, responseType) =>
      void exchange(id, {method, url, headers, data, responseType}),
    ios(request, onId) {
      onId(++lastId);
      void exchange(lastId, request);
    },
  }[platform];

  return {
    Networking: {sendRequest},
    WebSocketModule: {
      connect(url, _protocols, _options, id) {
        const socket = Object.assign(new WebSocket(behindProxy(url)), {
          onopen: () => emit('websocketOpen', {id}),
          onmessage: ({data}) =>
            emit('websocketMessage', {id, type: 'text', data}),
          onclose: ({code}) => emit('websocketClosed', {id, code}),
          onerror: () => emit('websocketFailed', {id, message: 'Failed'}),
        });
        sockets.set(id, socket);
      },
      send: (data, id) => sockets.get(id).send(data),
      close: (_code, _reason, id) => sockets.get(id).close(),
    },
    RNCNetInfo: {
      getCurrentState: async () => ({type: 'wifi', isConnected: true}),
    },
  };
}
