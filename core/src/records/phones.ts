import {parsePhoneNumberFromString} from 'libphonenumber-js/min';
import {fold, searchWords} from '../text/search';

const PHONE_LIKE = /^[\d ()+./-]+$/;
/** Anything shorter keeps its leading zeros, since it may be a card's number. */
const SHORTEST_NUMBER = 7;

export const phoneDigits = (phone: string | null) =>
  fold(phone ?? '').replace(/\D/g, '');

/** The runs of digits that a typed number may be stored under, with or without its prefixes. */
function phoneForms(typed: string) {
  const digits = phoneDigits(typed);
  const significant = digits.replace(/^0+/, '');
  if (significant.length < SHORTEST_NUMBER) return digits ? [digits] : [];
  const abroad = parsePhoneNumberFromString(`+${significant}`);
  const hasCountryCode = /^\(?(\+|00)/.test(typed) || abroad?.isValid();
  return abroad && hasCountryCode
    ? [significant, abroad.nationalNumber]
    : [significant];
}

/** Whether two numbers are one, however each is spaced or prefixed. */
export function samePhone(one: string, other: string) {
  const forms = phoneForms(fold(one));
  return phoneForms(fold(other)).some(form => forms.includes(form));
}

/**
 * The forms in which to try a search among records that have a phone number. A record
 * matches when its search text holds every word of any one form.
 */
export function contactQueryForms(query: string): string[][] {
  const typed = fold(query);
  if (!PHONE_LIKE.test(typed)) return [searchWords(query)];
  // Spaces only group a number's digits, so it stays one word.
  return [...new Set([typed, ...phoneForms(typed)])].map(form => [form]);
}
