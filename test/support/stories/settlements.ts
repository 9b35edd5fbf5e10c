// What settling a van comes to. Like the model, it shares no code with the product.
import {millionths} from './arithmetic';

/** The documents of a settlement, in order. The server makes all ids but the count's, so the model has its own. */
function documentsOf({post, van: {cash}}, replaced) {
  const {id, date, waitedSeconds, lines} = post;
  const justAfter = waitedSeconds && waitedSeconds - 0.001;
  const back = lines
    .filter(({backQty}) => millionths(backQty) > 0n)
    .map(({productId, backQty: qty}) => ({productId, qty}));
  return [
    post,
    back.length > 0 && {
      id: `${id} back`,
      type: 'transfer',
      date,
      waitedSeconds: justAfter,
      replacesId: replaced?.documents.find(isTransfer)?.id,
      warehouseId: 'van',
      toWarehouseId: 'shop',
      lines: back,
    },
    cash && {
      id: `${id} cash`,
      type: 'cash_count',
      date,
      waitedSeconds,
      accountId: 'till',
      lines: [{amount: cash.counted}],
    },
    millionths(cash?.banked) > 0n && {
      id: `${id} handed in`,
      type: 'fund_transfer',
      date,
      waitedSeconds: justAfter,
      accountId: 'till',
      toAccountId: 'bank',
      lines: [{amount: cash.banked}],
    },
  ].filter(Boolean);
}

export const isTransfer = ({type}) => type === 'transfer';

/** A step's settlement. A correction has the date and the moment of the one that it replaces. */
export function settlementOf({post, van}, arrivedAt, replaced) {
  const settledAt =
    replaced?.settledAt ?? arrivedAt - 1000 * (post.waitedSeconds ?? 0);
  const count = replaced
    ? {
        ...post,
        date: replaced.documents[0].date,
        waitedSeconds: (arrivedAt - settledAt) / 1000,
      }
    : post;
  const documents = documentsOf({post: count, van}, replaced);
  return {id: post.id, settledAt, documents, cash: van.cash};
}

/** The last document first. */
export const voidsOf = settlement =>
  settlement?.documents.map(({id}) => ({void: id})).reverse() ?? [];
