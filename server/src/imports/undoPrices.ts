import type {ActivitySubject} from '@stockslip/core/activity/events';
import type {PastImport, UndoState} from '@stockslip/core/api/imports';
import {indexBy} from '@stockslip/core/collections/groups';
import {outcomeOf} from '@stockslip/core/imports/priceSummary';
import {
  holderIdOf,
  specialPriceKey,
} from '@stockslip/core/prices/specialPrices';
import {logChanges} from '../activity/log';
import {statement} from '../db/transaction';
import {weigh} from '../heavy/weigh';
import {priceFieldChanges} from '../prices/specialPrices';
import type {Edit} from '../records/table';
import {logUndoing, MOST_KEPT_SHOWN} from './history';
import {readStoredPrices, storePrices, type PricesUndo} from './storedPrices';

const findHolders = statement<{
  subject: ActivitySubject;
  subjectId: string;
  name: string;
  undo: PricesUndo;
}>(`
  select subject, subject_id as "subjectId", name, undo from changes
  where company_id = $1 and import_id = $2 and action = 'changed' order by id`);

const findUndone = statement<{keys: string[]}>(`
  select undo -> 'keys' as keys from changes where company_id = $1 and import_id = $2 and action = 'undone'`);

/** An import's prices that are not undone yet: those that are still as it left them, and the others. */
async function readPrices(edit: Edit, {id, created, changed}: PastImport) {
  const {tx, caller} = edit;
  weigh(tx, created + changed);
  const holders = await tx.run(findHolders, [caller.companyId, id]);
  const undone = new Set(
    (await tx.run(findUndone, [caller.companyId, id])).flatMap(
      ({keys}) => keys,
    ),
  );
  const stored = await readStoredPrices(edit);
  const prices = holders
    .flatMap(({undo}) => undo.prices)
    .filter(({after}) => !undone.has(specialPriceKey(after)));
  const isFree = (price: (typeof prices)[number]) =>
    outcomeOf({...price, before: stored.get(specialPriceKey(price.after))}) ===
    'unchanged';
  return {
    holders,
    free: prices.filter(isFree),
    kept: prices.filter(price => !isFree(price)),
  };
}

/** What undoing an import of prices would do now. */
export async function pricesUndoState(
  edit: Edit,
  past: PastImport,
): Promise<UndoState> {
  const {free, kept} = await readPrices(edit, past);
  const toRestore = free.filter(({before}) => before).length;
  return {
    ...past,
    toRemove: free.length - toRestore,
    toRestore,
    kept: kept.length,
    keptRecords: kept
      .slice(0, MOST_KEPT_SHOWN)
      .map(({holderName, productName}) => ({
        name: `${holderName} · ${productName}`,
        reason: 'changed',
      })),
  };
}

/** Removes the prices that an import added, and puts back those that it changed, unless they were changed since. */
export async function undoPrices(edit: Edit, past: PastImport) {
  const {holders, free} = await readPrices(edit, past);
  if (free.length === 0) return;
  const revisions = await storePrices(
    edit,
    free.map(({before, after}) => before ?? {...after, price: null}),
  );

  const names = new Map(
    free.map(({after, productName}) => [after.productId, productName]),
  );
  const revisionsOf = indexBy(revisions, ({after}) => holderIdOf(after));
  await logChanges(
    edit,
    holders.flatMap(({subject, subjectId, name}) => {
      const own = revisionsOf(subjectId);
      if (own.length === 0) return [];
      return {
        subject,
        subjectId,
        name,
        action: 'undone' as const,
        importId: past.id,
        fields: priceFieldChanges(own, ({productId}) => names.get(productId)),
        undo: {keys: own.map(({after}) => specialPriceKey(after))},
      };
    }),
  );
  const changed = free.filter(({before}) => before).length;
  await logUndoing(edit, past, {created: free.length - changed, changed});
}
