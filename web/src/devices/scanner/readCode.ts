import {readBarcodes, type ReaderOptions} from 'zxing-wasm/reader';

const OPTIONS: ReaderOptions = {
  // Those that the phone reads. Plain "Code39" would rewrite some codes as their extended or pharmacy forms.
  formats: [
    'EAN13',
    'EAN8',
    'UPCA',
    'UPCE',
    'ITF',
    'Code128',
    'Code39Std',
    'Code93',
    'Codabar',
    'QRCode',
    'DataMatrix',
  ],
  textMode: 'Plain',
  maxNumberOfSymbols: 1,
};

/** The text of one of the codes in a picture. */
export async function readCode(picture: ImageData | Blob) {
  const [code] = await readBarcodes(picture, OPTIONS);
  return code?.text;
}
