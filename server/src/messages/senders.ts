/** Less than the time that a phone waits for a reply. */
export const DELIVERY_TIMEOUT_MS = 8000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Sms {
  to: string;
  text: string;
}

/** An address whose kind has no sender cannot be used to sign in. */
export interface Senders {
  mail?: (message: Mail) => Promise<void>;
  sms?: (message: Sms) => Promise<void>;
}
