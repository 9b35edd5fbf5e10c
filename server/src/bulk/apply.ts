import {
  kindOf,
  mayTake,
  MOST_STEPS,
  startsFrom,
  stepKey,
  type ProductSteps,
} from '@stockslip/core/bulk/steps';
import {invalid, Refusal, refuseProblems} from '@stockslip/core/checks/refusal';
import {createHash} from 'node:crypto';
import {forbidden} from '../auth/caller';
import {statement} from '../db/transaction';
import type {Edit} from '../records/table';
import {readStanding, takeSteps, takeTurn} from './store';

export const tooManyPrices = () =>
  new Refusal(
    'too_many_prices',
    `One change takes up to ${MOST_STEPS} prices.`,
    {limit: MOST_STEPS},
  );

// Any entry under that id, since an import's or a record's would be mistaken for this change's.
const findEarlier = statement<{fingerprint: string | null; changed: number}>(`
  select undo ->> 'fingerprint' as fingerprint, undo -> 'changed' as changed
  from changes where company_id = $1 and subject_id = $2 order by id limit 1`);

/** Refuses a request that no preview could have given, and otherwise tells its kind. */
function checkRequest({caller}: Edit, wanted: readonly ProductSteps[]) {
  const steps = wanted.flatMap(product => product.steps);
  if (steps.length > MOST_STEPS) throw tooManyPrices();
  if (!steps.every(step => mayTake(caller.roles, step))) throw forbidden();
  const keys = wanted.flatMap(({productId, steps}) => [
    productId,
    ...steps.map(step => stepKey(productId, step)),
  ]);
  if (new Set(keys).size < keys.length) throw invalid({products: 'repeated'});
  const [kind, other] = new Set(steps.map(kindOf));
  if (!kind || other) throw invalid({products: 'invalid'});
  return kind;
}

export async function applyChange(
  edit: Edit,
  id: string,
  wanted: readonly ProductSteps[],
) {
  const {
    tx,
    caller: {companyId},
  } = edit;
  const kind = checkRequest(edit, wanted);
  const fingerprint = createHash('sha256')
    .update(JSON.stringify(wanted))
    .digest('base64');

  await takeTurn(edit);
  const [earlier] = await tx.run(findEarlier, [companyId, id]);
  if (earlier?.fingerprint === fingerprint) return {changed: earlier.changed};
  if (earlier) throw invalid({id: 'in_use'});

  const {products, specials} = await readStanding(
    tx,
    companyId,
    wanted,
    'lock',
  );
  if (products.size < wanted.length) refuseProblems({products: 'not_found'});
  const all = wanted.map(({productId, steps}) => ({
    product: products.get(productId)!,
    steps,
  }));
  const overtaken = all
    .filter(
      ({product, steps}) =>
        !steps.every(step => startsFrom(step, product, specials)),
    )
    .map(({product}) => ({productId: product.id, name: product.name}));
  if (overtaken.length > 0)
    throw new Refusal(
      'changed_meanwhile',
      'Some of these products have been changed since the preview.',
      {
        productIds: overtaken.map(({productId}) => productId),
        products: overtaken,
      },
    );

  const moves = all
    .map(({product, steps}) => ({
      product,
      steps: steps.filter(({before, after}) => before !== after),
    }))
    .filter(({steps}) => steps.length > 0);
  const changed = moves.length;
  if (changed > 0)
    await takeSteps(edit, moves, specials, {
      subjectId: id,
      name: kind,
      action: 'applied',
      undo: {fingerprint, changed},
    });
  return {changed};
}
