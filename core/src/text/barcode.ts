import {ungrouped} from './digits';

/** The digit that ends a GTIN, given those before it. */
export function checkDigit(digits: string) {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, at) => total + Number(digit) * (at % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
}

export const hasValidCheckDigit = (gtin: string) =>
  gtin.endsWith(checkDigit(gtin.slice(0, -1)));

/** What Android's camera, and a scanner that is told to, put in front to name the kind of barcode. */
const SYMBOLOGY = /^\][A-Za-z]\d/;

export const withoutSymbology = (scanned: string) =>
  scanned.trim().replace(SYMBOLOGY, '');

const GTIN_IN_GS1 = [
  // Field 01 comes first, after fields of a fixed length, or after a separator.
  // eslint-disable-next-line no-control-regex -- the separator is one
  /(?:^|\x1d)(?:00\d{18}|1[1-7]\d{6}|20\d\d|3[1-6]\d{8})*01(\d{14})\x1d?(?:$|\d\d.)/,
  // As it is printed under the bars.
  /\(01\) ?(\d{14})(?!\d)/,
  // A GS1 Digital Link, in a QR code.
  /^https?:\/\/[^?#]+?\/01\/(\d{8}|\d{12,14})(?:$|[/?#])/i,
];

const gtinIn = (code: string) =>
  GTIN_IN_GS1.map(form => form.exec(code)?.[1]).find(
    gtin => gtin && hasValidCheckDigit(gtin),
  );

/** A UPC-E leaves out zeros, and its last digit but one says where. */
const UPC_E_AS_UPC_A: [RegExp, string][] = [
  [/^(0\d\d)(\d{3})([0-2])(\d)$/, '$1$3 0000 $2$4'],
  [/^(0\d\d[3-9])(\d\d)3(\d)$/, '$1 00000 $2$3'],
  [/^(0\d{3}[1-9])(\d)4(\d)$/, '$1 00000 $2$3'],
  [/^(0\d{4}[1-9])([5-9]\d)$/, '$1 0000 $2'],
];

function expandUpcE(digits: string) {
  const [short, long] =
    UPC_E_AS_UPC_A.find(([form]) => form.test(digits)) ?? [];
  const upcA = short && long && ungrouped(digits.replace(short, long));
  // No UPC-A starts with four zeros: those numbers are kept for EAN-8.
  return upcA && hasValidCheckDigit(upcA) && !upcA.startsWith('0000')
    ? upcA
    : undefined;
}

/**
 * The form in which barcodes are compared: 14 digits for a GTIN, however a label
 * or a scanner gives it. Keys are stored, so a change here needs a migration.
 */
export function barcodeKey(barcode: string) {
  // A fast path for plain GTINs, since a phone keys every barcode on its first sync.
  if (/^(?!0000)\d{12,14}$/.test(barcode)) return barcode.padStart(14, '0');

  const code = withoutSymbology(barcode);
  const plain = ungrouped(code);
  const number = (plain.length > 14 && gtinIn(plain)) || plain;
  if (!/^\d+$/.test(number)) return code;

  const eight = /^(?:0{4,6})?(\d{8})$/.exec(number)?.[1];
  const gtin = (eight && expandUpcE(eight)) ?? number;
  const isGtin =
    gtin.length === 8 ? hasValidCheckDigit(gtin) : gtin.length >= 12;
  return isGtin ? gtin.padStart(14, '0') : gtin;
}

/** A scanned code as it should be stored: without the batch or date that a GS1 code adds to its GTIN. */
export function bareBarcode(scanned: string) {
  const code = withoutSymbology(scanned);
  return gtinIn(ungrouped(code))?.replace(/^0(?=\d{13}$)/, '') ?? code;
}

/** What a search must find a barcode by. Its key holds every shorter form but UPC-E. */
export function searchedForms(barcode: string) {
  const key = barcodeKey(barcode);
  return key.includes(barcode) ? [key] : [key, barcode];
}
