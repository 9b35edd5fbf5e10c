import {readFigure} from '@stockslip/core/imports/figures';
import {plainDigits} from '@stockslip/core/text/digits';

export interface Notation {
  /** That of the user's language. */
  decimalSign: string;
  /** Set for an amount of money or a whole number, which never has three decimals. */
  fewDecimals?: boolean;
  /** The company's, for a field that holds money. Another currency's sign is refused, as is money in a quantity. */
  currencySign?: string;
}

/** Takes a currency's sign from before or after the digits. */
function withoutSign(text: string, sign: string) {
  const [, minus = '', before = '', digits, after = ''] =
    /^(-?)([^\d.,-]*)(.*\d[.,]?)(.*)$/.exec(text) ?? [];
  return sign && (before + after).trim() === sign ? minus + digits : text;
}

/**
 * Every decimal that a typed figure may mean, as the API writes them.
 *
 * Either decimal sign counts, because a keypad offers the phone's and not the
 * app's. So 12.500 is read as the language writes it only where the field
 * agrees. Otherwise it has two meanings, and a guess could be a thousand times out.
 */
export function meaningsOf(
  typed: string,
  {decimalSign, fewDecimals = false, currencySign = ''}: Notation,
) {
  const figure = withoutSign(
    plainDigits(typed.normalize('NFKC')).trim(),
    currencySign.normalize('NFKC'),
  )
    .replace(/。/g, '.')
    .replace(/ (?=\d{3}(\D|$))/g, '');
  const meanings = readFigure(figure);
  const decimalAsWritten = figure.includes(decimalSign);
  return meanings.length > 1 && decimalAsWritten !== fewDecimals
    ? meanings.filter(meaning => meaning.includes('.') === decimalAsWritten)
    : meanings;
}

/** People type the percent sign although the field shows one. */
export const withoutPercentSign = (typed: string) =>
  typed.replace(/\s*[%％]/g, '');
