import type {DocumentType} from '@stockslip/core/documents/types';
import {
  isBuying,
  PRICES_PER_ROW,
  type LastPrice,
  type PartnerPrices,
  type Repricing,
} from '@stockslip/core/prices/lastPrices';
import {sql, type RawBuilder} from 'kysely';
import {anchorIn, turnIn} from '../books/turns';
import type {Db} from '../db/database';
import {percentOf} from '../documents/columns';
import {countOf, type PullScope, type PagedTable} from './sources';

/** Stands for no partner, and sorts before every id. */
const NOBODY = '00000000-0000-0000-0000-000000000000';

interface Found {
  partnerId: string;
  line: PartnerPrices['lines'][number];
}

const hex = (number: string) => `lpad(to_hex(${number}), 11, '0')`;

const TURN = sql.raw(`concat(
  to_char(d.date, 'YYYYMMDD'), ${hex(anchorIn('d'))},
  ${hex('coalesce(extract(epoch from d.waited_since) * 1000, 0)::bigint')}, ${hex('d.seq')})`);

// A sale that waited or was back-dated happened before it was posted, and a correction when its original did.
const CHANGED_SINCE = sql`(d.date < c.date or (c.made_at, c.seq) > (coalesce(
  d.waited_since,
  (select created_at from documents where company_id = d.company_id and date = d.date and seq = d.after_seq),
  d.created_at), ${sql.raw(anchorIn('d'))}))`;

const LAPSED = sql`(
  exists (
    select from list_price_changes c
    where c.company_id = d.company_id and c.product_id = d.product_id and c.unit = d.unit and ${CHANGED_SINCE})
  or exists (
    select from ended_terms c
    where c.company_id = d.company_id and c.partner_id = d.partner_id
      and coalesce(c.product_id, c.partner_id) in (d.product_id, d.partner_id) and ${CHANGED_SINCE}))::int`;

const documentsOf = (companyId: string, type: DocumentType) =>
  sql`documents where company_id = ${companyId} and type = ${type}`;

/** Of those documents' lines that are `wanted`, the last for each product and unit. A voided one is chosen only where no other is left. */
const latestLines = (
  documents: RawBuilder<unknown>,
  wanted: RawBuilder<unknown>,
) => sql`
  select distinct on (l.product_id, l.unit collate "C")
    l.product_id, l.unit, l.factor, l.price, l.discount, l.tax_rate_id, d.tax_included,
    d.company_id, d.partner_id, d.status, d.date, d.seq, d.after_seq, d.waited_since, d.created_at, d.member_card_discount
  from (${documents}) d, lateral (
    select * from document_lines where company_id = d.company_id and document_id = d.id offset 0
  ) l
  where l.price > 0 and l.price_factor is null and ${wanted}
  order by l.product_id, l.unit collate "C", d.status <> 'posted',
    (${sql.raw(turnIn('d'))}, d.seq, l.line_no) desc`;

/** A line of `latestLines` as a pull sends it. A voided one tells the phone to forget its price. */
const packed = (buying: boolean) => sql`json_build_array(
  d.product_id, d.unit, trim_scale(d.factor)::text,
  case d.status when 'posted' then trim_scale(d.price)::text end, trim_scale(d.discount)::text,
  (d.discount is not distinct from d.member_card_discount)::int,
  ${buying ? sql`0, ${TURN}` : sql`${LAPSED}, null`},
  case when d.tax_rate_id is not null then d.tax_included::int end,
  case when d.tax_rate_id is not null then ${percentOf('d')} end, d.date)`;

/** What one customer last paid for those products, as a phone would hold it. */
export async function readLastSalePrices(
  db: Db,
  companyId: string,
  partnerId: string,
  productIds: readonly string[],
) {
  const latest = latestLines(
    sql`select * from ${documentsOf(companyId, 'sale')} and partner_id = ${partnerId} and status = 'posted'`,
    sql`l.product_id = any(${productIds})`,
  );
  const query = sql<
    Pick<Found, 'line'>
  >`select ${packed(false)} as line from (${latest}) d`;
  const prices: Record<string, LastPrice[]> = {};
  for (const {line} of (await query.execute(db)).rows) {
    const [productId, unit, factor, price, discount, ...facts] = line;
    const [byCard, lapsed, turn, taxIncluded, taxPercent, date] = facts;
    const terms = {unit, factor, price: price!, discount, byCard, lapsed, turn};
    (prices[productId] ??= []).push({
      partnerId,
      productId,
      ...terms,
      taxIncluded,
      taxPercent,
      date,
    });
  }
  return prices;
}

/**
 * The last prices that the changed documents of a type bear on, by partner and
 * product. They are worked out from documents that are not voided, so that voids and
 * back-dating need no care when they are posted.
 */
export function lastPrices(
  {db, caller: {companyId}, changed, whole}: PullScope,
  type: DocumentType,
): PagedTable<Found> {
  const buying = isBuying(type);
  const ofType = documentsOf(companyId, type);

  // A post can only displace prices from its own date on. A void may uncover any,
  // and any may lapse when a customer's terms end.
  const partners = whole
    ? sql`
      select id, '-infinity'::date as from_date from partners where company_id = ${companyId}
      union all select ${NOBODY}::uuid, '-infinity'`
    : sql`
      select coalesce(partner_id, ${NOBODY}) as id, min(from_date) as from_date,
        array_agg(id) filter (where id is not null) as document_ids, bool_or(id is null) as terms_ended
      from (
        select partner_id, id, case status when 'posted' then date else '-infinity' end as from_date
        from ${ofType} and ${changed}
        union all
        select partner_id, null, '-infinity' from ended_terms
        where company_id = ${companyId} and ${changed} and ${!buying}
      ) changes group by 1`;
  const touched = whole
    ? sql`true`
    : sql`(p.terms_ended or l.product_id in (
        select product_id from document_lines
        where company_id = ${companyId} and document_id = any(p.document_ids))) is true`;

  const documentsWhere = (partner: RawBuilder<unknown>) =>
    sql`select * from ${ofType} and date >= p.from_date and ${partner}`;

  const latest = latestLines(
    sql`${documentsWhere(sql`partner_id = p.id`)}
      union all ${documentsWhere(sql`partner_id is null and p.id = ${NOBODY} and ${buying}`)}`,
    sql`${touched} and l.product_id > p.past and (d.status = 'posted' or ${!whole})`,
  );

  return {
    perRow: PRICES_PER_ROW,
    keyOf: ({partnerId, line: [productId]}) => [partnerId, productId],
    async read([partnerId = NOBODY, productId = NOBODY], limit) {
      const query = sql<Found>`
        select p.id as partner_id, ${packed(buying)} as line
        from (
          select *, case id when ${partnerId} then ${productId}::uuid else ${NOBODY} end as past
          from (${partners}) every where id >= ${partnerId} order by id offset 0
        ) p, lateral (${latest}) d
        order by p.id, d.product_id
        -- A product's units stay on one page.
        fetch first (${limit}) rows with ties`;
      return (await query.execute(db)).rows;
    },
    // A document leaves about a row's worth of prices.
    count: ([partnerId = NOBODY]) =>
      countOf(
        db,
        sql`select from ${ofType} and ${changed} and partner_id >= ${partnerId}`,
      ),
  };
}

export function byPartner(type: DocumentType, found: Found[]) {
  const groups: PartnerPrices[] = [];
  for (const {partnerId: id, line} of found) {
    const partnerId = id === NOBODY ? null : id;
    const group = groups.at(-1);
    if (group?.partnerId === partnerId) group.lines.push(line);
    else groups.push({type, partnerId, lines: [line]});
  }
  return groups;
}

/** A whole pull needs none, since each price that it brings says whether it has lapsed. */
export function repricings({
  db,
  caller,
  changed,
  whole,
}: PullScope): PagedTable<Repricing> {
  const past = (productId = NOBODY) => sql`
    select product_id, array_agg(unit) as units from list_price_changes
    where company_id = ${caller.companyId} and ${!whole} and ${changed} and product_id > ${productId}
    group by product_id`;
  return {
    keyOf: ({productId}) => [productId],
    async read([last], limit) {
      const query = sql<Repricing>`${past(last)} order by product_id limit ${limit}`;
      return (await query.execute(db)).rows;
    },
    count: ([last]) => countOf(db, past(last)),
  };
}
