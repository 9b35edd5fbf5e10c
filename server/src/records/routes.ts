import {routes} from '@stockslip/core/api/routes';
import type {Context} from '../context';
import {transaction} from '../db/transaction';
import {adjustCard} from './cardAdjustments';
import {changeEntryConfig, readEntryConfig} from './entryConfigs';
import {recordHandlers} from './handlers';
import * as kinds from './kinds';

export function serveRecords(context: Context) {
  const {serve, db, pool, clock} = context;

  const products = recordHandlers(context, kinds.products);
  serve(routes.listProducts, products.list);
  serve(routes.getProduct, products.get);
  serve(routes.createProduct, products.save);
  serve(routes.updateProduct, products.save);

  const partners = recordHandlers(context, kinds.partners);
  serve(routes.listPartners, partners.list);
  serve(routes.getPartner, partners.get);
  serve(routes.createPartner, partners.save);
  serve(routes.updatePartner, partners.save);

  const warehouses = recordHandlers(context, kinds.warehouses);
  serve(routes.listWarehouses, warehouses.list);
  serve(routes.getWarehouse, warehouses.get);
  serve(routes.createWarehouse, warehouses.save);
  serve(routes.updateWarehouse, warehouses.save);

  const accounts = recordHandlers(context, kinds.accounts);
  serve(routes.listAccounts, accounts.list);
  serve(routes.getAccount, accounts.get);
  serve(routes.createAccount, accounts.save);
  serve(routes.updateAccount, accounts.save);

  const categories = recordHandlers(context, kinds.categories);
  serve(routes.listCategories, categories.list);
  serve(routes.getCategory, categories.get);
  serve(routes.createCategory, categories.save);
  serve(routes.updateCategory, categories.save);

  const memberCards = recordHandlers(context, kinds.memberCards);
  serve(routes.listMemberCards, memberCards.list);
  serve(routes.getMemberCard, memberCards.get);
  serve(routes.createMemberCard, memberCards.save);
  serve(routes.updateMemberCard, memberCards.save);
  serve(routes.adjustMemberCard, ({params, body, caller}) =>
    transaction(pool, tx =>
      adjustCard({tx, caller, now: clock()}, {...body, cardId: params.id}),
    ),
  );

  serve(routes.getEntryConfig, ({params, caller}) =>
    readEntryConfig(db, caller.companyId, params.type),
  );
  serve(routes.updateEntryConfig, ({params, body, caller}) =>
    changeEntryConfig(db, caller.companyId, params.type, body),
  );
}
