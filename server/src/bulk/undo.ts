import type {PastBulkChange, PastProduct} from '@stockslip/core/api/bulk';
import {
  isSpecial,
  mayTake,
  reversed,
  startsFrom,
  type Step,
} from '@stockslip/core/bulk/steps';
import {barcodesOf} from '@stockslip/core/records/packs';
import type {WholeProduct} from '@stockslip/core/records/products';
import {can} from '@stockslip/core/roles/permissions';
import {forbidden} from '../auth/caller';
import {lockForManyRecords} from '../books/lock';
import {isoTime} from '../db/columns';
import {statement, type Transaction} from '../db/transaction';
import {weigh} from '../heavy/weigh';
import {findHolders} from '../records/keys';
import {found} from '../records/store';
import type {Edit} from '../records/table';
import {readStanding, takeSteps, type Taken} from './store';

const findChange = statement<Omit<PastBulkChange, 'products'>>(`
  select subject_id as id, name as kind, staff_name as "staffName", ${isoTime('created_at')} as "createdAt"
  from changes where company_id = $1 and subject_id = $2 and subject = 'bulk_change' and action = 'applied'`);

const countEntries = statement<{count: number}>(
  'select count(*)::integer from changes where company_id = $1 and import_id = $2',
);

const findEntries = statement<{
  productId: string;
  name: string;
  taken: Taken | null;
}>(`
  select subject_id as "productId", name, undo as taken
  from changes where company_id = $1 and import_id = $2 order by id`);

const findUsable = statement<{id: string}>(`
  select id from tax_rates where company_id = $1 and active
  union all select id from product_groups where company_id = $1 and active`);

const activates = (step: Step) => step.field === 'active' && step.after;

/** Tells whether a step leads to a group or rate that is deactivated or gone, or to a barcode that another product has taken. */
async function readObstacles(
  tx: Transaction,
  companyId: string,
  waking: WholeProduct[],
) {
  const keys = waking.flatMap(barcodesOf).map(({key}) => key);
  const [rows, holders] = await Promise.all([
    tx.run(findUsable, [companyId]),
    findHolders(tx, companyId, 'barcode', keys),
  ]);
  const usable = new Set(rows.map(({id}) => id));
  return (product: WholeProduct, step: Step) =>
    activates(step)
      ? barcodesOf(product).some(({key}) => holders.has(key))
      : (step.field === 'groupId' || step.field === 'taxRateId') &&
        step.after !== null &&
        !usable.has(step.after);
}

/** Each product of a change, with the steps that would now put it back. */
async function readUndoing(
  {tx, caller: {companyId}}: Edit,
  id: string,
  how: 'find' | 'lock',
) {
  const change = found(await tx.run(findChange, [companyId, id]));
  weigh(tx, (await tx.one(countEntries, [companyId, id])).count);
  const entries = await tx.run(findEntries, [companyId, id]);
  const undone = new Set(
    entries.filter(({taken}) => !taken).map(({productId}) => productId),
  );
  const made = entries.flatMap(({taken, ...entry}) =>
    taken
      ? {...entry, ...taken, steps: taken.lines.map(({step}) => reversed(step))}
      : [],
  );
  const {products, specials} = await readStanding(tx, companyId, made, how);
  const isBlocked = await readObstacles(
    tx,
    companyId,
    made.flatMap(
      ({productId, steps}) =>
        (steps.some(activates) && products.get(productId)) || [],
    ),
  );

  const undoings = made.map(({steps: all, ...shown}) => {
    const product = products.get(shown.productId);
    const steps = product
      ? all.filter(step => startsFrom(step, product, specials))
      : [];
    function stateOf(): PastProduct['state'] {
      if (undone.has(shown.productId)) return 'undone';
      if (!product || steps.length === 0) return 'changed';
      return steps.some(step => isBlocked(product, step))
        ? 'blocked'
        : 'applied';
    }
    return {shown: {...shown, state: stateOf()}, product, steps};
  });
  return {change, undoings, specials};
}

export async function readChange(
  edit: Edit,
  id: string,
): Promise<PastBulkChange> {
  const {change, undoings} = await readUndoing(edit, id, 'find');
  const seesSpecial = can(edit.caller.roles, 'seeCustomerPrices');
  const products = undoings.flatMap(({shown}) => {
    const lines = shown.lines.filter(
      ({step}) => seesSpecial || !isSpecial(step),
    );
    return lines.length > 0 ? {...shown, lines} : [];
  });
  return {...change, products};
}

/** A product goes back once at most, so a repeat never overwrites what was entered after the first undo. */
export async function undoChange(edit: Edit, id: string) {
  await lockForManyRecords(edit);
  const {change, undoings, specials} = await readUndoing(edit, id, 'lock');
  if (
    !undoings.every(({shown}) =>
      shown.lines.every(({step}) => mayTake(edit.caller.roles, step)),
    )
  )
    throw forbidden();
  const moves = undoings.flatMap(({shown, product, steps}) =>
    product && shown.state === 'applied' ? {product, steps} : [],
  );
  if (moves.length > 0)
    await takeSteps(edit, moves, specials, {
      subjectId: id,
      name: change.kind,
      action: 'undone',
    });
  return {changed: moves.length};
}
