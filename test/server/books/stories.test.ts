import {EDITOR_TYPES} from '@stockslip/core/documents/types';
import {expect, test} from 'vitest';
import {audit} from '../../support/audit';
import {newCompany} from '../../support/company';
import {checkJournal} from '../../support/journal';
import {ledgersOf} from '../../support/ledgers';
import {seedsOr} from '../../support/seeds';
import {serverForFile} from '../../support/serverForFile';
import {playStory} from '../../support/stories/cast';
import {ACCEPTED, createJudge} from '../../support/stories/judge';
import {kindsOf, WHOLESALE_KINDS} from '../../support/stories/kinds';
import {modelBooks} from '../../support/stories/model';
import {checkReplies} from '../../support/stories/replies';
import {storedBooks} from '../../support/stories/storedBooks';
import {backAndForth} from '../../support/stories/paces';
import {
  SECONDS_A_STEP,
  storyOf,
  wholesaleStoryOf,
} from '../../support/stories/story';
import {checkWholesale} from '../../support/stories/wholesaleChecks';

const server = serverForFile();
const USUAL = [1, 2, 3, 4];

/** One company in four is a plain shop. */
const usualStory = seed =>
  seed % 4 === 1 ? storyOf(seed, 130) : wholesaleStoryOf(seed, 150);

async function tell(story, timeOfNextStep?) {
  const {owner, company} = await newCompany(server);
  const played = await playStory(owner, story, timeOfNextStep);
  return {
    ...played,
    owner,
    companyId: company.id,
    ledgers: await ledgersOf(server, company.id),
  };
}

function aStepLater() {
  server.clock.advance(SECONDS_A_STEP * 1000);
  return server.clock.now();
}

/** Tells a story, and holds each reply, the books, the reports and the journal to the model. */
async function tellAndCheck(story) {
  const told = await tell(story, aStepLater);
  const {outcomes, replies, judge, ids, companyId} = told;
  const wrong = outcomes.find(({got, expected}) => !expected.includes(got));
  expect(wrong, JSON.stringify(wrong)).toBeUndefined();
  expect(judge.standing().length).toBeGreaterThan(30);
  checkReplies(replies, judge.bills, ids);

  expect(
    await audit(server.databaseUrl, companyId),
    'balances equal their ledgers',
  ).toEqual([]);
  expect(
    await storedBooks(server.databaseUrl, told),
    'balances and reports equal the model’s',
  ).toEqual(modelBooks(judge.standingBills()));
  await checkJournal(told.owner);
  if (story.wholesale) await checkWholesale(told, judge);
  return told;
}

/** Enough on the card to be spent in any order. It goes to the bank on a day after every count. */
const FLOAT = {
  id: '00000000-0000-4000-8000-999999999999',
  type: 'receipt',
  date: '2025-12-31',
  accountId: 'bank',
  lines: [{amount: '900000', memberCardId: 'gold'}],
};

/** Orders, named bills and batches go by the order of posting, and must make no difference to the ledgers. */
const inAnyOrder = ({orderId, exceedOrder, settles, lines, ...post}) => ({
  ...post,
  lines: lines.map(({expiresOn, lot, ...line}) => line),
});

test.each(seedsOr(...USUAL))(
  'the books depend only on the documents that stand: seed %i',
  async seed => {
    const story = usualStory(seed);
    const {judge, ledgers} = await tellAndCheck(story);
    const standing = judge.standing();

    const retell = documents =>
      tell({
        ...story,
        allowNegative: EDITOR_TYPES,
        dated: false,
        steps: [FLOAT, ...documents.map(inAnyOrder)].map(post => ({post})),
      }).then(told => ({
        ledgers: told.ledgers.filter(row => row.document_id !== FLOAT.id),
      }));
    const [neverPosted, onTime] = await Promise.all([
      retell(standing),
      retell(standing.toSorted((a, b) => a.date.localeCompare(b.date))),
    ]);
    expect(
      ledgers,
      'voiding equals never posting, and waiting equals sending at once',
    ).toEqual(neverPosted.ledgers);
    expect(ledgers, 'back-dating equals entering on time').toEqual(
      onTime.ledgers,
    );
  },
);

test.each(seedsOr(10))(
  'returns in pieces, some of them voided, come to the model’s figures: seed %i',
  async seed => {
    const story = wholesaleStoryOf(seed, 160, backAndForth);
    await tellAndCheck({...story, allowNegative: EDITOR_TYPES});
  },
);

test('a story has every type of document', () => {
  const types = storyOf(1, 130).steps.flatMap(step => step.post?.type ?? []);
  expect(new Set(types)).toEqual(new Set(EDITOR_TYPES));
});

test('the usual stories meet every refusal, every kind of wholesale step, and counts whose book quantities are right', () => {
  const met = new Set();
  for (const story of USUAL.map(usualStory)) {
    const judge = createJudge(story);
    story.steps.forEach((step, index) => {
      const now = index * SECONDS_A_STEP * 1000;
      const [verdict] = judge.verdictsOn(step, now)[0].split(' ');
      if (verdict === ACCEPTED) {
        for (const kind of kindsOf(step, judge)) met.add(kind);
        judge.accept(step, now);
      }
      if (verdict !== ACCEPTED || step.post?.lines[0].bookQty) met.add(verdict);
    });
  }
  expect(met).toEqual(
    new Set([
      ACCEPTED,
      ...WHOLESALE_KINDS,
      'book_changed',
      'card_balance',
      'has_returns',
      'insufficient_stock',
      'invalid',
      'not_found',
      'order_changed',
      'order_closed',
      'over_delivery',
      'over_return',
      'over_settled',
      'period_locked',
    ]),
  );
});
