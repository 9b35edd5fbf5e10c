import {invalid} from '@stockslip/core/checks/refusal';
import {dec} from '@stockslip/core/numbers/decimal';
import {priceLimitOf} from '@stockslip/core/prices/priceLimit';
import type {Revision} from '@stockslip/core/records/rules';
import type {Edit} from '../records/table';

/** A card's discount comes on top of the price limit, so giving a card a large one must be no way round it. */
export async function checkCardDiscounts(
  {caller}: Edit,
  revisions: readonly Revision<{discount: string}>[],
) {
  const limit = priceLimitOf(caller.company, caller.roles);
  const passes = ({before, after}: Revision<{discount: string}>) =>
    dec(after.discount).gt(limit!) &&
    dec(after.discount).gt(before?.discount ?? '0');
  if (limit && revisions.some(passes))
    throw invalid({discount: 'below_price_limit'});
}
