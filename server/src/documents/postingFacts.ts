import type {PostingFacts} from '@stockslip/core/books/post';
import {withSourceDefaults} from '@stockslip/core/books/returns';
import {withReplacedDefaults} from '@stockslip/core/books/turns';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {countsCash} from '@stockslip/core/documents/types';
import {orderIdOf, withOrderHeader} from '@stockslip/core/orders/delivery';
import type {Caller} from '../auth/caller';
import {readBatchesToPost} from '../batches/facts';
import {readNamingFacts} from '../bills/entries';
import {lockAllBooks, lockAndRead, whoAndWhenOf} from '../books/lock';
import {findReplaced, findTurn} from '../books/turns';
import type {Transaction} from '../db/transaction';
import {weigh} from '../heavy/weigh';
import {findOrder} from '../orders/read';
import {readActiveThen} from './activeThen';
import {readFormerPacks} from './formerPacks';
import {findFormerSteps, readLimitFacts} from './limits';
import {findDocument, weighDocument} from './read';
import {idsIn, readReferences} from './references';
import {findSameReference} from './sameReference';

/** Who posts. Their roles are read under the locks, with all else. */
export interface Poster {
  companyId: string;
  sessionId: string;
}

/**
 * Locks what a post will touch and reads the records that it names, in one round trip.
 * A source or an order is read twice: first to learn whose balance to lock, and
 * then as it stands under that lock.
 */
export async function lockPost(
  tx: Transaction,
  {companyId, sessionId}: Poster,
  sent: DocumentInput,
) {
  const {type, sourceId, replacesId} = sent;
  if (sourceId) await weighDocument(tx, companyId, sourceId);
  let source = sourceId
    ? await findDocument(tx, companyId, sourceId)
    : undefined;
  // What is voided stays so, and needs no lock.
  const replaced = replacesId
    ? await findReplaced(tx, companyId, replacesId)
    : undefined;
  const orderId = orderIdOf(sent, replaced);
  let order = orderId ? await findOrder(tx, companyId, orderId) : undefined;
  if (order) weigh(tx, order.lines.length);
  const request = withOrderHeader(sent, order);
  const filledIn = withSourceDefaults(
    withReplacedDefaults(request, replaced),
    source,
  );
  const ids = idsIn(filledIn);

  // A sale takes its turn before it locks its account, so a count waits for all that are under way.
  if (countsCash(type)) await lockAllBooks(tx, companyId);
  const {seq, found} = await lockAndRead(tx, companyId, ids, () =>
    readReferences(tx, companyId, type, ids, sessionId),
  );
  if (sourceId) source = await findDocument(tx, companyId, sourceId);
  if (orderId) order = await findOrder(tx, companyId, orderId);
  return {request, filledIn, ids, seq, found, source, replaced, order};
}

/** The rest of what `planPost` needs. Each reader here sends a statement only for the posts that need one, and a plain sale needs none. */
export async function readPostingFacts(
  tx: Transaction,
  caller: Caller,
  locked: Awaited<ReturnType<typeof lockPost>>,
  now: Date,
): Promise<PostingFacts> {
  const {companyId} = caller;
  const {request, ids, seq, source, replaced, order} = locked;
  const {config, records, readStock} = locked.found;
  const whoAndWhen = whoAndWhenOf(caller, now);
  const turn = await findTurn(tx, whoAndWhen, request, seq, {
    replaced,
    source: source?.turn,
  });
  const {date, afterSeq} = turn;
  const stock = await readStock(ids.productIds, date, afterSeq);
  return Object.assign(
    whoAndWhen,
    await readLimitFacts(tx, whoAndWhen, request, date),
    await readNamingFacts(tx, companyId, request),
    {
      turn,
      config,
      records,
      source,
      replaced,
      order,
      stock,
      sameReference: await findSameReference(tx, companyId, request),
      formerSteps: await findFormerSteps(tx, companyId, request),
      formerPacks: await readFormerPacks(tx, companyId, request, records),
      activeThen: await readActiveThen(
        tx,
        {company: caller.company, now},
        locked.filledIn,
        records,
      ),
      batches: await readBatchesToPost(tx, companyId, request, {
        records,
        stock,
        date,
      }),
    },
  );
}
