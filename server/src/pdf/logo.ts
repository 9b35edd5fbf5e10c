import {routes} from '@stockslip/core/api/routes';
import {Refusal} from '@stockslip/core/checks/refusal';
import {LOGO_LIMITS} from '@stockslip/core/printouts/printout';
import {imageSize} from 'image-size';
import {randomBytes} from 'node:crypto';
import {changeOf, logChanges} from '../activity/log';
import type {Caller} from '../auth/caller';
import {lockCompany, toCompany} from '../companies/company';
import type {Context} from '../context';
import type {Db} from '../db/database';
import {transaction} from '../db/transaction';
import type {PdfWorkers} from './workers';

export const findLogo = async (db: Db, companyId: string) =>
  (
    await db
      .selectFrom('companyLogos')
      .select('jpeg')
      .where('companyId', '=', companyId)
      .executeTakeFirst()
  )?.jpeg;

/** Judged by its header, since a small file can unpack to a huge picture. */
function isWithinLimits(file: Uint8Array) {
  try {
    const {type, width, height} = imageSize(file);
    return (
      (type === 'png' || type === 'jpg') &&
      width * height <= LOGO_LIMITS.megapixels * 1e6
    );
  } catch {
    return false;
  }
}

export function serveLogo(
  {serve, db, pool, clock}: Context,
  workers: PdfWorkers,
) {
  const replaceLogo = (caller: Caller, jpeg: Uint8Array | null) =>
    transaction(pool, async tx => {
      const {companyId} = caller;
      const before = await lockCompany(tx.db, companyId);
      await tx.db
        .deleteFrom('companyLogos')
        .where('companyId', '=', companyId)
        .execute();
      if (jpeg)
        await tx.db
          .insertInto('companyLogos')
          .values({companyId, jpeg})
          .execute();
      const after = await tx.db
        .updateTable('companies')
        .set({
          logoUrl:
            jpeg &&
            `${routes.getLogo.path}?v=${randomBytes(6).toString('hex')}`,
        })
        .where('id', '=', companyId)
        .returningAll()
        .executeTakeFirstOrThrow();
      await logChanges({tx, caller, now: clock()}, [
        changeOf('company', after, before, after),
      ]);
      return toCompany(after);
    });

  serve(routes.setLogo, async ({body, caller}) => {
    const jpeg =
      isWithinLimits(body) &&
      (await workers.inTurn(caller, maker => maker.shrinkLogo(body)));
    if (!jpeg)
      throw new Refusal(
        'bad_logo',
        `A logo is a whole PNG or JPEG picture of up to ${LOGO_LIMITS.megapixels} megapixels.`,
      );
    return replaceLogo(caller, jpeg);
  });

  serve(routes.removeLogo, ({caller}) => replaceLogo(caller, null));

  serve(routes.getLogo, async ({caller, reply}) => {
    const jpeg = await findLogo(db, caller.companyId);
    if (!jpeg) throw new Refusal('not_found', 'The company has no logo.');
    reply.type('image/jpeg');
    return jpeg;
  });
}
