import {routesOfKind} from '@stockslip/core/api/records';
import {routes} from '@stockslip/core/api/routes';
import type {BookContext} from '../context';
import {transaction} from '../db/transaction';
import {adjustCard} from './cardAdjustments';
import {serveCardHistory} from './cardHistory';
import {serveCardList} from './cardList';
import {changeEntryConfig, readEntryConfig} from './entryConfigs';
import {serveKind} from './handlers';
import * as kinds from './kinds';
import {serveTaxRateMoves} from './taxRateMoves';

export function serveRecords(context: BookContext) {
  const {serve, db, pool, clock} = context;

  serveKind(context, routesOfKind.products, kinds.products);
  serveKind(context, routesOfKind.productGroups, kinds.productGroups);
  serveKind(context, routesOfKind.partners, kinds.partners);
  serveKind(context, routesOfKind.warehouses, kinds.warehouses);
  serveKind(context, routesOfKind.accounts, kinds.accounts);
  serveKind(context, routesOfKind.categories, kinds.categories, {
    readByPosts: 'kind',
  });
  serveKind(
    context,
    {...routesOfKind.cards, list: undefined},
    kinds.memberCards,
  );
  serveCardList(context);
  serveCardHistory(context);
  serveKind(context, routesOfKind.taxRates, kinds.taxRates, {
    readByPosts: 'percent',
  });
  serveTaxRateMoves(context);

  serve(routes.adjustMemberCard, ({params, body, caller}) =>
    transaction(pool, tx =>
      adjustCard({tx, caller, now: clock()}, {...body, cardId: params.id}),
    ),
  );

  serve(routes.getEntryConfig, ({params, caller}) =>
    readEntryConfig(db, caller.companyId, params.type),
  );
  serve(routes.updateEntryConfig, ({params, body, caller}) =>
    transaction(pool, tx =>
      changeEntryConfig({tx, caller, now: clock()}, params.type, body),
    ),
  );
}
