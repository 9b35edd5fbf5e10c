import type {DocumentRequest} from '@stockslip/core/documents/input';

/** The id that each key of the cast has in one company. */
export type Ids = Record<string, string>;

export type Step =
  | {
      post: DocumentRequest;
      /** A cash count with this is a closing of the day. */
      banked?: string;
      /** A delivery that is sent without the terms of its order. */
      atOrderPrices?: boolean;
      /** A sale whose prices are asked of the server just before it is sent. */
      atListPrices?: boolean;
      /** The orders that go onto the van with a transfer. */
      loads?: string[];
      /** A count with this settles the van. */
      van?: {cash?: {counted: string; banked: string}};
    }
  | {void: string; van?: object}
  | {close: string | null}
  | {order: object}
  | {edit: object}
  | {giveUp: string}
  | {setPrice: object}
  | {reprice: object}
  | {undo: string}
  | {quote: object};

export const idOf = (index: number) =>
  `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`;

export const withIds = <Body>(body: Body, ids: Ids): Body =>
  JSON.parse(JSON.stringify(body), (key, value) =>
    key.endsWith('Id') ? (ids[value] ?? value) : value,
  );

const withoutTerms = ({taxIncluded, lines, ...post}) => ({
  ...post,
  lines: lines.map(({price, discount, taxRateId, ...line}) => line),
});

function callAboutVan({post, van: {cash}, void: id}, ids: Ids) {
  if (id) return ['voidVanSettlement', {params: {id}, body: {}}];
  const {type, ...count} = post;
  const accounts = {accountId: ids.till, toAccountId: ids.bank};
  const body = {...count, cash: cash && {...cash, ...accounts}};
  return ['settleVan', {body: {...body, toWarehouseId: ids.shop}}];
}

function callAboutPrices({setPrice, reprice, undo, quote}, ids: Ids) {
  if (quote) return ['getPrice', {query: quote}];
  if (undo) return ['undoBulkChange', {params: {id: undo}}];
  if (reprice) {
    const steps = reprice.moves.map(({productId, ...move}) => ({
      productId,
      step: {field: 'wholesalePrice', ...move},
    }));
    return ['applyBulkChange', {body: {id: reprice.id, steps}}];
  }
  const {holder, ...price} = setPrice;
  return [
    holder === 'trade' ? 'setListPrices' : 'setAgreedPrices',
    {params: {id: ids[holder]}, body: {prices: [price]}},
  ];
}

/** The route that takes a step, and its request. */
export function callFor(step: Step, ids: Ids) {
  const sent = withIds(step, ids);
  const {post, banked, atOrderPrices, loads, order, edit, giveUp} = sent;
  if (sent.van) return callAboutVan(sent, ids);
  if (loads) return ['loadOrders', {body: {transfer: post, orderIds: loads}}];
  if (banked) {
    const {type, lines, ...count} = post;
    const counted = lines[0].amount;
    const body = {...count, counted, banked, toAccountId: ids.bank};
    return ['closeDay', {body}];
  }
  if (post)
    return ['postDocument', {body: atOrderPrices ? withoutTerms(post) : post}];
  if (order) return ['createOrder', {body: order}];
  if (edit) {
    const {id, ...body} = edit;
    return ['updateOrder', {params: {id}, body}];
  }
  if (giveUp) return ['closeOrder', {params: {id: giveUp}, body: {}}];
  if ('void' in step)
    return ['voidDocument', {params: {id: step.void}, body: {}}];
  if ('close' in step)
    return ['closeBooks', {body: {closedThrough: step.close}}];
  return callAboutPrices(sent, ids);
}

/** The fund transfer that follows a closing's count. The server makes its id. */
export const bankingOf = ({post, banked}, id: string) => ({
  post: {
    id,
    type: 'fund_transfer',
    date: post.date,
    waitedSeconds: post.waitedSeconds,
    accountId: post.accountId,
    toAccountId: 'bank',
    lines: [{amount: banked}],
  },
});
