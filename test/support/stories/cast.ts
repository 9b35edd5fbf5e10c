import type {DocumentRequest} from '@stockslip/core/documents/input';
import {ApiFailure, type ApiClient} from '../../../dev/apiClient';
import {asTheyHappened, type Arrival} from './happened';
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
 * number or refusal, and `standing` the documents left, as they happened.
 */
export async function playStory(
  owner: ApiClient,
  {allowNegative, steps}: Story,
  beforeStep?: () => void,
) {
  const ids = await createCast(owner, allowNegative);
  const arrivals = new Map<string, Arrival>();
  const outcomes: string[] = [];
  for (const step of steps) {
    beforeStep?.();
    try {
      if ('post' in step) {
        const {id, number, createdAt} = await owner.postDocument({
          body: withIds(step.post, ids),
        });
        outcomes.push(number);
        arrivals.set(id, {sent: step.post, arrivedAt: createdAt, stands: true});
      } else if ('void' in step) {
        outcomes.push(
          (await owner.voidDocument({params: {id: step.void}, body: {}}))
            .status,
        );
        arrivals.get(step.void)!.stands = false;
      } else {
        await owner.closeBooks({body: {closedThrough: step.close}});
        outcomes.push('closed');
      }
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.status >= 500) throw error;
      outcomes.push(error.code);
    }
  }
  return {ids, outcomes, standing: asTheyHappened(arrivals.values())};
}
