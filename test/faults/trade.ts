import assert from 'node:assert/strict';
import {asVerdict} from '../support/stories/judge';
import {wordedOffer} from '../support/stories/prices';
import {bankingOf, callFor} from '../support/stories/steps';
import {nameOf} from './verdicts';

/** A count with the book quantities that its refusal gave, as "keep my count" sends it. */
const keptCount = (count, {products}, ids) => ({
  ...count,
  lines: count.lines.map(line => ({
    ...line,
    bookQty: (
      products.find(one => one.productId === ids[line.productId]) ?? line
    ).bookQty,
  })),
});

/** Clients race through one story. Gives all that they were told, and when. */
export async function trade(story, ids, clients, send, onDocument) {
  const told = {
    /** Each document's number and status, by its id. */
    confirmed: new Map(),
    /** Each step as it was last sent, by its name. */
    sent: new Map(),
    replies: new Map(),
    confirmedAt: new Map(),
    refusals: [],
    quotes: [],
  };

  function noteConfirmed(step) {
    if (!told.confirmedAt.has(nameOf(step)))
      told.confirmedAt.set(nameOf(step), Date.now());
  }

  async function confirm(step, reply) {
    const {id, number, status} = reply;
    const earlier = told.confirmed.get(id);
    assert.equal(
      number,
      earlier?.number ?? number,
      'expected a repeat to have the first number',
    );
    if (earlier?.status !== 'voided') told.confirmed.set(id, {number, status});
    if (!step.van) told.replies.set(id, reply);
    else if (step.post?.replacesId)
      told.confirmed.set(step.post.replacesId, {
        number: reply.replacesNumber,
        status: 'voided',
      });
    if (step.banked) {
      const {id: transferId, number} = reply.cashCount.banked;
      const banking = bankingOf(step, transferId);
      told.confirmed.set(transferId, {number, status: 'posted'});
      told.sent.set(nameOf(banking), banking);
      noteConfirmed(banking);
    }
    if (!earlier) await onDocument();
  }

  /** Gives the error, if no reply accepted the step. */
  async function take(step) {
    told.sent.set(nameOf(step), step);
    const sentAt = Date.now();
    const replies = await send(...callFor(step, ids));
    const answeredAt = Date.now();
    for (const {body} of replies) {
      if (body.error) {
        const verdict = asVerdict(body.error, ids);
        told.refusals.push({step, verdict, sentAt, answeredAt});
      } else {
        noteConfirmed(step);
        if (step.post || step.void) await confirm(step, body);
      }
    }
    if (replies.every(({body}) => body.error)) return replies[0].body.error;
  }

  /** A sale's line at the price that the server gives for it now. */
  async function quoted(partnerId, {price, discount, ...line}) {
    const step = {quote: {partnerId, ...line}};
    const sentAt = Date.now();
    const [{body}] = await send(...callFor(step, ids));
    assert.ifError(body.error);
    const verdict = wordedOffer(body);
    told.quotes.push({step, verdict, sentAt, answeredAt: Date.now()});
    return {...line, price: body.price, discount: body.discount};
  }

  async function asSent(step) {
    if (!step.atListPrices) return step;
    const {partnerId, lines} = step.post;
    const priced = await Promise.all(lines.map(one => quoted(partnerId, one)));
    return {...step, post: {...step.post, lines: priced}};
  }

  const steps = story.steps.values();
  await Promise.all(
    Array.from({length: clients}, async () => {
      for (const step of steps) {
        const error = await take(await asSent(step));
        if (error?.code === 'book_changed')
          await take({post: keptCount(step.post, error, ids)});
      }
    }),
  );
  return told;
}
