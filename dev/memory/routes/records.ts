import {routesOfKind, type RecordRoutes} from '@stockslip/core/api/records';
import {
  NO_CHANGE,
  type BookChange,
  type WhoAndWhen,
} from '@stockslip/core/books/change';
import {planOpeningBalances} from '@stockslip/core/books/openings';
import {invalid} from '@stockslip/core/checks/refusal';
import {CATEGORY_IN_USE} from '@stockslip/core/records/lists';
import {UNIT_IN_USE} from '@stockslip/core/records/products';
import type {Revision, StoredRecord} from '@stockslip/core/records/rules';
import type {Caller} from '@stockslip/server/auth/caller';
import {whoAndWhenOf} from '@stockslip/server/books/lock';
import {requireRepeat} from '@stockslip/server/records/repeats';
import {randomUUID} from 'node:crypto';
import type {MemoryBooks} from '../books';
import type {MemoryCompany} from '../company';
import {notSupported, pageOf, type MemoryContext} from '../context';
import type {RecordStore} from '../recordStore';

/** `inBooks` refuses an edit that the books forbid, or gives what it adds to them. */
function serveKind<Whole extends Seen, Seen extends StoredRecord, Changes>(
  {serve, companyOf, clock}: MemoryContext,
  routes: NoInfer<RecordRoutes<Seen, Changes>>,
  pick: (
    records: MemoryCompany['records'],
  ) => RecordStore<Whole, Seen, Changes>,
  inBooks?: (
    revision: Revision<Whole>,
    books: MemoryBooks,
    whoAndWhen: WhoAndWhen,
  ) => BookChange | void,
) {
  const storeOf = (caller: Caller) => pick(companyOf(caller).records);
  const shown = (caller: Caller, record: Whole) =>
    storeOf(caller).rules.seenBy(caller.roles, record);

  function save(caller: Caller, subject: Whole | string, changes: Changes) {
    const {books} = companyOf(caller);
    const whoAndWhen = whoAndWhenOf(caller, clock());
    const revision = storeOf(caller).revise(caller.roles, subject, changes);
    const change = inBooks?.(revision, books, whoAndWhen) ?? NO_CHANGE;
    storeOf(caller).set(revision.after.id, revision.after);
    books.apply(change, whoAndWhen.now);
    return shown(caller, revision.after);
  }

  serve(routes.list, async ({query, caller}) =>
    pageOf(
      storeOf(caller)
        .search(query.q)
        .map(record => shown(caller, record)),
      query,
    ),
  );

  serve(routes.get, async ({params, caller}) =>
    shown(caller, storeOf(caller).find(params.id)),
  );

  serve(routes.create, async ({body, caller, reply}) => {
    const id = body.id ?? randomUUID();
    const stored = storeOf(caller).get(id);
    if (!stored) return save(caller, id, body);
    requireRepeat(storeOf(caller).rules, caller.roles, stored, body);
    reply.code(200);
    return shown(caller, stored);
  });

  serve(routes.update, async ({params, body, caller}) =>
    save(caller, storeOf(caller).find(params.id), body),
  );
}

const isOnALine = (
  books: MemoryBooks,
  field: 'productId' | 'categoryId',
  id: string,
) =>
  [...books.documents.values()].some(({lines}) =>
    lines.some(line => line[field] === id),
  );

export function serveRecords(context: MemoryContext) {
  serveKind(
    context,
    routesOfKind.products,
    all => all.products,
    ({before, after}, books) => {
      if (after.dated) throw notSupported();
      if (
        before?.unit !== after.unit &&
        isOnALine(books, 'productId', after.id)
      )
        throw invalid(UNIT_IN_USE);
    },
  );

  serveKind(
    context,
    routesOfKind.partners,
    all => all.partners,
    ({before, after: {id, ...after}}, _, whoAndWhen) =>
      planOpeningBalances(
        {
          partners: [
            {
              id,
              side: 'receivable',
              from: before?.openingReceivable ?? '0',
              to: after.openingReceivable,
            },
            {
              id,
              side: 'payable',
              from: before?.openingPayable ?? '0',
              to: after.openingPayable,
            },
          ],
        },
        whoAndWhen,
      ),
  );

  serveKind(context, routesOfKind.warehouses, all => all.warehouses);

  serveKind(
    context,
    routesOfKind.accounts,
    all => all.accounts,
    ({before, after: {id, openingBalance: to}}, _, whoAndWhen) =>
      planOpeningBalances(
        {accounts: [{id, from: before?.openingBalance ?? '0', to}]},
        whoAndWhen,
      ),
  );

  serveKind(
    context,
    routesOfKind.categories,
    all => all.categories,
    ({before, after}, books) => {
      if (
        before?.kind !== after.kind &&
        isOnALine(books, 'categoryId', after.id)
      )
        throw invalid(CATEGORY_IN_USE);
    },
  );

  serveKind(context, routesOfKind.cards, all => all.memberCards);
}
