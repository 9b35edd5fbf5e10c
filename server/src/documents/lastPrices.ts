import type {LastPrice} from '@stockslip/core/api/documents';
import {Refusal} from '@stockslip/core/api/errors';
import type {DocumentType} from '@stockslip/core/documents/types';
import {requireReader} from '@stockslip/core/documents/visibility';
import type {Caller} from '../auth/caller';
import type {Db} from '../db/database';

export async function findLastPrices(
  db: Db,
  {companyId, roles}: Caller,
  partnerId: string,
  type: DocumentType,
) {
  requireReader(roles, type);
  await db
    .selectFrom('partners')
    .select('id')
    .where('companyId', '=', companyId)
    .where('id', '=', partnerId)
    .executeTakeFirstOrThrow(
      () => new Refusal('not_found', 'There is no such partner'),
    );
  return db
    .selectFrom('documents as d')
    .innerJoin('documentLines as l', join =>
      join
        .onRef('l.companyId', '=', 'd.companyId')
        .onRef('l.documentId', '=', 'd.id'),
    )
    .distinctOn('l.productId')
    .select(['l.productId', 'l.unit', 'l.factor', 'l.price'])
    .where('d.companyId', '=', companyId)
    .where('d.partnerId', '=', partnerId)
    .where('d.type', '=', type)
    .where('d.status', '=', 'posted')
    .where('l.price', '>', '0')
    .orderBy('l.productId')
    .orderBy('d.date', 'desc')
    .orderBy('d.seq', 'desc')
    .orderBy('l.lineNo', 'desc')
    .$narrowType<LastPrice>()
    .execute();
}
