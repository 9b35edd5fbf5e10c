import {fieldChanges} from '@stockslip/core/activity/changes';
import type {ShownStep} from '@stockslip/core/bulk/sellingPrices';
import {
  afterSteps,
  isSpecial,
  specialAfter,
  stepKey,
  type Step,
} from '@stockslip/core/bulk/steps';
import {indexBy} from '@stockslip/core/collections/groups';
import {specialPriceKey} from '@stockslip/core/prices/specialPrices';
import type {WholeProduct} from '@stockslip/core/records/products';
import {logChanges, type Change} from '../activity/log';
import type {Transaction} from '../db/transaction';
import {readHolderPrices} from '../prices/sellingPrices';
import {lapseFormerPrices} from '../prices/lapsing';
import {priceFieldChanges, storeSpecialPrices} from '../prices/specialPrices';
import {inBatches} from '../records/batches';
import * as kinds from '../records/kinds';
import {storeRecords} from '../records/store';
import type {Edit} from '../records/table';

interface ProductSteps {
  productId: string;
  steps: Step[];
}

/** The values that those steps are about, as they now stand. */
export async function readStanding(
  tx: Transaction,
  companyId: string,
  wanted: readonly ProductSteps[],
  how: 'find' | 'lock',
) {
  const idsOf = (some: readonly ProductSteps[]) =>
    some.map(({productId}) => productId);
  const [products, specials] = await Promise.all([
    tx.run(kinds.products[how], [companyId, idsOf(wanted)]),
    readHolderPrices(
      tx,
      companyId,
      idsOf(wanted.filter(({steps}) => steps.some(isSpecial))),
    ),
  ]);
  return {
    products: new Map(products.map(product => [product.id, product])),
    specials: new Map(specials.map(price => [specialPriceKey(price), price])),
  };
}
type Standing = Awaited<ReturnType<typeof readStanding>>;

/** What a product's entry in Activity keeps, to show the change and to undo it. */
export interface Taken {
  unit: string;
  lines: ShownStep[];
}

/** Takes the steps as edits of the products would, and files each product's under the change's own entry in Activity. */
export async function takeSteps(
  edit: Edit,
  moves: readonly {product: WholeProduct; steps: Step[]}[],
  specials: Standing['specials'],
  entry: Pick<Change, 'subjectId' | 'name' | 'undo'> & {
    action: 'applied' | 'undone';
  },
) {
  const {tx, caller} = edit;
  const revisions = moves.map(({product, steps}) => ({
    before: product,
    after: afterSteps(product, steps),
    steps,
  }));
  const edited = revisions.filter(({before, after}) => before !== after);
  await storeRecords(tx, kinds.products, caller.companyId, edited);
  await kinds.products.afterChanges?.(edit, edited);

  const stored = await storeSpecialPrices(
    edit,
    moves.flatMap(({product, steps}) =>
      steps.filter(isSpecial).map(step => specialAfter(product.id, step)),
    ),
  );
  await lapseFormerPrices(
    edit,
    stored,
    revisions.map(({after}) => after),
  );
  const repriced = indexBy(stored, ({after}) => after.productId);

  const applied = entry.action === 'applied';
  for (const batch of inBatches(revisions))
    await logChanges(
      edit,
      batch.map(({before, after, steps}) => {
        const {id, name, unit} = after;
        const lines = steps.map(step => ({
          step,
          holderName: specials.get(stepKey(id, step))?.holderName,
        }));
        return {
          subject: 'product',
          subjectId: id,
          name,
          action: applied ? 'changed' : 'undone',
          fields: [
            ...(before === after ? [] : fieldChanges(before, after)),
            ...priceFieldChanges(
              repriced(id),
              price => specials.get(specialPriceKey(price))?.holderName,
            ),
          ],
          importId: entry.subjectId,
          undo: applied ? ({unit, lines} satisfies Taken) : undefined,
        };
      }),
    );
  await logChanges(edit, [
    {
      ...entry,
      subject: 'bulk_change',
      fields: fieldChanges(undefined, {recordsChanged: moves.length}),
    },
  ]);
}
