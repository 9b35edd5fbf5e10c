interface StockRow {
  qty: number;
  value: number;
}

interface Group {
  /** Its own row, and those of the groups within it. */
  heads: number[];
  /** The row after its last. */
  end: number;
}

const LARGEST_GROUP = 1000;
const MOST_NESTED = 3;

export const isNil = (difference: number) => Math.abs(difference) < 0.011;

/** The rows of a stock report in groups that only sum up the rows below them. */
export function* groupsIn(rows: StockRow[]) {
  const known = new Map<number, Group | undefined>();
  function groupAt(at: number, nested: number) {
    if (nested < 0) return undefined;
    const key = nested * rows.length + at;
    if (!known.has(key)) known.set(key, findGroup(at, nested));
    return known.get(key);
  }

  /** The group that this row heads, if it has the value and any quantity of the rows below. The flattest reading comes first. */
  function findGroup(at: number, nested: number): Group | undefined {
    const head = rows[at];
    if (!head?.value) return undefined;
    const flatter = groupAt(at, nested - 1);
    // A group's only row may yet be a group itself.
    if (flatter && flatter.end > at + 2) return flatter;

    const heads = [at];
    let {qty, value} = head;
    let end = at + 1;
    // Stock below zero may bring a sum back, so it gives up only when far out.
    while (
      end < at + LARGEST_GROUP &&
      Math.abs(value) <= 2 * Math.abs(head.value)
    ) {
      const row = rows[end];
      if (!row) break;
      const inner = groupAt(end, nested - 1);
      if (inner) heads.push(...inner.heads);
      end = inner?.end ?? end + 1;
      qty -= row.qty;
      value -= row.value;
      if (isNil(value) && (!head.qty || isNil(qty))) return {heads, end};
    }
    return flatter;
  }

  // Such a report begins with a group. In any other list the sums agree by chance.
  const first = groupAt(0, MOST_NESTED);
  if (!first || (rows[0]?.qty && first.end < 3)) return;
  for (let at = 0; at < rows.length;) {
    const group = groupAt(at, MOST_NESTED);
    yield* group?.heads ?? [];
    at = group?.end ?? at + 1;
  }
}
