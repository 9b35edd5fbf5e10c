export type DecimalSign = '.' | ',';

let currencyAtEdge: RegExp | undefined;

function currencyPattern() {
  // eslint-disable-next-line no-restricted-properties -- only the server reads files, and only a browser pasted rows
  const codes = Intl.supportedValuesOf('currency');
  const currency = `(?:[a-z]{0,3}\\p{Sc}|${codes.join('|')}|rmb|元|s/\\.?|(?:rs|rp|rm|kr|ksh|bs)\\.?|zł)`;
  return new RegExp(`(?<=^[-+(]?)${currency}|${currency}(?=\\)?$)`, 'giu');
}

const WITH_EXPONENT = /^-?\d([.,]\d+)?e[-+]\d\d?$/i;
const AS_STORED = /^\d+(\.\d+)?$/;
const PLAIN = /^-?[\d.,]+$/;

/** A figure's minus, digits, points and commas, without its currency or the spaces that group it. */
export const bareFigure = (text: string) =>
  PLAIN.test(text)
    ? text
    : text
        .normalize('NFKC')
        .replace(/(?<=\d)[\s'’](?=\d{3}(?!\d))/g, '')
        .replace(/(?<!\d)\s|\s(?!\d)|^'/g, '')
        .replace(/[−–—]/g, '-')
        .replace((currencyAtEdge ??= currencyPattern()), '')
        .replace(/^\((.+)\)$|^(.*\d)-$/, '-$1$2')
        .replace(/^\+/, '');

// Groups of two are India's: 1,23,456.
const FORMS = {
  '.': /^(-?)(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(-?)(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/** The decimal that a bare figure is with that decimal sign, if it is one. */
function readWith(sign: DecimalSign, figure: string) {
  const [, minus, whole = '', places] = FORMS[sign].exec(figure) ?? [];
  if (!whole && !places) return undefined;
  return `${minus}${whole.replace(/\D/g, '') || '0'}${places ? `.${places}` : ''}`;
}

/** Every decimal that a bare figure may be: none, one, or for the likes of 1,234 with no sign known, two. */
export function readFigure(figure: string, sign?: DecimalSign) {
  if (AS_STORED.test(figure) && (sign === '.' || !figure.includes('.')))
    return [figure];
  if (WITH_EXPONENT.test(figure)) return [figure.replace(',', '.')];
  const byPoint = readWith('.', figure);
  const byComma = readWith(',', figure);
  if (!byPoint || !byComma || byPoint === byComma) {
    const only = byPoint ?? byComma;
    return only ? [only] : [];
  }
  if (!sign) return [byPoint, byComma];
  return [sign === '.' ? byPoint : byComma];
}

/** The decimal signs that these texts prove to be in use. */
export function signsShown(texts: string[]) {
  const signs = new Set<DecimalSign>();
  for (const text of texts) {
    if (!/[.,]/.test(text)) continue;
    const figure = bareFigure(text);
    const byPoint = FORMS['.'].test(figure);
    if (byPoint !== FORMS[','].test(figure)) signs.add(byPoint ? '.' : ',');
  }
  return [...signs];
}
