import {routes} from '@stockslip/core/api/routes';
import {
  NO_CHANGE,
  type BookChange,
  type Occasion,
} from '@stockslip/core/books/change';
import {invalid} from '@stockslip/core/api/errors';
import {planOpeningBalances} from '@stockslip/core/books/openings';
import {CATEGORY_IN_USE} from '@stockslip/core/records/lists';
import {UNIT_IN_USE} from '@stockslip/core/records/products';
import type {Revision, StoredRecord} from '@stockslip/core/records/rules';
import type {Caller} from '@stockslip/server/auth/caller';
import {occasionOf} from '@stockslip/server/books/lock';
import type {MemoryBooks} from '../books';
import type {MemoryCompany} from '../company';
import {pageOf, type MemoryContext} from '../context';
import type {RecordStore} from '../recordStore';

type Asked<Parts> = Parts & {caller: Caller};
type One = {params: {id: string}};

/** `inBooks` refuses an edit that the books forbid, or gives what it adds to them. */
function recordHandlers<Whole extends Seen, Seen extends StoredRecord, Changes>(
  {companyOf, clock}: MemoryContext,
  pick: (
    records: MemoryCompany['records'],
  ) => RecordStore<Whole, Seen, Changes>,
  inBooks?: (
    revision: Revision<Whole>,
    books: MemoryBooks,
    occasion: Occasion,
  ) => BookChange | void,
) {
  const storeOf = (caller: Caller) => pick(companyOf(caller).records);
  const shown = (caller: Caller, record: Whole) =>
    storeOf(caller).rules.seenBy(caller.roles, record);

  return {
    list: async ({
      query,
      caller,
    }: Asked<{query: {q?: string; limit: number}}>) =>
      pageOf(
        storeOf(caller)
          .search(query.q)
          .map(record => shown(caller, record)),
        query,
      ),

    get: async ({params, caller}: Asked<One>) =>
      shown(caller, storeOf(caller).find(params.id)),

    async save({params, body, caller}: Asked<Partial<One> & {body: Changes}>) {
      const {books} = companyOf(caller);
      const occasion = occasionOf(caller, clock());
      const revision = storeOf(caller).revise(caller.roles, body, params?.id);
      const change = inBooks?.(revision, books, occasion) ?? NO_CHANGE;
      storeOf(caller).set(revision.after.id, revision.after);
      books.apply(change, occasion.now);
      return shown(caller, revision.after);
    },
  };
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
  const {serve} = context;

  const products = recordHandlers(
    context,
    all => all.products,
    ({before, after}, books) => {
      if (
        before?.unit !== after.unit &&
        isOnALine(books, 'productId', after.id)
      )
        throw invalid(UNIT_IN_USE);
    },
  );
  serve(routes.listProducts, products.list);
  serve(routes.getProduct, products.get);
  serve(routes.createProduct, products.save);
  serve(routes.updateProduct, products.save);

  const partners = recordHandlers(
    context,
    all => all.partners,
    ({before, after: {id, ...after}}, _, occasion) =>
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
        occasion,
      ),
  );
  serve(routes.listPartners, partners.list);
  serve(routes.getPartner, partners.get);
  serve(routes.createPartner, partners.save);
  serve(routes.updatePartner, partners.save);

  const warehouses = recordHandlers(context, all => all.warehouses);
  serve(routes.listWarehouses, warehouses.list);
  serve(routes.getWarehouse, warehouses.get);
  serve(routes.createWarehouse, warehouses.save);
  serve(routes.updateWarehouse, warehouses.save);

  const accounts = recordHandlers(
    context,
    all => all.accounts,
    ({before, after: {id, openingBalance: to}}, _, occasion) =>
      planOpeningBalances(
        {accounts: [{id, from: before?.openingBalance ?? '0', to}]},
        occasion,
      ),
  );
  serve(routes.listAccounts, accounts.list);
  serve(routes.getAccount, accounts.get);
  serve(routes.createAccount, accounts.save);
  serve(routes.updateAccount, accounts.save);

  const categories = recordHandlers(
    context,
    all => all.categories,
    ({before, after}, books) => {
      if (
        before?.kind !== after.kind &&
        isOnALine(books, 'categoryId', after.id)
      )
        throw invalid(CATEGORY_IN_USE);
    },
  );
  serve(routes.listCategories, categories.list);
  serve(routes.getCategory, categories.get);
  serve(routes.createCategory, categories.save);
  serve(routes.updateCategory, categories.save);

  const memberCards = recordHandlers(context, all => all.memberCards);
  serve(routes.listMemberCards, memberCards.list);
  serve(routes.getMemberCard, memberCards.get);
  serve(routes.createMemberCard, memberCards.save);
  serve(routes.updateMemberCard, memberCards.save);
}
