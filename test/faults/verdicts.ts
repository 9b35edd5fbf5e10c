import assert from 'node:assert/strict';
import {EXPIRED, SHORT} from '../support/stories/batchRules';
import {ACCEPTED, createJudge} from '../support/stories/judge';
import {kindsOf} from '../support/stories/kinds';
import {isDated} from '../support/stories/records';

export function nameOf(step) {
  if (step.post) return `post ${step.post.id}`;
  if (step.order) return `order ${step.order.id}`;
  if (step.void) return `void ${step.void}`;
  if (step.reprice) return `reprice ${step.reprice.id}`;
  if (step.setPrice) return `price ${step.setPrice.price}`;
  return step.edit?.note ?? JSON.stringify(step);
}

/** The judge keeps no batches, so it can only say whether such a refusal could be right. The stories hold them to the rules. */
function mayLackBatches({post, van, void: id}, verdict, {bills}) {
  const {
    type,
    lines = [],
    sourceId,
    waitedSeconds,
  } = post ?? bills.get(id) ?? {};
  if (!lines.some(isDated)) return false;
  if (verdict === EXPIRED) return post && type === 'sale' && !waitedSeconds;
  const namesOne = type !== 'purchase' && lines.some(line => line.expiresOn);
  const voids = !post || (van && post.replacesId);
  return verdict === SHORT && (voids || sourceId || namesOne);
}

/** How many steps of the history a request must have come after, and how many it can have. */
function spanOf({sentAt, answeredAt}, history, confirmedAt) {
  let least = 0;
  for (const [at, {step, name}] of history.entries()) {
    // A closing waits for all before it and holds back all after it, so the next step vouches for it.
    if ('close' in step) continue;
    // An edit whose reply was lost may never be confirmed.
    if ((confirmedAt.get(name) ?? Infinity) >= sentAt) break;
    least = at + 1;
  }
  const most = history.findLastIndex(one => one.arrivedAt <= answeredAt) + 1;
  return {least, most};
}

/** A refusal does not say when it arrived, which decides the place of a post that waited among those that waited as long. */
function possibleArrivals({step, sentAt, answeredAt}, history) {
  const waited = step.post?.waitedSeconds;
  if (!waited) return [sentAt];
  const rivals = history
    .filter(one => one.step.post?.waitedSeconds === waited)
    .map(one => one.arrivedAt)
    .filter(moment => moment >= sentAt && moment <= answeredAt);
  return [sentAt, ...rivals, answeredAt];
}

/**
 * Each step of the history must have been allowed at its place, and each refusal
 * and quoted price be the right one at some place that the books passed while it was under way.
 * Gives the judge as the history leaves it.
 */
export function judgeRace(story, history, told, tally) {
  const {confirmedAt, refusals, quotes} = told;
  const judge = createJudge(story);
  let unexplained = [...refusals, ...quotes].map(refusal => ({
    ...refusal,
    ...spanOf(refusal, history, confirmedAt),
    arrivals: possibleArrivals(refusal, history),
  }));

  function explainAfter(done) {
    unexplained = unexplained.filter(
      ({step, verdict, least, most, arrivals}) =>
        done < least ||
        done > most ||
        !(
          mayLackBatches(step, verdict, judge) ||
          arrivals.some(moment =>
            judge.verdictsOn(step, moment).includes(verdict),
          )
        ),
    );
  }

  explainAfter(0);
  for (const [at, {step, arrivedAt}] of history.entries()) {
    const [verdict] = judge.verdictsOn(step, arrivedAt);
    assert.equal(
      verdict,
      ACCEPTED,
      `expected ${nameOf(step)} to be refused: ${verdict}`,
    );
    kindsOf(step, judge).forEach(tally);
    judge.accept(step, arrivedAt);
    explainAfter(at + 1);
  }
  assert.deepEqual(
    unexplained.map(({step, verdict}) => `${nameOf(step)}: ${verdict}`),
    [],
    'expected a reason for each refusal and price',
  );
  return judge;
}
