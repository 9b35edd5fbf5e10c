const REQUESTS = 'sqlite-copies';

interface Request {
  name: string;
  replyTo: string;
}

/** Resolves only if another tab has this database open on its file. */
export function askForCopy(name: string) {
  const request: Request = {name, replyTo: crypto.randomUUID()};
  const replies = new BroadcastChannel(request.replyTo);
  new BroadcastChannel(REQUESTS).postMessage(request);
  return new Promise<Uint8Array>(resolve => {
    replies.onmessage = ({data}) => resolve(data);
  }).finally(() => replies.close());
}

export function offerCopies(name: string, copy: () => Uint8Array) {
  new BroadcastChannel(REQUESTS).onmessage = ({
    data,
  }: MessageEvent<Request>) => {
    if (data.name === name)
      new BroadcastChannel(data.replyTo).postMessage(copy());
  };
}
