import type {z} from 'zod';
import {fieldProblems, problemOf, type FieldProblems} from '../checks/problems';
import {Refusal} from '../checks/refusal';
import type {Language} from '../text/languages';
import type {Layout} from './cells';
import {ALL_FIELDS} from './fields';
import {LeftOut, type Finding} from './remarks';
import {WORDS} from './wording';

const SHARED_CODES = [
  'required',
  'too_long',
  'too_large',
  'negative',
  'below_minimum',
  'has_no_stock',
] as const;

/** The fields that a schema accepts, and what is wrong with the others. */
export function parseRest<Schema extends z.ZodType>(
  schema: Schema,
  input: Record<string, unknown>,
): {fields: z.output<Schema>; problems?: FieldProblems} {
  const result = schema.safeParse(input, {error: problemOf});
  if (result.success) return {fields: result.data};
  const {issues} = result.error;
  const rest = Object.entries(input).filter(
    ([field]) => !issues.some(({path}) => path[0] === field),
  );
  return {
    fields: schema.parse(Object.fromEntries(rest)),
    problems: fieldProblems(issues),
  };
}

/** All that is wrong with a file's rows. A row with any fault is left out. */
export class Faults {
  readonly #ofRow = new Map<number, Finding[]>();
  readonly #layout: Layout;
  readonly #language: Language;

  constructor(layout: Layout, language: Language) {
    this.#layout = layout;
    this.#language = language;
  }

  get rowCount() {
    return this.#ofRow.size;
  }

  list() {
    return [...this.#ofRow].flatMap(([row, findings]) =>
      findings.map(finding => ({row, ...finding})),
    );
  }

  has(row: number) {
    return this.#ofRow.has(row);
  }

  /** A column's first fault is the cause of any later one: a name that is too long is then missing. */
  add(row: number, finding: Finding) {
    const known = this.#ofRow.get(row) ?? [];
    if (!known.some(({column}) => column === finding.column))
      this.#ofRow.set(row, [...known, finding]);
  }

  addProblems(row: number, problems: FieldProblems = {}) {
    for (const [path, problem] of Object.entries(problems))
      this.add(row, {
        code: SHARED_CODES.find(code => code === problem) ?? 'invalid',
        column: this.headingOf(path),
      });
  }

  /** The file's heading for a record's field, such as `name` or `packs.1.barcode`, or else our own. */
  headingOf(path: string) {
    const [, nth = '0', part] = /^packs\.(\d+)\.(\w+)$/.exec(path) ?? [];
    const name = (part ? `pack${part}` : path).toLowerCase();
    const field = ALL_FIELDS.find(known => known.toLowerCase() === name);
    if (!field) return path;
    // A name that may also come in parts has no one heading.
    const column =
      field === 'name' && this.#layout.personName
        ? undefined
        : this.#layout[field]?.[Number(nth)];
    return column?.heading ?? WORDS[this.#language].fields[field];
  }

  /** What `work` makes of each row. Where it refuses one, that becomes the row's fault. */
  tryEach<Item extends {row: number}, Result>(
    items: readonly Item[],
    work: (item: Item, index: number) => Result,
  ) {
    const results: Result[] = [];
    items.forEach((item, index) => {
      try {
        results.push(work(item, index));
      } catch (error) {
        if (error instanceof LeftOut) return this.add(item.row, error.finding);
        if (!(error instanceof Refusal)) throw error;
        const {fields} = error.body.error;
        if (fields) this.addProblems(item.row, fields);
        else this.add(item.row, {code: 'forbidden'});
      }
    });
    return results;
  }
}
