import {createTransport} from 'nodemailer';
import {DELIVERY_TIMEOUT_MS, type Mail} from './senders';

export function smtpSender(url: string, from: string) {
  const transport = createTransport({
    url,
    // Otherwise the password goes in the clear to a server that offers no STARTTLS.
    requireTLS: new URL(url).password !== '',
    connectionTimeout: DELIVERY_TIMEOUT_MS,
    greetingTimeout: DELIVERY_TIMEOUT_MS,
    socketTimeout: DELIVERY_TIMEOUT_MS,
  });
  return async ({to, subject, text}: Mail) => {
    await transport.sendMail({from, to, subject, text});
  };
}
