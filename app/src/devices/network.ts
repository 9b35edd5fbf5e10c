import type {Push} from '@stockslip/core/api/sync';

export interface Network {
  /** Whether the phone has a connection; the server may still be out of reach. */
  isOnline(): boolean;
  /** Calls back on each change. Returns the way to stop. */
  subscribe(onChange: (online: boolean) => void): () => void;
}

interface LiveOptions {
  address: string;
  /** Asked before each attempt to connect, and sent as socket.io's `auth.token`. */
  getToken(): Promise<string>;
  /** Also called after a reconnection, when changes may have been missed. */
  onConnect(): void;
  onDisconnect(): void;
  /** The company's data changed on the server, which does not say how. */
  onChanged(): void;
  onPush(push: Push): void;
}

export interface LiveClient {
  /** Connects, and keeps reconnecting until the returned function is called. */
  open(options: LiveOptions): () => void;
}
