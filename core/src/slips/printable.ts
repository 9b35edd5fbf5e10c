import {canPrint} from './charsets';
import type {Charset} from './paper';

// eslint-disable-next-line no-control-regex -- these are what a printer would take for commands
const CONTROLS_AND_SPACES = /[\x00-\x1f\x7f-\x9f\s]+/g;

/** Soft hyphens, loose accents, joiners, direction marks, variation selectors and halves of a pair. */
const TAKES_NO_ROOM =
  /[\u0300-\u036f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u206f\ud800-\udfff]|[\ufe00-\ufe0f]/gu;

const NOT_ASCII = /[^ -~]/gu;

const LOOKALIKES: Record<string, string> = {
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '«': '"',
  '»': '"',
  '–': '-',
  '—': '-',
  '−': '-',
  '·': '-',
  '•': '*',
  '×': 'x',
  '→': '->',
  '⁄': '/',
  '。': '.',
  '、': ',',
  '¿': '',
  '¡': '',
  '¥': '￥',
  '￥': '¥',
  ß: 'ss',
  æ: 'ae',
  Æ: 'AE',
  œ: 'oe',
  Œ: 'OE',
  ø: 'o',
  Ø: 'O',
  đ: 'd',
  Đ: 'D',
  ł: 'l',
  Ł: 'L',
  ı: 'i',
  // Cyrillic letters that CP866 lacks.
  І: 'I',
  і: 'i',
  Ј: 'J',
  ј: 'j',
  Ґ: 'Г',
  ґ: 'г',
  ʼ: "'",
};

/** Where currencies share a sign, the company's own wins, and otherwise the first. */
const CURRENCY_CODES: Record<string, string[]> = {
  '€': ['EUR'],
  '£': ['GBP', 'EGP', 'GIP', 'FKP', 'SHP', 'SSP', 'SYP'],
  '¥': ['CNY', 'JPY'],
  '￥': ['CNY', 'JPY'],
  '₹': ['INR'],
  '₩': ['KRW'],
  '₽': ['RUB'],
  '₺': ['TRY'],
  '₫': ['VND'],
  '₱': ['PHP'],
  '₦': ['NGN'],
  '₪': ['ILS'],
  '₴': ['UAH'],
  '₡': ['CRC'],
  '₲': ['PYG'],
  '₵': ['GHS'],
  '₸': ['KZT'],
  '₭': ['LAK'],
  '₮': ['MNT'],
  '₼': ['AZN'],
  '₾': ['GEL'],
  '฿': ['THB'],
  '৳': ['BDT'],
  '៛': ['KHR'],
  '֏': ['AMD'],
};

export interface Printable {
  text: string;
  /** False when some character had to become a question mark. */
  whole: boolean;
}

/** €5 becomes EUR 5, not EUR5. */
const spaceFrom = (neighbour = '') => (/\w/.test(neighbour) ? ' ' : '');

function substitute(character: string, charset: Charset, currency: string) {
  if (canPrint(character, charset)) return character;
  const codes = CURRENCY_CODES[character];
  return [
    LOOKALIKES[character],
    codes?.includes(currency) ? currency : codes?.[0],
    character.normalize('NFKD').replace(TAKES_NO_ROOM, ''),
  ].find(
    text =>
      text !== undefined && [...text].every(each => canPrint(each, charset)),
  );
}

/**
 * One line of anyone's text, with nothing in it that a printer could take for
 * a command, and the nearest thing in place of each character that it lacks.
 */
export function printable(
  source: string,
  charset: Charset,
  currency: string,
): Printable {
  let whole = true;
  const text = source
    .normalize('NFC')
    .replace(TAKES_NO_ROOM, '')
    .replace(CONTROLS_AND_SPACES, ' ')
    .replace(NOT_ASCII, (character, at: number, line: string) => {
      const nearest = substitute(character, charset, currency);
      whole &&= nearest !== undefined;
      if (!nearest || !CURRENCY_CODES[character]?.includes(nearest))
        return nearest ?? '?';
      return spaceFrom(line[at - 1]) + nearest + spaceFrom(line[at + 1]);
    })
    .trim();
  return {text, whole};
}
