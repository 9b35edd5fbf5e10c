import {z} from 'zod';
import {groupBy} from '../collections/groups';
import {daysBetween, type Day} from '../dates/calendar';
import {DOCUMENT_TYPES} from '../documents/types';
import {dec} from '../numbers/decimal';

/** How many of a partner's documents are looked at, and how many of those count as lately. */
export const LOOKED_AT = 6;
const LATELY = 3;

/** After this many days, a document says nothing about a partner's habits. */
export const HABIT_DAYS = 180;

const usualLine = z.object({
  productId: z.string(),
  unit: z.string(),
  factor: z.string(),
  qty: z.string(),
});
export type UsualLine = z.output<typeof usualLine>;

/** What a customer regularly buys, or a supplier regularly brings. */
export const usual = z.object({
  type: z.enum(DOCUMENT_TYPES),
  partnerId: z.string(),
  /** The date of their latest document. */
  lastOn: z.iso.date().nullable(),
  lines: z.array(usualLine),
});
export type Usual = z.output<typeof usual>;

export interface PastDocument {
  date: Day;
  /** One for each product and unit. */
  lines: UsualLine[];
}

type Seen = UsualLine & {age: number};

/** The middle quantity. Of two it is the later, so that it is always one that they have taken. */
function typical(seen: readonly Seen[]): UsualLine {
  const inOrder = [...seen].sort((a, b) => dec(a.qty).cmp(b.qty));
  const middle = (seen.length - 1) / 2;
  const [low, high] = [Math.floor(middle), Math.ceil(middle)].map(
    at => inOrder[at]!.qty,
  );
  const {age, ...line} = seen.find(({qty}) => qty === low || qty === high)!;
  return line;
}

/** A product in each unit that it came in more often than not, or else in the commonest. */
function inTheirUnits(seen: readonly Seen[], times: number) {
  const units = [...groupBy(seen, line => line.unit).values()];
  const mostly = units.filter(({length}) => length * 2 > times);
  const commonest = units.reduce((a, b) => (b.length > a.length ? b : a));
  return (mostly.length > 0 ? mostly : [commonest]).map(typical);
}

/**
 * The products that are on at least two and at least half of a partner's last
 * documents, and on one of the latest. `past` begins with the newest.
 */
export function usualLines(past: readonly PastDocument[]): UsualLine[] {
  const counted = past
    .slice(0, LOOKED_AT)
    .filter(({date}) => daysBetween(date, past[0]!.date) <= HABIT_DAYS);
  const needed = Math.max(2, counted.length / 2);
  const all = counted.flatMap(({lines}, age) =>
    lines.map(line => ({...line, age})),
  );
  return [...groupBy(all, line => line.productId).values()].flatMap(seen => {
    const times = new Set(seen.map(({age}) => age)).size;
    return times >= needed && seen[0]!.age < LATELY
      ? inTheirUnits(seen, times)
      : [];
  });
}

export const hasLapsed = ({lastOn}: Usual, today: Day) =>
  !lastOn || daysBetween(lastOn, today) > HABIT_DAYS;
