import {hasField} from '@stockslip/core/documents/types';
import type {Named} from '@stockslip/core/drafts/draft';
import {ZERO} from '@stockslip/core/numbers/decimal';
import {takesInactive} from '@stockslip/core/records/inactive';
import {ownPlaceFor} from '@stockslip/core/roles/ownPlaces';
import {canPost} from '@stockslip/core/roles/permissions';
import {useSession} from '../../../hooks/useSession';
import {useAccounts, useWarehousesInUse} from '../../../sync/useLists';
import {useEditorTools} from '../editorContext';

/** Where goods or money come from or go to. */
export type Place = 'warehouse' | 'toWarehouse' | 'account' | 'toAccount';

export const holdsGoods = (place: Place) =>
  place === 'warehouse' || place === 'toWarehouse';

type Choice = Named & {active: boolean; balance?: string};

/** What the draft may name as that place. A deactivated one is offered where the document can clear what it holds. */
export function usePlaces(place: Place): Choice[] {
  const {type} = useEditorTools();
  const warehouses = useWarehousesInUse();
  const accounts = useAccounts();
  const {staff} = useSession();

  const own = !canPost(staff.roles, type) && ownPlaceFor(staff, type);
  if (own && (place === 'warehouse' || place === 'account'))
    return (holdsGoods(place) ? warehouses : accounts).filter(
      ({id}) => id === own,
    );

  if (holdsGoods(place)) {
    const clears = place === 'warehouse' && takesInactive(type);
    return warehouses.filter(({active}) => active || clears);
  }
  const clears = (balance = '0') =>
    hasField(type, 'toAccountId') &&
    (place === 'account' ? ZERO.lt(balance) : ZERO.gt(balance));
  return accounts.filter(({active, balance}) => active || clears(balance));
}
