const requestsFor = (name: string) => new BroadcastChannel(`copy ${name}`);
const offersOf = (name: string) => new BroadcastChannel(`offer ${name}`);

/** Asks the tab that has this database open on its file. Resolves to nothing if `until` comes first. */
export function askForCopy(name: string, until: Promise<unknown>) {
  const replies = new BroadcastChannel(crypto.randomUUID());
  const offers = offersOf(name);
  const ask = () => requestsFor(name).postMessage(replies.name);
  ask();
  // Of tabs that a browser restores together, none has the file open yet.
  offers.onmessage = ask;
  return new Promise<Uint8Array | undefined>(resolve => {
    replies.onmessage = ({data}) => resolve(data);
    void until.then(() => resolve(undefined));
  }).finally(() => {
    replies.close();
    offers.close();
  });
}

export function offerCopies(name: string, copy: () => Uint8Array) {
  requestsFor(name).onmessage = ({data: replyTo}) =>
    new BroadcastChannel(replyTo).postMessage(copy());
  offersOf(name).postMessage(null);
}
