import type {DocumentRequest} from '@stockslip/core/documents/input';
import {ApiFailure, type ApiClient} from '../../../dev/apiClient';
import {ACCEPTED, asVerdict, createJudge} from './judge';
import {cast} from './records';
import type {Step, Story} from './story';

/** The id that each key of the cast has in one company. */
export type Ids = Record<string, string>;

export async function createCast(
  owner: ApiClient,
  {allowNegative, taxed}: Story,
) {
  const makers = {
    ...(taxed && {taxRates: 'createTaxRate'}),
    products: 'createProduct',
    partners: 'createPartner',
    warehouses: 'createWarehouse',
    accounts: 'createAccount',
    categories: 'createCategory',
    cards: 'createMemberCard',
  } as const;
  const ids: Ids = {};
  for (const kind of Object.keys(makers) as (keyof typeof makers)[]) {
    for (const [key, {taxRateId, ...fields}] of Object.entries(cast[kind])) {
      const body = {
        ...(kind === 'cards'
          ? {cardNo: key, holder: key}
          : {name: `The ${key}`}),
        ...(kind === 'products' && {code: key, unit: 'each'}),
        ...fields,
        taxRateId: ids[taxRateId],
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

/** The route that takes a step, and its request. */
export function callFor(step: Step, ids: Ids) {
  if ('post' in step) return ['postDocument', {body: withIds(step.post, ids)}];
  if ('void' in step)
    return ['voidDocument', {params: {id: step.void}, body: {}}];
  return ['closeBooks', {body: {closedThrough: step.close}}];
}

/**
 * Tells a story to a fresh company through the API. `outcomes` has how each step
 * ended and how it should have, and `replies` what each post was answered, by id.
 */
export async function playStory(
  owner: ApiClient,
  story: Story,
  timeOfNextStep = () => new Date(),
) {
  const ids = await createCast(owner, story);
  const judge = createJudge(story);
  const outcomes = [];
  const replies = new Map();
  for (const step of story.steps) {
    const expected = judge.verdictOn(step, +timeOfNextStep());
    const [route, request] = callFor(step, ids);
    try {
      const reply = await owner[route](request);
      if ('post' in step) replies.set(reply.id, reply);
      judge.accept(step, Date.parse(reply.createdAt));
      outcomes.push({step, expected, got: ACCEPTED});
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.status >= 500) throw error;
      outcomes.push({step, expected, got: asVerdict(error.error, ids)});
    }
  }
  return {ids, outcomes, replies, judge};
}
