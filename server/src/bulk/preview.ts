import type {BulkPreview, WantedChange} from '@stockslip/core/api/bulk';
import {reprice, type PriceRule} from '@stockslip/core/bulk/repricing';
import {sellingPrices} from '@stockslip/core/bulk/sellingPrices';
import {MOST_STEPS, type Step} from '@stockslip/core/bulk/steps';
import {Refusal, refuseProblems} from '@stockslip/core/checks/refusal';
import {indexBy} from '@stockslip/core/collections/groups';
import {marginAt} from '@stockslip/core/margins/squeeze';
import type {WholeProduct} from '@stockslip/core/records/products';
import {can} from '@stockslip/core/roles/permissions';
import {setImmediate} from 'node:timers/promises';
import {forbidden, type Caller} from '../auth/caller';
import {distinctIds} from '../books/lock';
import type {Transaction} from '../db/transaction';
import {readCosts} from '../margins/costs';
import {readHolderPrices, readTaxKinds} from '../prices/sellingPrices';
import * as kinds from '../records/kinds';

/** Other requests are served between this many products and the next. */
const PRICED_AT_ONCE = 250;

const tooManyPrices = () =>
  new Refusal(
    'too_many_prices',
    `One change takes up to ${MOST_STEPS} prices.`,
    {limit: MOST_STEPS},
  );

const emptyPreview = (): BulkPreview => ({
  products: [],
  noCost: [],
  noPrice: [],
  underCost: 0,
});

async function previewPrices(
  tx: Transaction,
  caller: Caller,
  products: WholeProduct[],
  rule: PriceRule,
) {
  const {companyId, roles} = caller;
  const special = rule.targets.some(
    target => target === 'lists' || target === 'agreed',
  );
  if (special && !can(roles, 'setPrices')) throw forbidden();
  const ids = products.map(({id}) => id);
  const [costs, specials, tax] = await Promise.all([
    readCosts(tx, companyId, ids),
    special ? readHolderPrices(tx, companyId, ids) : [],
    readTaxKinds(tx, caller),
  ]);
  const specialsOf = indexBy(specials, ({productId}) => productId);

  const preview = emptyPreview();
  let steps = 0;
  for (const [index, product] of products.entries()) {
    if (index % PRICED_AT_ONCE === 0) await setImmediate();
    const {id, name, unit} = product;
    const cost = costs.get(id) ?? null;
    const lines = reprice(
      sellingPrices(product, specialsOf(id), tax),
      cost,
      rule,
    );
    if (typeof lines === 'string') preview[lines].push(name);
    else if (lines.length > 0) {
      if ((steps += lines.length) > MOST_STEPS) throw tooManyPrices();
      preview.products.push({productId: id, name, unit, cost, lines});
      preview.underCost += lines.filter(line =>
        marginAt(line, line.step.after, cost)?.startsWith('-'),
      ).length;
    }
  }
  return preview;
}

/** The steps that the change comes to, in the order in which the products were named. */
export async function previewChange(
  tx: Transaction,
  caller: Caller,
  productIds: string[],
  change: WantedChange,
): Promise<BulkPreview> {
  const ids = distinctIds(productIds);
  const rows = await tx.run(kinds.products.find, [caller.companyId, ids]);
  if (rows.length < ids.length) refuseProblems({productIds: 'not_found'});
  const byId = new Map(rows.map(product => [product.id, product]));
  const products = ids.flatMap(id => byId.get(id) ?? []);
  if (change.kind === 'prices')
    return previewPrices(tx, caller, products, change.rule);

  const {kind: field, to: after} = change;
  return {
    ...emptyPreview(),
    products: products
      .filter(product => product[field] !== after)
      .filter(product => field !== 'dated' || !product.service)
      .map(({id, name, unit, [field]: before}) => ({
        productId: id,
        name,
        unit,
        lines: [{step: {field, before, after} as Step}],
      })),
  };
}
