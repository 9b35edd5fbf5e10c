import {BASE_LIST_IDS} from '@stockslip/core/prices/priceLists';
import {ApiFailure, type ApiClient} from '../../../dev/apiClient';
import {EXPIRED, SHORT} from './batchRules';
import {watchBatches} from './batchWatch';
import {ACCEPTED, asVerdict, createJudge} from './judge';
import {
  CASH_STEP,
  cast,
  DATED,
  OWED_SINCE,
  TRADE_DISCOUNT,
  WHOLESALE_PRICES,
} from './records';
import {bankingOf, callFor, type Ids} from './steps';
import type {Story} from './story';

const wholesaleFields = (key: string, dated: boolean) => ({
  ...(dated && DATED.includes(key) && {dated}),
  ...(key === 'till' && {cash: true}),
  openingDate: OWED_SINCE[key],
});

const priceFields = (key: string, ids: Ids) => ({
  wholesalePrice: WHOLESALE_PRICES[key],
  priceListId: {cafe: ids.trade, hotel: BASE_LIST_IDS.wholesale}[key],
});

export async function createCast(
  owner: ApiClient,
  {allowNegative, taxed, wholesale, dated, full}: Story,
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
  if (full) {
    const body = {name: 'Trade', base: 'wholesale', discount: TRADE_DISCOUNT};
    ids.trade = (await owner.createPriceList({body})).id;
  }
  for (const kind of Object.keys(makers) as (keyof typeof makers)[]) {
    for (const [key, {taxRateId, ...fields}] of Object.entries(cast[kind])) {
      const body = {
        ...(kind === 'cards'
          ? {cardNo: key, holder: key}
          : {name: `The ${key}`}),
        ...(kind === 'products' && {code: key, unit: 'each'}),
        ...fields,
        ...(wholesale && wholesaleFields(key, dated)),
        ...(full && priceFields(key, ids)),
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
  if (wholesale) await owner.updateCompany({body: {cashStep: CASH_STEP}});
  return ids;
}

/** The ways in which a step may end, with what its batches have to say. */
function verdictsWith(verdicts, {objections = [], isOpen = false} = {}) {
  const refusals = [...verdicts.filter(one => one !== ACCEPTED), ...objections];
  return [
    ...(refusals.length > 0 ? refusals : [ACCEPTED]),
    ...(isOpen ? [SHORT, EXPIRED] : []),
  ];
}

/**
 * Tells a story to a fresh company through the API. `outcomes` has how each step
 * ended and the ways in which it might, and `replies` what each post was answered, by id.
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
  const watch = story.dated && watchBatches({owner, ids}, judge, replies);
  for (const step of story.steps) {
    const now = +timeOfNextStep();
    const batches = watch ? watch(step, now) : undefined;
    const expected = verdictsWith(judge.verdictsOn(step, now), batches);
    const [route, request] = callFor(step, ids);
    try {
      const reply = await owner[route](request);
      const arrivedAt = Date.parse(reply.createdAt);
      if ('post' in step) replies.set(reply.id, reply);
      judge.accept(step, arrivedAt);
      if (step.banked)
        judge.accept(bankingOf(step, reply.cashCount.banked.id), arrivedAt);
      await batches?.check();
      outcomes.push({step, expected, got: ACCEPTED});
    } catch (error) {
      if (!(error instanceof ApiFailure) || error.status >= 500) throw error;
      const {message} = error.error;
      outcomes.push({
        step,
        expected,
        got: asVerdict(error.error, ids),
        message,
      });
    }
  }
  return {ids, outcomes, replies, judge};
}
