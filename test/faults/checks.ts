import assert from 'node:assert/strict';
import {queryOnce} from '../support/database';
import {asTheyHappened} from '../support/stories/happened';
import {modelBooks} from '../support/stories/model';
import {storedBooks} from '../support/stories/storedBooks';

/** Compares one company's books with what its clients were told. */
export async function checkCompany(
  databaseUrl,
  {companyId, ids, story, confirmed},
) {
  const stored = await queryOnce(
    databaseUrl,
    'select id, number, status, created_at from documents where company_id = $1 order by seq',
    [companyId],
  );

  assert.deepEqual(
    Object.fromEntries(stored.map(({id, created_at, ...told}) => [id, told])),
    Object.fromEntries(confirmed),
    'expected each confirmed document once, and no refused one',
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

  const sent = new Map(
    story.steps.flatMap(({post}) => (post ? [[post.id, post]] : [])),
  );
  const standing = asTheyHappened(
    stored.map(({id, status, created_at}) => ({
      sent: sent.get(id),
      arrivedAt: created_at,
      stands: status === 'posted',
    })),
  );
  const books = await storedBooks(databaseUrl, companyId, ids);
  assert.deepEqual(
    books,
    modelBooks(standing),
    'expected the model’s balances',
  );

  if (story.allowNegative.length === 0) {
    const negative = Object.keys(books).filter(
      key => key.endsWith('qty') && books[key] < 0n,
    );
    assert.deepEqual(negative, [], 'expected no negative stock');
  }
}
