import {z} from 'zod';
import * as field from '../checks/fields';
import {vanSettlementInput} from '../vans/input';
import {expectedGoods, vanSettlement} from '../vans/settlement';
import {byId} from './paging';
import {defineRoutes} from './route';

const byWarehouse = {access: 'staff', narrowedBy: 'document type'} as const;

export const vansRoutes = defineRoutes({
  getExpectedGoods: {
    ...byWarehouse,
    method: 'GET',
    path: '/warehouses/:id/expected',
    summary: 'What a van should hold now, and why',
    params: byId,
    reply: expectedGoods,
  },
  settleVan: {
    ...byWarehouse,
    method: 'POST',
    path: '/van-settlements',
    summary:
      'Count a van’s goods and cash and take them back, all or nothing. A repeat answers 200',
    body: vanSettlementInput,
    reply: vanSettlement,
    status: 201,
  },
  getVanSettlement: {
    ...byWarehouse,
    method: 'GET',
    path: '/van-settlements/:id',
    summary:
      'A settlement as the books now stand, by the id of any of its documents',
    params: byId,
    reply: vanSettlement,
  },
  voidVanSettlement: {
    access: 'voidDocuments',
    method: 'POST',
    path: '/van-settlements/:id/void',
    summary: 'Void all of a settlement’s documents, or none',
    params: byId,
    body: z.object({reason: field.note}).optional(),
    reply: vanSettlement,
  },
});
