import type {ListQuery} from '@stockslip/core/api/paging';
import {priceListRoutes} from '@stockslip/core/api/prices';
import {routes} from '@stockslip/core/api/routes';
import {invalid, refuseProblems} from '@stockslip/core/checks/refusal';
import {saleIncludesTax, salePrice} from '@stockslip/core/prices/salePrice';
import {
  holderIdOf,
  readGivenPrices,
  type GivenPrice,
  type PriceHolder,
} from '@stockslip/core/prices/specialPrices';
import {findUnit} from '@stockslip/core/records/packs';
import {logChanges} from '../activity/log';
import type {Caller} from '../auth/caller';
import {distinctIds, lockImports} from '../books/lock';
import type {BookContext} from '../context';
import {run, statement, transaction, type Statement} from '../db/transaction';
import {serveKind} from '../records/handlers';
import * as kinds from '../records/kinds';
import {found} from '../records/store';
import type {Edit} from '../records/table';
import {lapseFormerPrices} from './lapsing';
import {listSpecialPrices} from './listing';
import {priceLists} from './priceLists';
import {readPricing} from './readPricing';
import {priceFieldChanges, storeSpecialPrices} from './specialPrices';

// The packs must stay as they were checked until the prices are in.
const holdProducts = statement(
  'select from products where company_id = $1 and id = any($2) order by id for share',
);

async function setPrices(
  edit: Edit,
  holder: PriceHolder,
  prices: readonly GivenPrice[],
) {
  const {tx, caller} = edit;
  const {companyId} = caller;
  const table = holder.partnerId ? kinds.partners : priceLists;
  const find: Statement<{id: string; name: string}> = table.find;
  const {id, name} = found(
    await tx.run(find, [companyId, [holderIdOf(holder)]]),
  );
  // An import also locks many products, in another order.
  await lockImports(tx, companyId);
  const productIds = distinctIds(prices.map(({productId}) => productId));
  const [, rows, pricing] = await Promise.all([
    tx.run(holdProducts, [companyId, productIds]),
    tx.run(kinds.products.find, [companyId, productIds]),
    readPricing(tx, caller, {...holder, productIds: []}),
  ]);
  const products = new Map(rows.map(product => [product.id, product]));
  const taxIncluded = saleIncludesTax(pricing, caller.company);
  const {changes, problems} = readGivenPrices(
    {...holder, taxIncluded},
    prices,
    products,
  );
  refuseProblems(problems);

  const revisions = await storeSpecialPrices(edit, changes);
  await lapseFormerPrices(edit, revisions, rows);
  const fields = priceFieldChanges(
    revisions,
    ({productId}) => products.get(productId)?.name,
  );
  await logChanges(edit, [
    {subject: table.subject, subjectId: id, name, action: 'changed', fields},
  ]);
  return {changed: revisions.length};
}

export function servePrices(context: BookContext) {
  const {serve, db, pool, clock} = context;
  serveKind(context, priceListRoutes, priceLists);

  const listing =
    (of: 'holder' | 'product', {find}: {find: Statement<object>}) =>
    async (call: {params: {id: string}; query: ListQuery; caller: Caller}) => {
      const {companyId} = call.caller;
      found(await run(pool, find, [companyId, [call.params.id]]));
      return listSpecialPrices(db, companyId, of, call.params.id, call.query);
    };
  serve(routes.listListPrices, listing('holder', priceLists));
  serve(routes.listAgreedPrices, listing('holder', kinds.partners));
  serve(routes.listProductPrices, listing('product', kinds.products));

  const setting = (caller: Caller, holder: PriceHolder, prices: GivenPrice[]) =>
    transaction(pool, tx =>
      setPrices({tx, caller, now: clock()}, holder, prices),
    );
  serve(routes.setListPrices, ({params, body, caller}) =>
    setting(caller, {priceListId: params.id, partnerId: null}, body.prices),
  );
  serve(routes.setAgreedPrices, ({params, body, caller}) =>
    setting(caller, {priceListId: null, partnerId: params.id}, body.prices),
  );

  serve(routes.getPrice, ({query: {productId, partnerId, unit, qty}, caller}) =>
    transaction(
      pool,
      async tx => {
        const productIds = [productId];
        const [products, pricing] = await Promise.all([
          tx.run(kinds.products.find, [caller.companyId, productIds]),
          readPricing(tx, caller, {
            partnerId,
            productIds,
            withLastPrices: true,
          }),
        ]);
        const product = found(products);
        if (!findUnit(product, unit)) throw invalid({unit: 'invalid'});
        return salePrice(pricing, {product, unit, qty});
      },
      'snapshot',
    ),
  );
}
