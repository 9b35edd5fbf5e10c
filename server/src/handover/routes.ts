import {routes} from '@stockslip/core/api/routes';
import {DOCUMENT_TYPES} from '@stockslip/core/documents/types';
import {readsType} from '@stockslip/core/roles/ownPlaces';
import {canReceive} from '@stockslip/core/roles/permissions';
import type {Context} from '../context';

export function serveHandover({serve, db}: Context) {
  // A keeper reads no sales, but may learn that an order whose id they were handed has been posted.
  serve(routes.listDocumentNumbers, async ({caller, query}) => {
    const types = DOCUMENT_TYPES.filter(
      type => readsType(caller, type) || canReceive(caller.roles, type),
    );
    const items = await db
      .selectFrom('documents')
      .select(['id', 'number'])
      .where('companyId', '=', caller.companyId)
      .where('id', 'in', query.ids)
      .where('type', 'in', types)
      .execute();
    return {items};
  });
}
