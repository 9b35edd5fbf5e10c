import {z} from 'zod';
import type {Day} from '../dates/calendar';
import {order} from '../orders/order';
import {partnerPrices, repricing} from '../prices/lastPrices';
import {priceList} from '../prices/priceLists';
import {heldPrices} from '../prices/specialPrices';
import {entryConfig} from '../records/entryConfig';
import {
  account,
  category,
  partner,
  product,
  productGroup,
  taxRate,
  warehouse,
} from '../records/schemas';
import {stockLevel} from '../records/stock';
import type {WarningCounts} from '../warnings/warnings';
import type {PartnersBills} from './bills';
import {defineRoutes} from './route';

/** How far a copy has got. Of two positions on one track, the greater moment is the later. */
const position = z.object({track: z.string(), moment: z.number()});
export type Position = z.output<typeof position>;

const changes = z.object({
  /** Everything is being sent again, since roles changed or the database may have been restored. What does not come is gone. */
  reset: z.boolean(),
  /** The phone's copy may hold what its user can no longer see, and must be emptied before this page is stored. */
  narrowed: z.boolean(),
  warehouses: z.array(warehouse),
  accounts: z.array(account),
  categories: z.array(category),
  taxRates: z.array(taxRate),
  priceLists: z.array(priceList),
  productGroups: z.array(productGroup),
  /** All of them, changed or not, on the first page of each pull. */
  entryConfigs: z.array(entryConfig),
  staff: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      active: z.boolean(),
      /** Whether they can be given a customer order, and whether they do nothing but read. */
      delivers: z.boolean().optional(),
      onlyReads: z.boolean().optional(),
      ownAccountId: z.string().nullish(),
      ownWarehouseId: z.string().nullish(),
      pinyin: z.string().optional(),
    }),
  ),
  partners: z.array(partner),
  products: z.array(product),
  stock: z.array(stockLevel),
  /** The open orders of the kinds that the caller reads, and those that have just ceased to be open. */
  orders: z.array(order),
  /** Lists' own prices and agreed ones, for those who may see them. */
  specialPrices: z.array(heldPrices),
  /** Changes of list price. Each cancels the customers' last prices that were sent before it. */
  repricings: z.array(repricing),
  /** For the types that the caller posts. */
  lastPrices: z.array(partnerPrices),
  /** Stored with this page, and sent with the next pull. */
  cursor: z.string(),
  /** About how many rows are still to come. At 0 the phone is up to date. */
  remaining: z.number(),
  /** Where this page leaves the copy. A pull of several pages has none, since they are of different moments. */
  position: position.optional(),
});
export type Changes = z.output<typeof changes>;

/** What a device would otherwise ask for after a change, sent over its live connection. */
export interface Push {
  /** The page holds all that changed after this moment of its track. It has no `entryConfigs`. */
  since: number;
  page: Changes & {position: Position};
  /** Of the page's partners, for those who take payments. */
  bills: PartnersBills[];
  warnings: WarningCounts;
  /** The earliest date of a document that was posted or voided. */
  earliest: Day | null;
  /** Whether one of those counts in this person's own sales. */
  own: boolean;
}

/** What the live connection sends. After `changed`, the device must ask. */
export interface LiveEvents {
  changed(): void;
  push(push: Push): void;
}

/** This cursor names the transactions that were under way, so it can be long. */
export const pullQuery = z.object({cursor: z.string().max(12_000).optional()});

export const syncRoutes = defineRoutes({
  pullChanges: {
    method: 'GET',
    path: '/sync',
    summary: 'What changed in the catalogue since a cursor',
    access: 'staff',
    query: pullQuery,
    reply: changes,
  },
});
