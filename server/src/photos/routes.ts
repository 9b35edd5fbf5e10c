import {photoUrlOf, requireJpeg} from '@stockslip/core/api/photos';
import {routes} from '@stockslip/core/api/routes';
import {noSuchRecord} from '@stockslip/core/records/rules';
import {randomBytes} from 'node:crypto';
import {logRevisions} from '../activity/log';
import type {Caller} from '../auth/caller';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {products} from '../records/kinds';
import {found} from '../records/store';
import {requireRoom} from './room';

export function servePhotos({serve, db, pool, clock, allowances}: Context) {
  const replacePhoto = (
    caller: Caller,
    productId: string,
    jpeg: Uint8Array | null,
  ) =>
    transaction(pool, async tx => {
      const {companyId, roles} = caller;
      if (jpeg)
        await requireRoom(tx, {companyId, productId, jpeg}, allowances.photoMb);
      const product = found(
        await tx.run(products.lock, [companyId, [productId]]),
      );
      const photoUrl =
        jpeg && photoUrlOf(productId, randomBytes(6).toString('hex'));
      await tx.db
        .deleteFrom('productPhotos')
        .where('companyId', '=', companyId)
        .where('productId', '=', productId)
        .execute();
      if (jpeg)
        await tx.db
          .insertInto('productPhotos')
          .values({companyId, productId, jpeg})
          .execute();
      await tx.db
        .updateTable('products')
        .set({photoUrl})
        .where('companyId', '=', companyId)
        .where('id', '=', productId)
        .execute();
      const after = {...product, photoUrl};
      await logRevisions({tx, caller, now: clock()}, products, [
        {before: product, after},
      ]);
      return products.rules.seenBy(roles, after);
    });

  serve(routes.setProductPhoto, async ({params, body, caller}) => {
    requireJpeg(body);
    return replacePhoto(caller, params.id, body);
  });

  serve(routes.removeProductPhoto, ({params, caller}) =>
    replacePhoto(caller, params.id, null),
  );

  serve(routes.getProductPhoto, async ({params, caller, reply}) => {
    const {jpeg} = await db
      .selectFrom('productPhotos')
      .select('jpeg')
      .where('companyId', '=', caller.companyId)
      .where('productId', '=', params.id)
      .executeTakeFirstOrThrow(noSuchRecord);
    reply.type('image/jpeg');
    return jpeg;
  });
}
