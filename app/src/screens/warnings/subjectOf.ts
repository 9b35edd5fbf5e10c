import type {Warning} from '@stockslip/core/warnings/warnings';
import type {Destination} from '../../navigation/directory';

/** The screen of what a warning is about. */
export function subjectOf({kind, refId: id}: Warning): Destination {
  if (kind === 'cost_rise') return {name: 'CostRises', params: {productId: id}};
  if (kind === 'expiring') return {name: 'Expiring', params: {productId: id}};
  if (kind === 'below_cost') return {name: 'SalesBelowCost', params: {id}};
  return {
    name: kind === 'overdue' ? 'PartnerDetail' : 'ProductDetail',
    params: {id},
  };
}
