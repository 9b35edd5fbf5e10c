export interface Mail {
  to: string;
  replyTo?: string;
  subject: string;
  text: string;
  attachments?: {filename: string; contentType: string; content: Buffer}[];
}

export interface Sms {
  to: string;
  text: string;
}

/** An address whose kind has no sender cannot be used to sign in. The signal says when to give up. */
export interface Senders {
  mail?: (message: Mail, signal: AbortSignal) => Promise<void>;
  sms?: (message: Sms, signal: AbortSignal) => Promise<void>;
}
