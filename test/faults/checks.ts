import assert from 'node:assert/strict';
import {queryOnce} from '../support/database';
import {checkJournal} from '../support/journal';
import {modelBooks} from '../support/stories/model';
import {checkReplies} from '../support/stories/replies';
import {storedBooks} from '../support/stories/storedBooks';
import {checkWholesale} from '../support/stories/wholesaleChecks';
import {checkPrices, checkSettlements} from './fullChecks';
import {historyOf, partsOfSettlements} from './history';
import {checkPhoneTotals} from './phoneTotals';
import {judgeRace} from './verdicts';

/** Compares one company's books with what its clients were told. */
export async function checkCompany(databaseUrl, company, story, told, tally) {
  const {companyId, ids} = company;
  const stored = await queryOnce(
    databaseUrl,
    'select id, number, status from documents where company_id = $1 order by seq',
    [companyId],
  );

  const parts = await partsOfSettlements(databaseUrl, companyId);
  const named = stored.filter(({id}) => !parts.has(id));
  assert.deepEqual(
    Object.fromEntries(named.map(({id, ...rest}) => [id, rest])),
    Object.fromEntries(told.confirmed),
    'expected each confirmed document once, and no refused one',
  );
  for (const {id, number, status} of stored.filter(({id}) => parts.has(id)))
    assert.equal(
      status,
      told.confirmed.get(parts.get(id)).status,
      `expected ${number} to stand or fall with its settlement`,
    );

  const counters = {};
  const unbroken = stored.map(({number}) => {
    const stem = number.slice(0, 10);
    counters[stem] = (counters[stem] ?? 0) + 1;
    return stem + String(counters[stem]).padStart(4, '0');
  });
  assert.deepEqual(
    stored.map(({number}) => number).sort(),
    unbroken.sort(),
    'expected numbers with no gaps and no repeats',
  );

  const history = await historyOf(databaseUrl, companyId, told.sent, parts);
  const taken = new Set(history.map(({step}) => step));
  assert.deepEqual(
    story.steps.filter(step => step.setPrice && !taken.has(step)),
    [],
    'expected each price that was set to have been stored',
  );
  const judge = judgeRace(story, history, told, tally);
  checkReplies(told.replies, judge.bills, ids);
  await checkPhoneTotals(company, history, told.replies);

  const books = await storedBooks(databaseUrl, company);
  assert.deepEqual(
    books,
    modelBooks(judge.standingBills()),
    'expected the model’s balances',
  );

  await checkJournal(company.owner);
  if (story.wholesale) await checkWholesale(company, judge);
  if (story.full) {
    await checkSettlements(company, judge);
    await checkPrices(company, judge.prices);
  }

  if (story.allowNegative.length === 0) {
    const negative = Object.keys(books).filter(
      key => key.endsWith('qty') && books[key] < 0n,
    );
    assert.deepEqual(negative, [], 'expected no negative stock');
  }
}
