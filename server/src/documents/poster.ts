import {Refusal} from '@stockslip/core/checks/refusal';
import type pg from 'pg';
import {distinctIds} from '../books/lock';
import type {Clock} from '../clock';
import {isDatabaseAway} from '../db/errors';
import {transaction} from '../db/transaction';
import {postDocuments, type Post, type Posted} from './post';
import {inGroups, type Group} from './queue';

/**
 * A company's sales all need one counter and one account, and hold them until
 * they are on disk. So those that would have to queue share a transaction.
 */
export function createPoster(pool: pg.Pool, clock: Clock) {
  function postTogether(posts: Group<Post>): Promise<Posted>[] {
    const outcomes = transaction(pool, tx => postDocuments(tx, posts, clock()));
    return posts.map((post, at) =>
      outcomes.then(
        ({[at]: outcome}) => {
          if (outcome instanceof Refusal) throw outcome;
          return outcome!;
        },
        (error: unknown) => {
          if (posts.length === 1 || isDatabaseAway(error)) throw error;
          // Alone, so that only the one at fault fails or waits for a lock.
          return postTogether([post])[0]!;
        },
      ),
    );
  }

  const join = inGroups(postTogether);
  return (post: Post) => {
    const {id, type, date, sourceId, partnerId, lines} = post.request;
    // Its date may follow from when it happened, and a group has only one.
    if (post.request.waitedSeconds || post.request.replacesId)
      return postTogether([post])[0]!;
    return join(
      [post.companyId, type, date, sourceId].join(),
      distinctIds([
        id,
        sourceId,
        partnerId,
        ...lines.map(line => line.productId),
      ]),
      post,
    );
  };
}
