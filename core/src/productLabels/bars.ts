import JsBarcode from 'jsbarcode';
import {barcodeKey, hasValidCheckDigit} from '../text/barcode';

/** The blank margin on each side, in modules. EAN-13 needs the most. */
const QUIET_ZONE = '0'.repeat(11);

/** A GTIN takes the symbol that any shop's scanner knows. A UPC-A has the bars of an EAN-13 that starts with 0. */
function symbolOf(code: string) {
  const key = barcodeKey(code);
  if (/^0\d{13}$/.test(key) && hasValidCheckDigit(key))
    return key.startsWith('000000')
      ? {format: 'EAN8', data: key.slice(-8)}
      : {format: 'EAN13', data: key.slice(-13)};
  return /^[ -~]+$/.test(code) ? {format: 'CODE128', data: code} : undefined;
}

/** A code's bars as modules, margins included. True is dark. Only ASCII can be written in bars. */
export function barsOf(code: string) {
  const symbol = symbolOf(code);
  if (!symbol) return undefined;
  const drawn: {encodings?: {data: string}[]} = {};
  JsBarcode(drawn, symbol.data, {format: symbol.format, flat: true});
  const parts = drawn.encodings?.map(({data}) => data) ?? [];
  return [...(QUIET_ZONE + parts.join('') + QUIET_ZONE)].map(
    module => module === '1',
  );
}

/** Where each dark stretch of a row of modules starts, and how many it covers. */
export const darkRuns = (modules: readonly boolean[]) =>
  modules.flatMap((dark, start) => {
    if (!dark || modules[start - 1]) return [];
    const end = modules.indexOf(false, start);
    return {start, length: (end === -1 ? modules.length : end) - start};
  });

/** Bars as an SVG path, with a module as its unit and a height of one. */
export const barsPath = (modules: readonly boolean[]) =>
  darkRuns(modules)
    .map(({start, length}) => `M${start} 0h${length}v1h-${length}z`)
    .join('');
