import type {WhoAndWhen} from '@stockslip/core/books/change';
import {sharesWaiveLimit} from '@stockslip/core/books/debtChecks';
import {mayHaveFormerStep} from '@stockslip/core/books/payments';
import type {PostingFacts} from '@stockslip/core/books/post';
import type {Day} from '@stockslip/core/dates/calendar';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {
  boughtFrom,
  isLimitedToPurchases,
  SOLD_AND_TAKEN_BACK,
  type TradedLine,
} from '@stockslip/core/returns/unlinked';
import {sql} from 'kysely';
import {distinctIds} from '../books/lock';
import {anyOf} from '../db/columns';
import {forEachId, WANTED_ID} from '../db/prepare';
import type {Transaction} from '../db/transaction';
import {percentOf} from './columns';

/** With no partner, what the walk-ins bought. */
export async function readBought(
  {db}: Transaction,
  companyId: string,
  partnerId: string | null,
  productIds: string[],
) {
  // Lines are found through the stock ledger, which unlike them is indexed by product.
  const unvoided = db
    .selectFrom('stockEntries')
    .select(['documentId', 'lineNo', 'type'])
    .where('companyId', '=', companyId)
    .where('productId', '=', WANTED_ID)
    .where('partnerId', 'is not distinct from', partnerId)
    .where('type', '=', anyOf(SOLD_AND_TAKEN_BACK))
    .groupBy(['documentId', 'lineNo', 'type'])
    .having(sql`sum(posting_sign)`, '=', 1);
  const terms = [
    'unvoided.type',
    'l.factor',
    'l.price',
    'l.priceFactor',
    'l.discount',
  ] as const;
  const addedTax = sql<string | null>`(
    select ${percentOf('l')} from documents where (company_id, id) = (l.company_id, l.document_id) and not tax_included)`;
  const traded = db
    .selectFrom(unvoided.as('unvoided'))
    .crossJoinLateral(eb =>
      eb
        .selectFrom('documentLines')
        .selectAll()
        .where('companyId', '=', companyId)
        .whereRef('documentId', '=', 'unvoided.documentId')
        .whereRef('lineNo', '=', 'unvoided.lineNo')
        .offset(sql.lit(0))
        .as('l'),
    )
    .select(({fn}) => [
      addedTax.as('addedTax'),
      WANTED_ID.as('productId'),
      fn.sum<string>('l.qty').as('qty'),
      ...terms,
    ])
    .groupBy([...terms, 'addedTax'])
    .$narrowType<Omit<TradedLine, 'addedTax'>>();
  return boughtFrom(await forEachId(db, sql.val(productIds), traded).execute());
}

/** The cash rounding steps that the owner has replaced. Null is the one that the company began with. */
async function readFormerSteps({db}: Transaction, companyId: string) {
  const {rows} = await sql<{step: string | null}>`
    select distinct field ->> 'before' as step from changes, jsonb_array_elements(fields) field
    where company_id = ${companyId} and subject_id = ${companyId} and field ->> 'field' = 'cashStep'
  `.execute(db);
  return rows.map(({step}) => step);
}

/** A post that waited may have been rounded to a step that has since been changed. */
export const findFormerSteps = (
  tx: Transaction,
  companyId: string,
  input: DocumentInput,
) => (mayHaveFormerStep(input) ? readFormerSteps(tx, companyId) : undefined);

/** What the limits on staff need to know of earlier documents. Most posts need nothing, and cost no statement. */
export async function readLimitFacts(
  tx: Transaction,
  whoAndWhen: WhoAndWhen,
  input: DocumentInput,
  date: Day,
): Promise<Pick<PostingFacts, 'bought' | 'waivedThatDay'>> {
  const {company, staff} = whoAndWhen;
  const {type, partnerId = null, lines} = input;
  if (isLimitedToPurchases(input, staff.roles)) {
    const productIds = distinctIds(lines.map(line => line.productId));
    return {bought: await readBought(tx, company.id, partnerId, productIds)};
  }
  if (!sharesWaiveLimit(input, whoAndWhen)) return {};
  const {waived} = await tx.db
    .selectFrom('documents')
    .select(sql<string>`coalesce(sum(waived), 0)`.as('waived'))
    .where('companyId', '=', company.id)
    .where('partnerId', '=', partnerId)
    .where('date', '=', date)
    .where('type', '=', type)
    .where('status', '=', 'posted')
    .executeTakeFirstOrThrow();
  return {waivedThatDay: waived};
}
