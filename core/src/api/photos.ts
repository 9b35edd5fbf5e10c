import {recordsRoutes} from '../api/records';
import {pathOf} from '../api/route';
import {invalid} from '../checks/refusal';

const JPEG_START = [0xff, 0xd8, 0xff];

export function requireJpeg(bytes: Uint8Array) {
  if (JPEG_START.some((byte, index) => bytes[index] !== byte))
    throw invalid({photo: 'invalid'});
}

/** Each photo gets an address of its own, so that phones may keep it for good. */
export const photoUrlOf = (id: string, version: string) =>
  `${pathOf(recordsRoutes.getProductPhoto, {id})}?v=${version}`;
