import crc32 from 'crc-32';
import {lineCount, type Draft} from '../drafts/draft';
import {
  MOST_LINES_HANDED_OVER,
  pack,
  unpack,
  type DraftPayload,
} from './payload';
import {HandOverRefusal, refuseIfSent} from './refusal';

/*
 * A code reads STOCKSLIP:version:company:set:position/count:data:checksum.
 * The data of a set's codes, joined, is the packed draft in base 32. All of it
 * is in QR's alphanumeric alphabet, which takes 5.5 bits a character, not 8.
 *
 * Raise the version when drafts gain a field that an older app must not drop.
 * Earlier versions stay readable, since new fields have defaults.
 */
const VERSION = 4;
const OURS = /^STOCKSLIP:(\d+):/;
const CODE = /^(STOCKSLIP:\d+:(\w+):(\w+):(\d+)\/(\d+):([A-Z2-7]+)):(\w+)$/;

/** Keeps a code within 85 modules, which 58 mm paper prints at half a millimetre each. */
const MOST_DATA_PER_CODE = 690;
const MOST_CODES = 60;

export interface CodePart {
  version: number;
  /** The checksum of the whole, which its codes share. */
  set: string;
  position: number;
  count: number;
  data: string;
}

const checksum = (text: string) =>
  (crc32.str(text) >>> 0).toString(36).toUpperCase();

/** The QR codes that carry a draft to another phone of its company. */
export function draftCodes(draft: Draft): string[] {
  refuseIfSent(draft);
  if (lineCount(draft) === 0) throw new HandOverRefusal('empty');
  if (lineCount(draft) > MOST_LINES_HANDED_OVER)
    throw new HandOverRefusal('too_many_lines');

  const whole = pack(draft);
  const count = Math.ceil(whole.length / MOST_DATA_PER_CODE);
  if (count > MOST_CODES) throw new HandOverRefusal('too_large');

  const head = `STOCKSLIP:${VERSION}:${checksum(draft.owner.companyId)}:${checksum(whole)}`;
  const share = Math.ceil(whole.length / count);
  return Array.from({length: count}, (_, index) => {
    const body = `${head}:${index + 1}/${count}:${whole.slice(index * share, (index + 1) * share)}`;
    return `${body}:${checksum(body)}`;
  });
}

export function readCode(scanned: string, companyId: string): CodePart {
  const code = scanned.trim();
  const version = Number(OURS.exec(code)?.[1]);
  if (!version) throw new HandOverRefusal('foreign');
  if (version > VERSION) throw new HandOverRefusal('newer_version');

  const [, body = '', company, set = '', position, count, data = '', check] =
    CODE.exec(code) ?? [];
  const part = {
    version,
    set,
    position: Number(position),
    count: Number(count),
    data,
  };
  const inBounds =
    part.position >= 1 &&
    part.position <= part.count &&
    part.count <= MOST_CODES &&
    data.length <= MOST_DATA_PER_CODE;
  if (check !== checksum(body) || !inBounds)
    throw new HandOverRefusal('damaged');
  if (company !== checksum(companyId))
    throw new HandOverRefusal('other_company');
  return part;
}

/** The parts read so far, in order, with one more. A part of another set starts afresh. */
export const withPart = (parts: readonly CodePart[], part: CodePart) =>
  [
    ...parts.filter(
      ({set, position}) => set === part.set && position !== part.position,
    ),
    part,
  ].sort((a, b) => a.position - b.position);

/** The draft that the parts carry, or undefined while some are missing. */
export function joinParts(
  parts: readonly CodePart[],
): DraftPayload | undefined {
  const [first] = parts;
  if (!first || parts.length < first.count) return undefined;
  const whole = parts.map(part => part.data).join('');
  if (checksum(whole) !== first.set) throw new HandOverRefusal('damaged');
  return unpack(whole, first.version);
}
