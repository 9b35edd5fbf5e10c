import {Refusal} from '@stockslip/core/checks/refusal';
import {sql} from 'kysely';
import {statement, type Transaction} from '../db/transaction';

const MB = 1024 * 1024;

const takeTurn = statement(
  "select pg_advisory_xact_lock(hashtext('photos'), uuid_hash($1))",
);

// PostgreSQL keeps the length in a value's header, so no photo is read.
const bytes = sql`sum(octet_length(jpeg))`;

/** Refuses a photo that would take its company past the limit. One that needs no more room than the last is always taken. */
export async function requireRoom(
  tx: Transaction,
  photo: {companyId: string; productId: string; jpeg: Uint8Array},
  limitMb: number,
) {
  const {companyId, productId, jpeg} = photo;
  await tx.run(takeTurn, [companyId]);
  const stored = await tx.db
    .selectFrom('productPhotos')
    .select([
      sql<number>`coalesce(${bytes}, 0)::float8`.as('all'),
      sql<number>`coalesce(${bytes} filter (where product_id = ${productId}), 0)::float8`.as(
        'replaced',
      ),
    ])
    .where('companyId', '=', companyId)
    .executeTakeFirstOrThrow();
  const added = jpeg.length - stored.replaced;
  if (added > 0 && stored.all + added > limitMb * MB)
    throw new Refusal(
      'photos_full',
      `A company may keep ${limitMb} MB of photos.`,
      {limitMb},
    );
}
