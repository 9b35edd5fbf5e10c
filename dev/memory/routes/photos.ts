import {photoUrlOf, requireJpeg} from '@stockslip/core/api/photos';
import {routes} from '@stockslip/core/api/routes';
import {productRules} from '@stockslip/core/records/products';
import {noSuchRecord} from '@stockslip/core/records/rules';
import {randomUUID} from 'node:crypto';
import type {MemoryContext} from '../context';

export function servePhotos({serve, companyOf}: MemoryContext) {
  serve(routes.setProductPhoto, async ({params: {id}, body, caller}) => {
    requireJpeg(body);
    const {records, photos} = companyOf(caller);
    const product = records.products.find(id);
    photos.set(id, body);
    product.photoUrl = photoUrlOf(id, randomUUID());
    return productRules.seenBy(caller.roles, product);
  });

  serve(routes.removeProductPhoto, async ({params: {id}, caller}) => {
    const {records, photos} = companyOf(caller);
    const product = records.products.find(id);
    photos.delete(id);
    product.photoUrl = null;
    return productRules.seenBy(caller.roles, product);
  });

  serve(routes.getProductPhoto, async ({params, caller, reply}) => {
    const jpeg = companyOf(caller).photos.get(params.id);
    if (!jpeg) throw noSuchRecord();
    reply.type('image/jpeg');
    return jpeg;
  });
}
