import {PNG} from 'pngjs';
import {readBarcodes} from 'zxing-wasm/reader';
import './barcodes';

/** Every code that ZXing, which had no part in making them, finds in a picture. */
export async function codesIn(png: Uint8Array) {
  const found = await readBarcodes(png, {textMode: 'Plain'});
  return found.map(({text, position: {topLeft, bottomRight}}) => ({
    text,
    x: (topLeft.x + bottomRight.x) / 2,
    y: (topLeft.y + bottomRight.y) / 2,
  }));
}

/** The printer's dots as a PNG, with no margin but their own. */
export function pictureOfDots(rows: boolean[][]) {
  const png = new PNG({width: rows[0].length, height: rows.length});
  png.data.fill(255);
  rows.flat().forEach((black, at) => {
    if (black) png.data.fill(0, at * 4, at * 4 + 3);
  });
  return PNG.sync.write(png);
}
