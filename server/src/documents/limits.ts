import type {WhoAndWhen} from '@stockslip/core/books/change';
import {sharesWaiveLimit} from '@stockslip/core/books/debtChecks';
import type {PostingFacts} from '@stockslip/core/books/post';
import type {Day} from '@stockslip/core/dates/calendar';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {
  boughtFrom,
  isHeldToPurchases,
  SOLD_AND_TAKEN_BACK,
  type TradedLine,
} from '@stockslip/core/returns/unlinked';
import {distinctIds} from '../books/lock';
import {forEachId} from '../db/parts';
import {statement, type Transaction} from '../db/transaction';

// Lines are found through the stock ledger, which unlike them is indexed by product.
const selectTraded = statement<TradedLine>(
  forEachId(`
    select wanted.id as "productId", unvoided.type, sum(l.qty)::text as qty, l.factor::text,
      l.price::text, l.price_factor::text as "priceFactor", l.discount::text
    from (
      select document_id, line_no, type from stock_entries
      where company_id = $1 and product_id = wanted.id and partner_id is not distinct from $3::uuid and type = any($4)
      group by document_id, line_no, type having sum(posting_sign) = 1) unvoided,
    lateral (
      select * from document_lines
      where company_id = $1 and document_id = unvoided.document_id and line_no = unvoided.line_no offset 0) l
    group by unvoided.type, l.factor, l.price, l.price_factor, l.discount`),
);

const selectWaived = statement<{waived: string}>(`
  select coalesce(sum(waived), 0)::text as waived from documents
  where company_id = $1 and partner_id = $2 and date = $3 and type = $4 and status = 'posted'`);

/** With no partner, what the walk-ins bought. */
export const readBought = async (
  tx: Transaction,
  companyId: string,
  partnerId: string | null,
  productIds: string[],
) =>
  boughtFrom(
    await tx.run(selectTraded, [
      companyId,
      productIds,
      partnerId,
      SOLD_AND_TAKEN_BACK,
    ]),
  );

/** What the limits on staff need to know of earlier documents. Most posts need nothing, and cost no statement. */
export async function readLimitFacts(
  tx: Transaction,
  whoAndWhen: WhoAndWhen,
  input: DocumentInput,
  date: Day,
): Promise<Pick<PostingFacts, 'bought' | 'waivedThatDay'>> {
  const {company, staff} = whoAndWhen;
  const {type, partnerId = null, lines} = input;
  if (isHeldToPurchases(input, staff.roles)) {
    const productIds = distinctIds(lines.map(line => line.productId));
    return {bought: await readBought(tx, company.id, partnerId, productIds)};
  }
  if (!sharesWaiveLimit(input, whoAndWhen)) return {};
  const {waived} = await tx.one(selectWaived, [
    company.id,
    partnerId,
    date,
    type,
  ]);
  return {waivedThatDay: waived};
}
