import {createJimp} from '@jimp/core';
import jpeg from '@jimp/js-jpeg';
import png from '@jimp/js-png';
import {methods as resizing} from '@jimp/plugin-resize';

const Jimp = createJimp({formats: [jpeg, png], plugins: [resizing]});

/** In pixels: over 300 to the inch at the size that it is printed. */
const BOX = {w: 800, h: 240};
const WHITE = 0xffffffff;

/** A PNG or JPEG as a small JPEG on white, which a PDF takes with no decoding. Null if the picture is damaged. */
export async function shrinkLogo(file: Uint8Array): Promise<Uint8Array | null> {
  const logo = await Jimp.fromBuffer(Buffer.from(file)).catch(() => null);
  if (!logo) return null;
  const scale = Math.min(BOX.w / logo.width, BOX.h / logo.height);
  if (scale < 1)
    logo.resize({
      w: Math.ceil(logo.width * scale),
      h: Math.ceil(logo.height * scale),
    });
  return new Jimp({width: logo.width, height: logo.height, color: WHITE})
    .composite(logo)
    .getBuffer('image/jpeg', {quality: 92});
}
