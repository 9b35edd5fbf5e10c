import {PNG} from 'pngjs';

/** An indigo bar on a transparent ground, as logos often are. */
export function png(width: number, height: number): Buffer {
  const picture = new PNG({width, height});
  picture.data.fill(Buffer.from([79, 70, 229, 255]), picture.data.length / 2);
  return PNG.sync.write(picture);
}
