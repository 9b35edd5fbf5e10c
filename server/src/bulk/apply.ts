import {
  kindOf,
  mayTake,
  MOST_PRODUCTS,
  startsFrom,
  stepKey,
  type GivenStep,
} from '@stockslip/core/bulk/steps';
import {invalid, Refusal, refuseProblems} from '@stockslip/core/checks/refusal';
import {groupBy} from '@stockslip/core/collections/groups';
import {forbidden} from '../auth/caller';
import {lockForManyRecords} from '../books/lock';
import {fingerprintOf} from '../db/fingerprint';
import {statement} from '../db/transaction';
import type {Edit} from '../records/table';
import {readStanding, takeSteps} from './store';

// Any entry under that id, since an import's or a record's would be mistaken for this change's.
const findEarlier = statement<{fingerprint: string | null; changed: number}>(`
  select undo ->> 'fingerprint' as fingerprint, undo -> 'changed' as changed
  from changes where company_id = $1 and subject_id = $2 order by id limit 1`);

/** Refuses a request that no preview could have given, and otherwise tells its kind. */
function checkRequest({caller}: Edit, given: readonly GivenStep[]) {
  if (!given.every(({step}) => mayTake(caller.roles, step))) throw forbidden();
  const keys = new Set(
    given.map(({productId, step}) => stepKey(productId, step)),
  );
  if (keys.size < given.length) throw invalid({steps: 'repeated'});
  const [kind, other] = new Set(given.map(({step}) => kindOf(step)));
  if (!kind || other) throw invalid({steps: 'invalid'});
  return kind;
}

export async function applyChange(
  edit: Edit,
  id: string,
  given: readonly GivenStep[],
) {
  const {
    tx,
    caller: {companyId},
  } = edit;
  const kind = checkRequest(edit, given);
  const wanted = [...groupBy(given, ({productId}) => productId)].map(
    ([productId, own]) => ({productId, steps: own.map(({step}) => step)}),
  );
  if (wanted.length > MOST_PRODUCTS) throw invalid({steps: 'too_many'});
  const fingerprint = fingerprintOf(wanted);

  await lockForManyRecords(edit);
  const [earlier] = await tx.run(findEarlier, [companyId, id]);
  if (earlier?.fingerprint === fingerprint) return {changed: earlier.changed};
  if (earlier) throw invalid({id: 'in_use'});

  const {products, specials} = await readStanding(
    tx,
    companyId,
    wanted,
    'lock',
  );
  if (products.size < wanted.length) refuseProblems({steps: 'not_found'});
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
