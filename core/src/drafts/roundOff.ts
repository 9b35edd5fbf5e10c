import {hasField} from '../documents/types';
import {ONE} from '../numbers/decimal';
import type {Draft} from './draft';
import {priceDraft} from './figures';
import {debtToSettle, setRoundOff, type Balances} from './settling';

/** The odd cents of what is due, if the user may let them go. */
export function roundOffOffered(
  draft: Draft,
  partner: Balances,
  waiveLimit: string | null,
) {
  if (!hasField(draft.type, 'waived')) return undefined;
  const {total, waivedShare} = priceDraft(draft);
  const pays = hasField(draft.type, 'paid');
  const due = pays ? total : debtToSettle(draft, partner);
  const odd = due.mod(ONE);
  const allowed =
    odd.gt(waivedShare) &&
    (pays || odd.lt(due)) &&
    (waiveLimit === null || odd.minus(waivedShare).lte(waiveLimit));
  return allowed ? odd : undefined;
}

/** Unless more is rounded off, a linked return's share goes on following its lines. */
export const withRoundOff = (draft: Draft, waived: string, partner: Balances) =>
  setRoundOff(
    draft,
    priceDraft(draft).waivedShare.lt(waived) ? waived : '0',
    partner,
  );
