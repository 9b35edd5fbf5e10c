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
    }
  | {void: string}
  | {close: string | null}
  | {order: object}
  | {edit: object}
  | {giveUp: string};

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

/** The route that takes a step, and its request. */
export function callFor(step: Step, ids: Ids) {
  const {post, banked, atOrderPrices, order, edit, giveUp} = withIds(step, ids);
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
  return ['closeBooks', {body: {closedThrough: step.close}}];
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
