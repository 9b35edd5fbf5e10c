import {Refusal} from '@stockslip/core/checks/refusal';
import {LIMITS, MEGABYTE} from '@stockslip/core/imports/limits';
import {isFilled, type Cell} from '@stockslip/core/imports/table';
import {unreadable} from '@stockslip/core/imports/wording';
import {zipSync} from 'fflate';
import readSheets from 'read-excel-file/node';
import yauzl from 'yauzl';
import {keepAsShown} from './shownCells';

/** A workbook's XML parts. yauzl holds each to its stated size, so the limit is checked before any is unpacked. */
async function unpack(bytes: Buffer) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries: yauzl.Entry[] = [];
  let size = 0;
  for await (const entry of zip.eachEntry()) {
    size += entry.uncompressedSize;
    if (size > LIMITS.unpackedBytes)
      throw unreadable('too_large_unpacked', {
        most: LIMITS.unpackedBytes / MEGABYTE,
      });
    if (/\.(xml|rels)$/.test(entry.fileName)) entries.push(entry);
  }

  const parts = new Map<string, Buffer>();
  for (const entry of entries) {
    // Filled in place, since joining its pieces would hold the part three times over.
    const part = Buffer.alloc(entry.uncompressedSize);
    let filled = 0;
    for await (const piece of await zip.openReadStreamPromise(entry))
      filled += (piece as Buffer).copy(part, filled);
    parts.set(entry.fileName, part);
  }
  return parts;
}

export async function readWorkbook(bytes: Buffer) {
  try {
    const parts = await unpack(bytes);
    keepAsShown(parts);
    // The reader takes only a zip, and sets no limit of its own.
    const checked = zipSync(Object.fromEntries(parts), {level: 0});
    parts.clear();
    return (await readSheets(checked)).map(({sheet, data}) => ({
      name: sheet,
      lines: data
        .map((cells, index) => ({row: index + 1, cells: cells as Cell[]}))
        .filter(({cells}) => cells.some(isFilled)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable('not_a_spreadsheet');
  }
}
