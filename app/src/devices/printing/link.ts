export interface Channel {
  write(bytes: Uint8Array): Promise<unknown>;
  /** What the printer has sent since the last call. It does not wait. */
  read(): Promise<number[]>;
}

/** One way to reach printers. Its calls may hang or reject with anything; the sender sees to both. */
export interface PrinterLink {
  pair(id: string): Promise<unknown>;
  /** Reuses a connection that is still open. */
  connect(id: string): Promise<Channel>;
  disconnect(id: string): Promise<unknown>;
}
