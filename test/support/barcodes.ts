import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import * as reader from 'zxing-wasm/reader';
import * as writer from 'zxing-wasm/writer';

const {resolve} = createRequire(import.meta.url);

// Or they would be fetched from the internet.
for (const [part, library] of Object.entries({reader, writer})) {
  const file = resolve(`zxing-wasm/${part}/zxing_${part}.wasm`);
  library.prepareZXingModule({overrides: {wasmBinary: readFileSync(file)}});
}

export const {writeBarcode} = writer;

const WIDTH = 640;
const HEIGHT = 480;

/** A still of a label, as the Y4M video that Chromium's fake camera plays. It is in the middle unless `top` is given. */
export async function filmOf(text: string, format: string, top?: number) {
  const {symbol} = await writeBarcode(text, {format});
  const width = symbol.width * 4;
  const height = format === 'QRCode' ? width : 80;
  const left = (WIDTH - width) / 2;
  top ??= (HEIGHT - height) / 2;

  const brightness = Buffer.alloc(WIDTH * HEIGHT, 200);
  for (let y = 0; y < height; y++)
    for (let x = 0; x < width; x++)
      if (symbol.data[(y >> 2) * symbol.width + (x >> 2)] === 0)
        brightness[(top + y) * WIDTH + left + x] = 50;

  return Buffer.concat([
    Buffer.from(`YUV4MPEG2 W${WIDTH} H${HEIGHT} F10:1 Ip A1:1 C420\nFRAME\n`),
    brightness,
    Buffer.alloc((WIDTH * HEIGHT) / 2, 128),
  ]);
}
