import type {Company} from '../company/company';
import {can} from '../roles/permissions';
import type {Roles} from '../roles/roles';

/** The share by which someone may sell below the agreed or list price, or null for any. */
export const priceLimitOf = (
  {priceLimit}: Partial<Pick<Company, 'priceLimit'>>,
  roles: Roles,
) => (priceLimit && !can(roles, 'setPrices') ? priceLimit : null);
