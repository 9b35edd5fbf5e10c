import jsQR from 'jsqr';

/** The text of the QR code in a picture, or null if there is none to read. */
export async function readQrImage(file: Blob) {
  const picture = await createImageBitmap(file).catch(() => null);
  if (!picture) return null;

  const {width, height} = picture;
  const canvas = new OffscreenCanvas(width, height).getContext('2d')!;
  canvas.fillStyle = 'white';
  canvas.fillRect(0, 0, width, height);
  canvas.drawImage(picture, 0, 0);
  const {data} = canvas.getImageData(0, 0, width, height);
  return jsQR(data, width, height)?.data ?? null;
}
