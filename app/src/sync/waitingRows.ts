import type {StockLevel} from '@stockslip/core/records/stock';
import {stockId, type Effect} from '@stockslip/core/waiting/effects';
import {AMONG, readRecords, type Reader} from './reads';
import type {CatalogueRecords} from './writes';

/** The tables whose rows are rewritten to include the waiting documents. */
export type WaitingTable = Exclude<Effect['on'], 'bills'>;
export type RowOf<Table extends WaitingTable> = CatalogueRecords[Table][number];

interface Rows<Row> {
  idOf(row: Row): string;
  read(db: Reader, ids: string[]): Promise<Row[]>;
}

const byId = <Row extends {id: string}>(from: string): Rows<Row> => ({
  idOf: row => row.id,
  read: (db, ids) =>
    readRecords(db, `select record from ${from} id ${AMONG}`, [
      JSON.stringify(ids),
    ]),
});

const idOfLevel = (level: StockLevel) =>
  stockId(level.productId, level.warehouseId);

/** A product that has never been in a warehouse has no row there, and starts from none. */
async function readLevels(db: Reader, ids: string[]) {
  const places = ids.map(id => id.split(' ') as [string, string]);
  const stored = await readRecords<StockLevel>(
    db,
    `select record from stock where product_id ${AMONG}`,
    [JSON.stringify(places.map(([productId]) => productId))],
  );
  const levels = new Map(stored.map(level => [idOfLevel(level), level]));
  return places.map(
    ([productId, warehouseId]) =>
      levels.get(stockId(productId, warehouseId)) ?? {
        productId,
        warehouseId,
        qty: '0.000',
        updatedAt: '',
      },
  );
}

export const ROWS: {[Table in WaitingTable]: Rows<RowOf<Table>>} = {
  stock: {idOf: idOfLevel, read: readLevels},
  partners: byId('partners where'),
  accounts: byId(`lists where list = 'accounts' and`),
  orders: byId('orders where'),
};

export const WAITING_TABLES = Object.keys(ROWS) as WaitingTable[];
