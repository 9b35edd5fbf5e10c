import type {LedgerEntry} from '@stockslip/core/books/entries';
import type {Day} from '@stockslip/core/dates/calendar';
import {dec, ZERO, type DecimalSource} from '@stockslip/core/numbers/decimal';
import {
  REPORT_FIGURES,
  FILTERS,
  type Figure,
  type Filter,
  type Filters,
} from '@stockslip/core/reports/columns';
import type {ReportRequest} from '@stockslip/core/reports/request';
import type {MemoryBooks} from '../books';

type Named<Facts = unknown> = ReadonlyMap<string, {name: string} & Facts>;

export interface ReportSource {
  books: MemoryBooks;
  records: {
    products: Named<{code: string; unit: string}>;
    partners: Named<{creditDays?: number | null}>;
    warehouses: Named;
    accounts: Named;
    categories: Named;
  };
}

export type Figures = Partial<Record<Figure, DecimalSource>>;

export interface About extends Partial<Record<Filter, string | null>> {
  date?: Day;
  documentId?: string | null;
  lineNo?: number;
  isCorrection?: boolean;
}

/** Some figures, and what they are about. Facts about the same subjects add up to a row. */
export interface Fact {
  about: About;
  figures: Figures;
}

/** `totals` has those that are not the plain sum of the facts. */
export type Fold = (
  source: ReportSource,
  request: ReportRequest,
) => {facts: Fact[]; totals?: Figures};

export const matches = (about: About, filters: Filters) =>
  FILTERS.every(
    filter => !filters[filter] || about[filter] === filters[filter],
  );

/** The entries up to the end of the range, leaving out voided documents altogether. */
export const entriesUpTo = <Kind extends LedgerEntry>(
  {documents}: MemoryBooks,
  entries: Kind[],
  {to, filters}: ReportRequest,
) =>
  entries.filter(
    entry =>
      entry.date <= to &&
      documents.get(entry.documentId ?? '')?.status !== 'voided' &&
      matches({...entry, salespersonId: entry.staffId}, filters),
  );

export const entriesWithin = <Kind extends LedgerEntry>(
  books: MemoryBooks,
  entries: Kind[],
  request: ReportRequest,
) =>
  entriesUpTo(books, entries, request).filter(
    entry => entry.date >= request.from,
  );

export function groupBy<Item>(items: Item[], keyOf: (item: Item) => unknown) {
  const groups = new Map<unknown, [Item, ...Item[]]>();
  for (const item of items) {
    const group = groups.get(keyOf(item));
    if (group) group.push(item);
    else groups.set(keyOf(item), [item]);
  }
  return [...groups.values()];
}

export function addUp(facts: Fact[]) {
  const sums: Figures = {};
  for (const {figures} of facts) {
    for (const figure of REPORT_FIGURES) {
      const amount = figures[figure];
      if (amount) sums[figure] = dec(sums[figure] ?? ZERO).plus(amount);
    }
  }
  return sums;
}
