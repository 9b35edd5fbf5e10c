import {LIMITS, MEGABYTE} from '@stockslip/core/imports/limits';
import {unreadable} from '@stockslip/core/imports/wording';
import {decodeXML} from 'entities';
import {Parser} from 'saxen';
import yauzl from 'yauzl';

/** Tags come without the prefix that some programs give them. Attributes are not decoded. */
export interface XmlReader {
  open(tag: string, attributes: () => Record<string, string>): void;
  close?(tag: string): void;
  text?(text: string): void;
  hasEnough?(): boolean;
}

export const unprefixed = (name: string) => name.slice(name.indexOf(':') + 1);

async function readXml(pieces: AsyncIterable<string>, reader: XmlReader) {
  // The parser holds back what follows the last whole tag.
  let heldBack = 0;
  const parser = new Parser()
    .on('openTag', (name, attributes) => {
      heldBack = 0;
      reader.open(unprefixed(name), attributes);
    })
    .on('closeTag', name => reader.close?.(unprefixed(name)))
    // saxen's own decoder spoils characters past U+FFFF.
    .on('text', text =>
      reader.text?.(text.includes('&') ? decodeXML(text) : text),
    )
    .on('cdata', text => reader.text?.(text));
  for await (const piece of pieces) {
    heldBack += piece.length;
    parser.write(piece);
    if (reader.hasEnough?.()) return;
    if (heldBack > LIMITS.rowLength)
      throw unreadable('too_long_cell', {most: LIMITS.rowLength / MEGABYTE});
  }
  parser.end();
}

/** The XML files in a workbook's zip, each read as a stream. yauzl holds each to its stated size. */
export async function openParts(bytes: Buffer) {
  const zip = await yauzl.fromBufferPromise(bytes);
  const entries = new Map<string, yauzl.Entry>();
  for await (const entry of zip.eachEntry())
    entries.set(entry.fileName.toLowerCase(), entry);
  const entryAt = (path: string) => entries.get(path.toLowerCase());

  function requireWithin(most: number, paths: string[]) {
    const size = paths.reduce(
      (all, path) => all + (entryAt(path)?.uncompressedSize ?? 0),
      0,
    );
    if (size > most)
      throw unreadable('too_large_unpacked', {most: most / MEGABYTE});
  }

  return {
    has: (path: string) => entryAt(path) !== undefined,
    requireWithin,
    async read(path: string, reader: XmlReader) {
      const entry = entryAt(path);
      if (!entry) throw unreadable('not_a_spreadsheet');
      requireWithin(LIMITS.unpackedBytes, [path]);
      const stream = await zip.openReadStreamPromise(entry);
      await readXml(stream.setEncoding('utf8'), reader);
    },
  };
}

export type Parts = Awaited<ReturnType<typeof openParts>>;
