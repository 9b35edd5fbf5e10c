import {SEQUENCE_DIGITS} from '@stockslip/core/documents/numbering';
import {orderKinds, type OrderKind} from '@stockslip/core/orders/kinds';
import type {OrderRecord} from '@stockslip/core/orders/order';
import {
  promiseChanges,
  withProgress,
  type Delivered,
} from '@stockslip/core/orders/progress';
import {searchText} from '@stockslip/core/text/search';
import {columns} from '../db/columns';
import {statement, type Transaction} from '../db/transaction';
import {weigh} from '../heavy/weigh';
import {pinyinOf} from '../records/pinyin';
import {orderColumns} from './columns';
import {findOrder} from './read';

const count = statement<{last: number}>(`
  insert into order_counters (company_id, kind, date, last) values ($1, $2, $3, 1)
  on conflict (company_id, kind, date) do update set last = order_counters.last + 1 returning last`);

/** The counter moves in the order's own transaction, so a refusal leaves no gap. */
export async function nextNumber(
  tx: Transaction,
  companyId: string,
  kind: OrderKind,
  date: string,
) {
  const {last} = await tx.one(count, [companyId, kind, date]);
  const sequence = String(last).padStart(SEQUENCE_DIGITS, '0');
  return orderKinds[kind].prefix + date.replaceAll('-', '') + sequence;
}

const stored = columns({
  ...orderColumns.types,
  search: 'text',
  updatedAt: 'timestamptz',
});

const upsert = statement(`
  insert into orders (company_id, fingerprints, ${stored.names})
  select $1, $2::text[], given.* from ${stored.given('$3')}
  on conflict (company_id, id) do update set fingerprints = orders.fingerprints || excluded.fingerprints,
    (${stored.names}) = (${stored.names.replace(/\w+/g, 'excluded.$&')})`);

const promised = columns<ReturnType<typeof promiseChanges>[number]>({
  productId: 'uuid',
  warehouseId: 'uuid',
  reserved: 'numeric',
  incoming: 'numeric',
});

const movePromised = statement(`
  insert into stock (company_id, qty, value, updated_at, ${promised.names})
  select $1, 0, 0, $2, given.* from ${promised.given('$3')}
  on conflict (company_id, product_id, warehouse_id) do update set changed = pg_current_xact_id(),
    reserved = stock.reserved + excluded.reserved, incoming = stock.incoming + excluded.incoming`);

interface Revised {
  before?: OrderRecord;
  after: OrderRecord;
  /** That of the request which revised it, if it may be repeated. */
  fingerprint?: string;
}

/** The order's partner must be locked, and so must each product whose rest changes. */
export function storeOrder(
  tx: Transaction,
  companyId: string,
  now: Date,
  {before, after, fingerprint}: Revised,
) {
  const {number, partnerName, reference, note} = after;
  const search = searchText(
    number,
    partnerName,
    pinyinOf(partnerName),
    reference,
    note,
  );
  tx.send(upsert, [
    companyId,
    fingerprint ? [fingerprint] : [],
    stored.json([{...after, search, updatedAt: now}]),
  ]);
  tx.send(movePromised, [
    companyId,
    now,
    promised.json(promiseChanges(before, after)),
  ]);
}

export const orderInActivity = ({id, number, partnerName}: OrderRecord) => ({
  subject: 'order' as const,
  subjectId: id,
  name: `${number} · ${partnerName}`,
});

const sumDelivered = statement<Delivered>(`
  select l.product_id as "productId", l.factor, l.price, l.price_factor as "priceFactor", l.discount,
    sum(round(l.qty * l.factor, 3)) as units
  from documents d join document_lines l on (l.company_id, l.document_id) = (d.company_id, d.id)
  where d.company_id = $1 and d.order_id = $2 and d.status = 'posted'
  group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5`);

export const readDelivered = (tx: Transaction, companyId: string, id: string) =>
  tx.run(sumDelivered, [companyId, id]);

/** Works out again what is left of an order, once a document that names it has been posted or voided. */
export async function followDeliveries(
  tx: Transaction,
  companyId: string,
  id: string,
  now: Date,
) {
  const [before, delivered] = await Promise.all([
    findOrder(tx, companyId, id),
    readDelivered(tx, companyId, id),
  ]);
  weigh(tx, before!.lines.length);
  storeOrder(tx, companyId, now, {
    before,
    after: withProgress(before!, delivered),
  });
}
