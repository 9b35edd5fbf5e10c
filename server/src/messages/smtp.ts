import {Socket} from 'node:net';
import {createTransport} from 'nodemailer';
import type {Mail} from './senders';

export const smtpSender =
  (url: string, from: string) => async (mail: Mail, signal: AbortSignal) => {
    // Nodemailer's own time limits start again at each step, so the whole is ended from here.
    const socket = new Socket();
    signal.addEventListener('abort', () => socket.destroy());
    await createTransport({
      url,
      // Otherwise the password goes in the clear to a server that offers no STARTTLS.
      requireTLS: new URL(url).password !== '',
      socket,
    }).sendMail({from, ...mail});
  };
