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
import {modelBooks} from '../../support/stories/model';
import {checkReplies} from '../../support/stories/replies';
import {storedBooks} from '../../support/stories/storedBooks';
import {
  backAndForth,
  SECONDS_A_STEP,
  storyOf,
} from '../../support/stories/story';

const server = serverForFile();
const USUAL = [1, 2, 3, 4];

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
  expect(
    outcomes.filter(({got, expected}) => got !== expected),
    'each step is accepted or refused as the model says',
  ).toEqual([]);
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
  return told;
}

test.each(seedsOr(...USUAL))(
  'the books depend only on the documents that stand: seed %i',
  async seed => {
    const story = storyOf(seed, 130);
    const {judge, ledgers} = await tellAndCheck(story);
    const standing = judge.standing();

    const retell = documents =>
      tell({
        allowNegative: EDITOR_TYPES,
        taxed: story.taxed,
        steps: documents.map(post => ({post})),
      });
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
    const story = storyOf(seed, 160, backAndForth);
    await tellAndCheck({...story, allowNegative: EDITOR_TYPES});
  },
);

test('a story has every type of document', () => {
  const types = storyOf(1, 130).steps.flatMap(step => step.post?.type ?? []);
  expect(new Set(types)).toEqual(new Set(EDITOR_TYPES));
});

test('the usual stories meet every refusal, and counts whose book quantities are right', () => {
  const met = new Set();
  for (const story of USUAL.map(seed => storyOf(seed, 130))) {
    const judge = createJudge(story);
    story.steps.forEach((step, index) => {
      const now = index * SECONDS_A_STEP * 1000;
      const [verdict] = judge.verdictOn(step, now).split(' ');
      if (verdict === ACCEPTED) judge.accept(step, now);
      if (verdict !== ACCEPTED || step.post?.lines[0].bookQty) met.add(verdict);
    });
  }
  expect([...met].sort()).toEqual([
    ACCEPTED,
    'book_changed',
    'has_returns',
    'insufficient_stock',
    'invalid',
    'not_found',
    'over_return',
    'period_locked',
  ]);
});
