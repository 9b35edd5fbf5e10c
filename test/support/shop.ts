import {randomUUID} from 'node:crypto';
import {newCompany} from './company';

/** A fresh company with one of each record, and short ways to post and to read the result. */
export async function openShop(server, settings?) {
  const team = await newCompany(server, settings);
  const {owner} = team;
  const addProduct = (name, fields = {}) =>
    owner.createProduct({body: {code: name, name, unit: 'each', ...fields}});
  const [product, customer, supplier, warehouses, accounts] = await Promise.all(
    [
      addProduct('Tea'),
      owner.createPartner({body: {name: 'Harbour Café', kind: 'customer'}}),
      owner.createPartner({body: {name: 'Hill Estate', kind: 'supplier'}}),
      owner.listWarehouses(),
      owner.listAccounts(),
    ],
  );
  const [store, till] = [warehouses.items[0], accounts.items[0]];

  const request = (type, lines, header = {}) => ({
    id: randomUUID(),
    type,
    lines,
    ...header,
  });
  const post = (type, lines, header = {}, by = owner) =>
    by.postDocument({body: request(type, lines, header)});
  const line = (qty, price, fields = {}) => ({
    productId: product.id,
    qty,
    price,
    ...fields,
  });
  const trade =
    (type, partner) =>
    (lines, header = {}, by = owner) =>
      post(
        type,
        [lines].flat(),
        {
          warehouseId: store.id,
          accountId: till.id,
          partnerId: partner.id,
          ...header,
        },
        by,
      );

  return {
    ...team,
    product,
    customer,
    supplier,
    store,
    till,
    addProduct,
    request,
    post,
    line,
    buy: trade('purchase', supplier),
    sell: trade('sale', customer),
    sendBack: trade('purchase_return', supplier),
    takeBack: trade('sale_return', customer),
    count: (fields, header = {}) =>
      post(
        'count',
        [fields].flat().map(counted => ({productId: product.id, ...counted})),
        {warehouseId: store.id, ...header},
      ),
    void: ({id}, body = {}) => owner.voidDocument({params: {id}, body}),
    reread: ({id}) => owner.getDocument({params: {id}}),
    configure: (type, body) => owner.updateEntryConfig({params: {type}, body}),
    balanceOf: ({id}) => owner.getPartner({params: {id}}),
    fundsIn: async ({id} = till) =>
      (await owner.getAccount({params: {id}})).balance,
    stock: async (warehouse = store, {id} = product) =>
      (
        await owner.listStock({
          query: {productId: id, warehouseId: warehouse.id},
        })
      ).items[0],
    report: (name, query = {}) => owner.getReport({params: {name}, query}),
  };
}
