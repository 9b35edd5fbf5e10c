import {Refusal} from '@stockslip/core/checks/refusal';
import {statement, type Transaction} from '../db/transaction';

const MB = 1024 * 1024;

const takeTurn = statement(
  "select pg_advisory_xact_lock(hashtext('photos'), uuid_hash($1))",
);

// PostgreSQL keeps the length in a value's header, so no photo is read.
const measure = statement<{all: number; replaced: number}>(`
  select coalesce(sum(octet_length(jpeg)), 0)::float8 as all,
    coalesce(sum(octet_length(jpeg)) filter (where product_id = $2), 0)::float8 as replaced
  from product_photos where company_id = $1`);

/** Refuses a photo that would take its company past the limit. One that needs no more room than the last is always taken. */
export async function requireRoom(
  tx: Transaction,
  photo: {companyId: string; productId: string; jpeg: Uint8Array},
  limitMb: number,
) {
  const {companyId, productId, jpeg} = photo;
  const [, stored] = await Promise.all([
    tx.run(takeTurn, [companyId]),
    tx.one(measure, [companyId, productId]),
  ]);
  const added = jpeg.length - stored.replaced;
  if (added > 0 && stored.all + added > limitMb * MB)
    throw new Refusal(
      'photos_full',
      `A company may keep ${limitMb} MB of photos.`,
      {limitMb},
    );
}
