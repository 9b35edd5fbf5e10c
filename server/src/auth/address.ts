import {invalid} from '@stockslip/core/checks/refusal';
import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {z} from 'zod';

export interface Address {
  channel: 'mail' | 'sms';
  to: string;
}

const email = z.email();

/** One spelling for each address. A phone number needs its country code, as the server serves any country. */
export function readAddress(typed: string): Address {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  if (email.safeParse(text).success) return {channel: 'mail', to: text};
  const phone = parsePhoneNumberFromString(text.replace(/^00/, '+'), {
    extract: false,
  });
  if (phone?.isPossible()) return {channel: 'sms', to: phone.number};
  throw invalid({address: 'not_an_address'});
}
