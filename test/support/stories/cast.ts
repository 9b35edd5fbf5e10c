import type {DocumentRequest} from '@stockslip/core/documents/input';
import {ApiFailure, type ApiClient} from '../../../dev/apiClient';
import {cast} from './records';
import type {Story} from './story';

/** The id that each key of the cast has in one company. */
export type Ids = Record<string, string>;

export async function createCast(
  owner: ApiClient,
  allowNegative: Story['allowNegative'],
) {
  const makers = {
    products: 'createProduct',
    partners: 'createPartner',
    warehouses: 'createWarehouse',
    accounts: 'createAccount',
    categories: 'createCategory',
    cards: 'createMemberCard',
  } as const;
  const ids: Ids = {};
  for (const kind of Object.keys(makers) as (keyof typeof makers)[]) {
    for (const [key, fields] of Object.entries<object>(cast[kind])) {
      const body = {
        ...(kind === 'cards'
          ? {cardNo: key, holder: key}
          : {name: `The ${key}`}),
        ...(kind === 'products' && {code: key, unit: 'each'}),
        ...fields,
      };
      ids[key] = (await owner[makers[kind]]({body} as never)).id;
    }
  }
  for (const type of allowNegative)
    await owner.updateEntryConfig({
      params: {type},
      body: {allowNegative: true},
    });
  return ids;
}

export const withIds = (document: DocumentRequest, ids: Ids): DocumentRequest =>
  JSON.parse(JSON.stringify(document), (key, value) =>
    key.endsWith('Id') ? (ids[value] ?? value) : value,
  );

/**
 * Tells a story to a fresh company through the API. `outcomes` has each step's
 * number or refusal, and `standing` the documents left, in posting order.
 */
export async function playStory(
  owner: ApiClient,
  {allowNegative, steps}: Story,
) {
  const ids = await createCast(owner, allowNegative);
  const standing = new Map<string, DocumentRequest>();
  const outcomes: string[] = [];
  for (const step of steps) {
    try {
      if ('post' in step) {
        outcomes.push(
          (await owner.postDocument({body: withIds(step.post, ids)})).number,
        );
        standing.set(step.post.id, step.post);
      } else if ('void' in step) {
        outcomes.push(
          (await owner.voidDocument({params: {id: step.void}, body: {}}))
            .status,
        );
        standing.delete(step.void);
      } else {
        await owner.closeBooks({body: {closedThrough: step.close}});
        outcomes.push('closed');
      }
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.status >= 500) throw error;
      outcomes.push(error.code);
    }
  }
  return {ids, outcomes, standing: [...standing.values()]};
}
