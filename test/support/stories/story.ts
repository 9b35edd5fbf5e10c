import {shiftDay} from '@stockslip/core/dates/calendar';
import type {DocumentRequest} from '@stockslip/core/documents/input';
import type {DocumentType} from '@stockslip/core/documents/types';
import fc from 'fast-check';
import {written} from './arithmetic';
import {bodies, isReturnedInPieces} from './bodies';
import {chooser, type Choose} from './chooser';
import {FIRST_DAY} from './days';
import {createJudge} from './judge';
import {inNoOrder, type Pace} from './paces';
import {priceStep} from './priceSteps';
import {idOf, type Step} from './steps';
import {vanStep} from './vanSteps';
import {
  orderStep,
  tiedAmong,
  wholesaleBody,
  wholesaleStep,
} from './wholesaleSteps';

export interface Story {
  allowNegative: DocumentType[];
  /** Whether the company has tax rates. */
  taxed: boolean;
  /** Whether it rounds cash and has dated opening debts. */
  wholesale?: boolean;
  /** Whether it has dated products. */
  dated?: boolean;
  /** Whether it also loads and settles the van, and has price lists. Only the fault run can tell such a story. */
  full?: boolean;
  steps: Step[];
}

/** Where a clock is moved on by this much at each step, what waited lands between the others. */
export const SECONDS_A_STEP = 600;

function toSteps(
  choices: number[][],
  {types, dayOf, voidsPieces}: Pace,
  story: Omit<Story, 'steps'>,
) {
  const documents: DocumentRequest[] = [];
  const voided: DocumentRequest[] = [];
  const judge = createJudge(story);

  const undone = new Set<string>();

  const aWait = (choose: Choose) => (choose.below(60) + 0.5) * SECONDS_A_STEP;

  function fullStep(choose: Choose, index: number): Step | undefined {
    const header = {
      id: idOf(index),
      date: shiftDay(FIRST_DAY, dayOf(choose, index)),
      waitedSeconds: choose.below(6) ? undefined : aWait(choose),
    };
    return (
      vanStep(choose, header, judge) ??
      priceStep(choose, index, header, judge, undone)
    );
  }

  function nextStep(choose: Choose, index: number): Step {
    const roll = choose.below(100);
    const voidable = documents
      .slice(-100)
      .filter(({sourceId}) => voidsPieces || !isReturnedInPieces(sourceId));
    if (roll < 14 && voidable.length > 0) {
      const tied =
        story.wholesale && choose.below(3) === 0 && tiedAmong(voidable, judge);
      voided.unshift(choose.one(...(tied?.length ? tied : voidable)));
      return {void: voided[0]!.id};
    }
    if (roll >= 96)
      return {close: choose.one(null, shiftDay(FIRST_DAY, choose.below(3)))};
    const aboutOrder = story.wholesale && orderStep(choose, index, judge);
    if (aboutOrder) return aboutOrder;

    const replaced =
      roll < 22 ? choose.one(undefined, ...voided.slice(0, 4)) : undefined;
    const type = replaced?.type ?? choose.one(...types);
    const post: DocumentRequest = {
      id: idOf(index),
      type,
      date: shiftDay(FIRST_DAY, dayOf(choose, index)),
      ...((story.wholesale && wholesaleBody(choose, type, replaced, judge)) ||
        bodies[type](choose, documents.slice(-40))),
    };
    if (replaced && !post.sourceId) {
      post.replacesId = replaced.id;
      if (choose.below(5)) post.date = replaced.date;
    }
    if (roll % 4 === 0 && !post.sourceId) post.waitedSeconds = aWait(choose);
    return story.wholesale ? wholesaleStep(choose, post, judge) : {post};
  }

  return choices.map((numbers, index) => {
    const choose = chooser(numbers, story.taxed);
    const step =
      (story.full && fullStep(choose, index)) || nextStep(choose, index);
    // A settlement is voided as a whole, and a sale at list prices may get other prices than these.
    if ('post' in step && !step.van && !step.atListPrices)
      documents.push(step.post);
    const now = index * SECONDS_A_STEP * 1000;
    if (story.wholesale && judge.accepts(step, now)) judge.accept(step, now);
    return step;
  });
}

/** How far a count's book quantity is out, in millionths. */
const STALENESS = [0n, 0n, 0n, 0n, 0n, 0n, 1000n, -3_000_000n];

/** Gives most counts the book quantities that they meet when the steps are taken in turn, or stale ones. */
function withBookQuantities(story: Story, choose: Choose) {
  const judge = createJudge(story);
  story.steps.forEach((step, index) => {
    const now = index * SECONDS_A_STEP * 1000;
    if (step.post?.type === 'count' && !step.van && choose.below(5)) {
      for (const line of step.post.lines)
        line.bookQty = written(
          judge.bookQty(step.post, line.productId, now) +
            choose.one(...STALENESS),
        );
    }
    if (judge.accepts(step, now)) judge.accept(step, now);
  });
  return story;
}

const exactly = <Item>(count: number, item: fc.Arbitrary<Item>) =>
  fc.array(item, {minLength: count, maxLength: count});

/** Documents, with waits, voids, corrections and closings. Some steps will be refused. Every third seed has no tax. */
export function storyOf(
  seed: number,
  length: number,
  pace = inNoOrder,
  more = {},
): Story {
  const taxed = seed % 3 !== 0;
  const numbers = exactly(83, fc.noBias(fc.nat(999_999_999)));
  const stories = fc.record({
    allowNegative: fc.subarray<DocumentType>([
      'sale',
      'purchase',
      'transfer',
      'purchase_return',
    ]),
    steps: exactly(length, numbers),
  });
  const [{allowNegative, steps}, forCounts] = fc.sample(
    fc.tuple(stories, numbers),
    {
      seed,
      numRuns: 1,
    },
  )[0]!;
  const story = {allowNegative, taxed, ...more};
  return withBookQuantities(
    {...story, steps: toSteps(steps, pace, story)},
    chooser(forCounts, taxed),
  );
}

/** The same, with split payments, cards, named bills, cash counts, orders and dated products. */
export const wholesaleStoryOf = (seed: number, length: number, pace?: Pace) =>
  storyOf(seed, length, pace, {wholesale: true, dated: true});

/** The same, with the van's rounds, price lists and changes to many products. */
export const fullStoryOf = (seed: number, length: number, pace?: Pace) =>
  storyOf(seed, length, pace, {wholesale: true, dated: true, full: true});
