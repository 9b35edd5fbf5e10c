import {DELIVERY_TIMEOUT_MS, type Sms} from './senders';

/** Posts each message to the operator's own endpoint, which passes it to a carrier. */
export const smsSender =
  (url: string) =>
  async ({to, text}: Sms) => {
    const response = await fetch(url, {
      method: 'POST',
      headers: {'content-type': 'application/json'},
      body: JSON.stringify({to, text}),
      // Following a redirect would turn the POST into a GET that seems to succeed.
      redirect: 'manual',
      signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) throw new Error(`SMS_URL answered ${response.status}.`);
  };
