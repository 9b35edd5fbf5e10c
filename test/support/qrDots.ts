import jsQR from 'jsqr';

const BORDER = 16;

/** Reads the QR code in a printed image, as a camera would on white paper. */
export function readQrDots(rows: boolean[][]) {
  const width = (rows[0]?.length ?? 0) + 2 * BORDER;
  const height = rows.length + 2 * BORDER;
  const pixels = new Uint8ClampedArray(width * height * 4).fill(255);
  rows.forEach((row, y) =>
    row.forEach((black, x) => {
      const at = ((y + BORDER) * width + x + BORDER) * 4;
      if (black) pixels.fill(0, at, at + 3);
    }),
  );
  return jsQR(pixels, width, height)?.data;
}
