import type {UsualsPage} from '@stockslip/core/api/usuals';
import type {Side} from '@stockslip/core/documents/types';
import type {Sqlite, SqliteDatabase, SqlStatement} from '../devices/sqlite';
import {readBills, readOutdatedBills} from './bills';
import {createCopyWriter} from './copyWriter';
import {createLastPrices, type PricesWanted} from './lastPrices';
import {readOrders, type OrdersWanted} from './orders';
import {countByPriceList, hasSpecialPricing} from './priceListUse';
import {productsCalled} from './productsCalled';
import {
  countByGroup,
  countByTaxRate,
  countHeldIn,
  countRecords,
  findByCode,
  hasDated,
  hasServices,
  noLists,
  readLists,
  readPartner,
  readProducts,
  readProgress,
  readStockedProduct,
  readStockLevels,
  type Reader,
} from './reads';
import {rebuildOutdatedKeys} from './rebuildKeys';
import {openDatabase} from './schema';
import {
  searchPartners,
  searchProducts,
  type PartnerFilter,
  type ProductFilter,
  type Slice,
} from './search';
import {readSpecialPrices, readSpecialUse, specialKinds} from './specialPrices';
import {qtyIn} from './stockLevels';
import {countProducts, partnerTotals, stockValue} from './totals';
import {
  readUsual,
  readUsualsCursor,
  writeUsuals,
  type UsualWanted,
} from './usuals';
import {LIST_TABLES, type CatalogueTable} from './writes';

export type Catalogue = ReturnType<typeof createCatalogue>;

const overlap = (
  some: readonly CatalogueTable[],
  others: readonly CatalogueTable[],
) => some.some(table => others.includes(table));

/** What a warehouse holds of each product. Nothing is known until the first pull has ended. */
async function readHeld(
  db: Reader,
  productIds: readonly string[],
  warehouseId?: string | null,
) {
  const {pulledAt} = await readProgress(db);
  const stock = pulledAt ? await readStockLevels(db, productIds) : [];
  return new Map(
    Array.from(stock, ([id, levels]) => [
      id,
      {
        qty: qtyIn(levels, warehouseId),
        batches: levels.find(one => one.warehouseId === warehouseId)?.batches,
      },
    ]),
  );
}

/** The phone's copy of one company's records, as one staff member may see them. */
export function createCatalogue(sqlite: Sqlite, fileName: string) {
  const watchers = new Set<{
    tables: readonly CatalogueTable[];
    onChange(): void;
  }>();
  let opening: Promise<SqliteDatabase> | undefined;
  let lists = noLists();
  // Kept in memory, so that a shop with no special price reads nothing about them for a line.
  let special = {prices: true, breaks: true};

  // A file that would not open, on a full disk for instance, is tried again at its next use.
  const database = () =>
    (opening ??= openDatabase(sqlite, fileName, rebuildOutdatedKeys).catch(
      (error: unknown) => {
        opening = undefined;
        throw error;
      },
    ));

  const db: Reader = {
    query: async (sql, params) => (await database()).query(sql, params),
  };

  const lastPrices = createLastPrices(db);

  async function announce(changed: readonly CatalogueTable[]) {
    if (overlap(changed, ['lastPrices', 'repricings'])) lastPrices.forget();
    if (overlap(changed, LIST_TABLES)) lists = await readLists(db);
    if (changed.includes('specialPrices')) special = await readSpecialUse(db);
    for (const {tables, onChange} of watchers)
      if (overlap(changed, tables)) onChange();
  }

  async function write(
    statements: SqlStatement[],
    changed: readonly CatalogueTable[],
  ) {
    await (await database()).batch(statements);
    await announce(changed);
  }

  const writer = createCopyWriter(db, write);

  return {
    /** Reads the short lists into memory, and tells how far the last pull got. */
    async load() {
      await announce([...LIST_TABLES, 'specialPrices']);
      return readProgress(db);
    },
    close: async () => (await opening)?.close(),

    watch(tables: readonly CatalogueTable[], onChange: () => void) {
      const watcher = {tables, onChange};
      watchers.add(watcher);
      return () => void watchers.delete(watcher);
    },

    ...writer,
    storeUsuals: (page: UsualsPage) => write(writeUsuals(page), []),

    lists: () => lists,
    counts: () => countRecords(db),
    /** By a barcode in any of its forms, a pack's barcode, or the product's code. It may be a deactivated one. */
    findByCode: (code: string) => findByCode(db, code),
    productsCalled: (texts: readonly string[]) => productsCalled(db, texts),
    hasDated: () => hasDated(db),
    hasServices: () => hasServices(db),
    specialKinds: () => specialKinds(db),
    countByGroup: () => countByGroup(db),
    countByTaxRate: () => countByTaxRate(db),
    countByPriceList: () => countByPriceList(db),
    hasSpecialPricing: () => hasSpecialPricing(db),
    product: (id: string) => readStockedProduct(db, id),
    products: (ids: readonly string[]) => readProducts(db, ids),
    stockLevels: (ids: readonly string[]) => readStockLevels(db, ids),
    partner: (id: string) => readPartner(db, id),
    orders: (wanted?: OrdersWanted) => readOrders(db, wanted),
    bills: (partnerId: string, side: Side) =>
      writer.withCounted(counted => readBills(db, partnerId, side, counted)),
    outdatedBills: () => readOutdatedBills(db),
    lastPrices: lastPrices.read,
    hasBreaks: () => special.breaks,
    specialPrices: async ({
      partnerId,
      productIds,
    }: Omit<PricesWanted, 'type'>) =>
      special.prices ? readSpecialPrices(db, partnerId, productIds) : {},
    usual: (wanted: UsualWanted) => readUsual(db, wanted),
    usualsCursor: () => readUsualsCursor(db),
    bookQuantities: async (
      productIds: readonly string[],
      warehouseId?: string | null,
    ) =>
      new Map(
        Array.from(
          await readHeld(db, productIds, warehouseId),
          ([id, {qty}]) => [id, qty],
        ),
      ),
    heldOf: (productIds: readonly string[], warehouseId?: string) =>
      readHeld(db, productIds, warehouseId),
    countHeldIn: (warehouseId: string) => countHeldIn(db, warehouseId),
    heldIn: (warehouseId: string, limit: number, groupId?: string) =>
      searchProducts(
        db,
        {heldIn: warehouseId, groupId, active: 'any'},
        {limit},
      ),
    searchProducts: (filter: ProductFilter, slice: Slice) =>
      searchProducts(db, filter, slice),
    searchPartners: (filter: PartnerFilter, slice: Slice) =>
      searchPartners(db, filter, slice),
    countProducts: (filter: ProductFilter) => countProducts(db, filter),
    stockValue: (filter: ProductFilter) => stockValue(db, filter),
    partnerTotals: (filter: PartnerFilter) => partnerTotals(db, filter),
  };
}
