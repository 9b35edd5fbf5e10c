import {Refusal} from '../api/errors';
import type {Language} from '../text/languages';
import type {Layout} from './cells';
import {ALL_FIELDS} from './fields';
import {LeftOut, type Finding, type Remark} from './remarks';
import {WORDS} from './wording';

const SHARED_CODES = [
  'required',
  'too_long',
  'too_large',
  'negative',
  'below_minimum',
] as const;

export type Sifter = ReturnType<typeof createSifter>;

/** Keeps the list of rows left out, so that none can be dropped without its cause. */
export function createSifter(layout: Layout, language: Language) {
  const problems: Remark[] = [];

  /** The file's heading for a record's field, such as `name` or `packs.1.barcode`, or else our own. */
  function headingOf(path: string) {
    const [, nth = '0', part] = /^packs\.(\d+)\.(\w+)$/.exec(path) ?? [];
    const name = (part ? `pack${part}` : path).toLowerCase();
    const field = ALL_FIELDS.find(known => known.toLowerCase() === name);
    if (!field) return path;
    // A name that may also come in parts has no one heading.
    const column =
      field === 'name' && layout.personName
        ? undefined
        : layout[field]?.[Number(nth)];
    return column?.heading ?? WORDS[language].fields[field];
  }

  function findingIn(error: unknown): Finding {
    if (error instanceof LeftOut) return error.finding;
    if (!(error instanceof Refusal)) throw error;
    const [first] = Object.entries(error.body.error.fields ?? {});
    if (!first) return {code: 'forbidden'};
    const [path, problem] = first;
    return {
      code: SHARED_CODES.find(code => code === problem) ?? 'invalid',
      column: headingOf(path),
    };
  }

  /** What `work` makes of each row, without the rows that it refuses. */
  function sift<Item extends {row: number}, Result>(
    items: readonly Item[],
    work: (item: Item, index: number) => Result,
  ) {
    const results: Result[] = [];
    items.forEach((item, index) => {
      try {
        results.push(work(item, index));
      } catch (error) {
        problems.push({row: item.row, ...findingIn(error)});
      }
    });
    return results;
  }

  return {problems, headingOf, sift};
}
