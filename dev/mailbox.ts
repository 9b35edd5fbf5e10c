export interface Message {
  to: string;
  subject?: string;
  text: string;
}

export type Mailbox = ReturnType<typeof createMailbox>;

/** Stands in for both mail and SMS. */
export function createMailbox() {
  const messages: Message[] = [];
  const watchers: ((message: Message) => void)[] = [];
  return {
    messages,
    watch: (watcher: (message: Message) => void) => void watchers.push(watcher),
    async deliver(message: Message) {
      messages.push(message);
      watchers.forEach(watcher => watcher(message));
    },
    /** The newest sign-in code that was sent to an address. */
    codeFor(address: string) {
      const message = messages.filter(({to}) => to === address).at(-1);
      const code = (message?.subject ?? message?.text)?.match(/\d{6}/)?.[0];
      if (!code) throw new Error(`No code was sent to ${address}.`);
      return code;
    },
  };
}
