import {routes} from '@stockslip/core/api/routes';
import type {Changes} from '@stockslip/core/api/sync';
import {placeOf} from '@stockslip/core/books/replay';
import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import type {StoredRecord} from '@stockslip/core/records/rules';
import {stockSeenBy} from '@stockslip/core/records/stock';
import type {MemoryContext} from '../context';
import type {RecordStore} from '../recordStore';
import {holdingsOf} from './stock';

type ListName = {
  [Name in keyof Changes]-?: Changes[Name] extends unknown[] ? Name : never;
}[keyof Changes];

/** Every list that a page has, with nothing in it. Those that are not kept here stay so. */
const EMPTY_LISTS = Object.fromEntries(
  Object.entries(routes.pullChanges.reply.shape)
    .filter(([, schema]) => schema.type === 'array')
    .map(([name]) => [name, []]),
) as Record<ListName, never[]>;

export function serveSync({serve, companyOf}: MemoryContext) {
  // A row counts as changed in the first pull that finds it different.
  const lastSeen = new Map<string, {text: string; pull: number}>();
  let pulls = 0;

  serve(routes.pullChanges, async ({query: {cursor = ''}, caller}) => {
    const {records, books, configOf} = companyOf(caller);
    const {roles} = caller;
    const viewer = [caller.staffId, ...roles].join();
    const [lastViewer, lastPull] = cursor.split('/');
    const since = (lastViewer === viewer && Number(lastPull)) || 0;
    const pull = ++pulls;

    function hasChanged(name: string, row: object) {
      const key = `${caller.companyId}/${name}`;
      const text = JSON.stringify(row);
      const seen = lastSeen.get(key);
      if (seen?.text === text) return seen.pull > since;
      lastSeen.set(key, {text, pull});
      return true;
    }

    const changedIn = <Whole extends Seen, Seen extends StoredRecord, Changes>(
      store: RecordStore<Whole, Seen, Changes>,
    ) =>
      [...store.values()]
        .filter(record => hasChanged(record.id, record))
        .map(record => store.rules.seenBy(roles, record));

    const reset = cursor !== '' && since === 0;
    return {
      ...EMPTY_LISTS,
      reset,
      narrowed: reset,
      warehouses: changedIn(records.warehouses),
      accounts: changedIn(records.accounts),
      categories: changedIn(records.categories),
      entryConfigs: EDITOR_TYPES.map(configOf),
      staff: [...records.staff.values()]
        .filter(staff => hasChanged(staff.id, staff))
        .map(({id, name, active}) => ({id, name, active})),
      partners: changedIn(records.partners),
      products: changedIn(records.products),
      stock: [...records.products.values()]
        .flatMap(product => holdingsOf(books, product))
        .filter(held => hasChanged(placeOf(held), held))
        .map(held => stockSeenBy(roles, held)),
      cursor: `${viewer}/${pull}`,
      remaining: 0,
    };
  });
}
