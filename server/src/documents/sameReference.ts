import {
  checksReference,
  SUPPLIER_INVOICE_TYPES,
  type SameReference,
} from '@stockslip/core/books/supplierInvoices';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {sql} from 'kysely';
import {anyOf} from '../db/columns';
import type {Transaction} from '../db/transaction';

/** The same invoice number is seldom typed the same way twice. */
const plain = (reference: unknown) =>
  sql`lower(translate(${reference}, ' -./#', ''))`;

/** The partner's unvoided invoice of the same reference, where the post asks for that check. The partner must be locked. */
export const findSameReference = async (
  tx: Transaction,
  companyId: string,
  input: DocumentInput,
): Promise<SameReference | undefined> =>
  checksReference(input)
    ? tx.db
        .selectFrom('documents')
        .select(['id as documentId', 'number', 'date'])
        .where('companyId', '=', companyId)
        .where('partnerId', '=', input.partnerId ?? null)
        .where('type', '=', anyOf(SUPPLIER_INVOICE_TYPES))
        .where('status', '=', 'posted')
        .where(plain(sql.ref('reference')), '=', plain(input.reference))
        .orderBy('seq')
        .limit(1)
        .executeTakeFirst()
    : undefined;
