import Excel from 'exceljs';

const ROUTES = {
  products: 'importProducts',
  partners: 'importPartners',
  cards: 'importMemberCards',
  prices: 'importPrices',
};

/** Previews a file, given as its bytes or as its lines. */
export const preview = (user, kind, file, query = {}) =>
  user[ROUTES[kind]]({
    query,
    body: Array.isArray(file) ? Buffer.from(file.join('\n')) : file,
  });

export const commit = (user, kind, file, query = {}) =>
  preview(user, kind, file, {...query, commit: 'true'});

/** Each problem or note as "row code". */
export const causes = remarks => remarks.map(({row, code}) => `${row} ${code}`);

/** An .xlsx file with these rows on each named sheet. A cell may be `{value, numFmt}`. */
export async function workbook(sheets) {
  const book = new Excel.Workbook();
  for (const [name, rows] of Object.entries(sheets)) {
    const sheet = book.addWorksheet(name);
    for (const cells of rows) {
      const row = sheet.addRow([]);
      cells.forEach((cell, index) =>
        Object.assign(
          row.getCell(index + 1),
          cell?.numFmt ? cell : {value: cell},
        ),
      );
    }
  }
  return Buffer.from(await book.xlsx.writeBuffer());
}

/** The company's products by name, without ids. `stock` is "quantity = value" by warehouse name. */
export async function productsOf(owner) {
  const all = {query: {limit: 200}};
  const [products, stock, warehouses] = await Promise.all([
    owner.listProducts(all),
    owner.listStock(all),
    owner.listWarehouses(all),
  ]);
  const nameOf = id =>
    warehouses.items.find(warehouse => warehouse.id === id).name;
  return products.items.map(({id, ...product}) => ({
    ...product,
    stock: Object.fromEntries(
      stock.items
        .filter(({productId, qty}) => productId === id && Number(qty) !== 0)
        .map(({warehouseId, qty, value}) => [
          nameOf(warehouseId),
          `${Number(qty)} = ${Number(value)}`,
        ]),
    ),
  }));
}
