import assert from 'node:assert/strict';
import {ACCEPTED, createJudge} from '../support/stories/judge';

export const nameOf = step =>
  step.post ? `post ${step.post.id}` : JSON.stringify(step);

/** How many steps of the history a request must have come after, and how many it can have. */
function spanOf({sentAt, answeredAt}, history, confirmedAt) {
  let least = 0;
  for (const [at, {step}] of history.entries()) {
    // A closing waits for all before it and holds back all after it, so the next step vouches for it.
    if ('close' in step) continue;
    if (confirmedAt.get(nameOf(step)) >= sentAt) break;
    least = at + 1;
  }
  const most = history.findLastIndex(one => one.arrivedAt <= answeredAt) + 1;
  return {least, most};
}

/** A refusal does not say when it arrived, which decides the place of a post that waited. */
const possibleArrivals = ({step, sentAt, answeredAt}, history) =>
  step.post?.waitedSeconds
    ? [sentAt, ...history.map(one => one.arrivedAt), answeredAt].filter(
        moment => moment >= sentAt && moment <= answeredAt,
      )
    : [sentAt];

/**
 * Each step of the history must have been allowed at its place, and each refusal
 * be the right one at some place that the books passed while it was under way.
 * Gives the judge as the history leaves it.
 */
export function judgeRace(story, history, {confirmedAt, refusals}) {
  const judge = createJudge(story);
  let unexplained = refusals.map(refusal => ({
    ...refusal,
    ...spanOf(refusal, history, confirmedAt),
    arrivals: possibleArrivals(refusal, history),
  }));

  function explainAfter(done) {
    unexplained = unexplained.filter(
      ({step, verdict, least, most, arrivals}) =>
        done < least ||
        done > most ||
        arrivals.every(moment => judge.verdictOn(step, moment) !== verdict),
    );
  }

  explainAfter(0);
  for (const [at, {step, arrivedAt}] of history.entries()) {
    const verdict = judge.verdictOn(step, arrivedAt);
    assert.equal(
      verdict,
      ACCEPTED,
      `expected ${nameOf(step)} to be refused: ${verdict}`,
    );
    judge.accept(step, arrivedAt);
    explainAfter(at + 1);
  }
  assert.deepEqual(
    unexplained.map(({step, verdict}) => `${nameOf(step)}: ${verdict}`),
    [],
    'expected a reason for each refusal',
  );
  return judge;
}
