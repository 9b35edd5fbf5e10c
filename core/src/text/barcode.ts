/**
 * The form in which barcodes are compared. UPC-A, EAN-13 and GTIN-14 differ
 * only in leading zeros, and iOS and Android read one label differently.
 */
export function barcodeKey(barcode: string) {
  const code = barcode.trim();
  return /^\d{12,14}$/.test(code) ? code.padStart(14, '0') : code;
}
