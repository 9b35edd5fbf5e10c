import type {Sms} from './senders';

/** Posts each message to the operator's own endpoint, which passes it to a carrier. */
export const smsSender =
  (url: string) =>
  async ({to, text}: Sms, signal: AbortSignal) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({to, text}),
      // Following a redirect would turn the POST into a GET that seems to succeed.
      redirect: 'manual',
      signal,
    });
    await response.body?.cancel();
    if (!response.ok)
      throw Object.assign(new Error('SMS_URL refused the message.'), {
        code: `HTTP ${response.status}`,
      });
  };
