import {PRICES_PER_ROW} from '@stockslip/core/prices/lastPrices';
import type {HeldPrices} from '@stockslip/core/prices/specialPrices';
import {sql} from 'kysely';
import {countOf, type PagedTable, type PullScope} from './sources';

type Found = Omit<HeldPrices, 'lines'> & {line: HeldPrices['lines'][number]};

/** The lists' own prices and the agreed ones. A whole pull needs no removals, since what does not come is gone. */
export function specialPrices({
  db,
  caller,
  changed,
  whole,
}: PullScope): PagedTable<Found> {
  const past = (last: string[]) => sql`
    special_prices where company_id = ${caller.companyId} and ${changed}
      and ${whole ? sql`price is not null` : sql`true`}
      and ${last.length > 0 ? sql`(holder_id, product_id) > (${sql.join(last)})` : sql`true`}`;
  return {
    perRow: PRICES_PER_ROW,
    keyOf: ({holderId, line: [productId]}) => [holderId, productId],
    async read(last, limit) {
      const query = sql<Found>`
        select holder_id, partner_id is not null as agreed, json_build_array(
          product_id, unit, trim_scale(from_qty)::text, trim_scale(price)::text, tax_included::int) as line
        from (
          select * from ${past(last)} order by holder_id, product_id
          -- A product's prices stay on one page.
          fetch first (${limit}) rows with ties
        ) page order by holder_id, product_id`;
      return (await query.execute(db)).rows;
    },
    count: async last =>
      Math.ceil(
        (await countOf(db, sql`select from ${past(last)}`)) / PRICES_PER_ROW,
      ),
  };
}

export function byHolder(found: Found[]) {
  const groups: HeldPrices[] = [];
  for (const {holderId, agreed, line} of found) {
    const group = groups.at(-1);
    if (group?.holderId === holderId) group.lines.push(line);
    else groups.push({holderId, agreed, lines: [line]});
  }
  return groups;
}
