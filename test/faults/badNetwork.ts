import assert from 'node:assert';
import {setTimeout as sleep} from 'node:timers/promises';
import {sendPlainly} from '../support/plainHttp';

const MOST_TRIES = 200;

/** Sends as a phone does, again and again until it has an answer, while requests and replies are dropped, delayed and repeated. */
export function badNetwork(nodes, dice, tally) {
  function strikes(fault, share) {
    const struck = dice.chance(share);
    if (struck) tally(fault);
    return struck;
  }

  async function deliver(tokens, name, request) {
    if (strikes('requests dropped', 0.03)) return;
    if (strikes('delays', 0.05)) await sleep(dice.below(30));
    const {url} = dice.one(nodes.filter(node => node.url));
    const reply = await sendPlainly({url, tokens}, name, request).catch(
      () => {},
    );
    if (!reply) return tally('connections broken');
    if (reply.status === 503) return tally('answered 503');
    assert.ok(reply.status < 500, `${name} answered ${reply.status}`);
    if (strikes('delays', 0.05)) await sleep(dice.below(30));
    if (strikes('replies dropped', 0.05)) return;
    return {status: reply.status, body: JSON.parse(reply.bytes)};
  }

  /** Gives every reply that arrived for the last try: two, if it was repeated. */
  return async (...call) => {
    for (let tries = 0; tries < MOST_TRIES; tries++) {
      const copies = strikes('requests repeated', 0.08) ? [call, call] : [call];
      const replies = (
        await Promise.all(copies.map(copy => deliver(...copy)))
      ).filter(Boolean);
      if (replies.length === copies.length) return replies;
      await sleep(tries * 5);
    }
    assert.fail(`${call[1]} got no answer in ${MOST_TRIES} tries`);
  };
}
