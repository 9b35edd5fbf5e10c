import {documentMarks} from '@stockslip/core/activity/marks';
import {lostNames} from '@stockslip/core/books/naming';
import {planPost} from '@stockslip/core/books/post';
import {withSourceDefaults} from '@stockslip/core/books/returns';
import {withReplacedDefaults} from '@stockslip/core/books/turns';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {contentOf, idReused} from '@stockslip/core/documents/repeats';
import {countsCash} from '@stockslip/core/documents/types';
import {
  requirePoster,
  visibleDocument,
} from '@stockslip/core/documents/visibility';
import {orderIdOf, withOrderHeader} from '@stockslip/core/orders/delivery';
import {priceLimitOf} from '@stockslip/core/prices/priceLimit';
import {hash} from 'node:crypto';
import {signedOut, toSession} from '../auth/caller';
import {readBatchesToPost} from '../batches/facts';
import {readNamingFacts} from '../bills/entries';
import {lockAllBooks, lockAndRead, whoAndWhenOf} from '../books/lock';
import {findReplaced, findTurn} from '../books/turns';
import {addCashDifferences, meetsCashCount} from '../cash/recount';
import type {Transaction} from '../db/transaction';
import {findOrder} from '../orders/read';
import {followDeliveries} from '../orders/store';
import {checkPriceLimit} from '../prices/limit';
import {readFormerPacks} from './formerPacks';
import {findFormerSteps, readLimitFacts} from './limits';
import {findDocument, readDocument} from './read';
import {idsIn, readReferences} from './references';
import {findSameReference} from './sameReference';
import {storeDocument} from './store';

/**
 * However long the document, this locks, reads once and writes once. A source, a
 * repeat, a wait, a correction, an order and later movements each need more reading.
 */
export async function postDocument(
  tx: Transaction,
  {companyId, sessionId}: {companyId: string; sessionId: string},
  sent: DocumentInput,
  now: Date,
  {commits = true} = {},
) {
  const {type, sourceId, replacesId} = sent;
  const findSource = () =>
    sourceId ? findDocument(tx, companyId, sourceId) : undefined;
  // A linked return needs a first look at its source to know whose balance to lock.
  const seen = sourceId ? await findSource() : undefined;
  // What is voided stays so, and needs no lock.
  const replaced = replacesId
    ? await findReplaced(tx, companyId, replacesId)
    : undefined;
  const orderId = orderIdOf(sent, replaced);
  const lookUpOrder = () =>
    orderId ? findOrder(tx, companyId, orderId) : undefined;
  // An order's partner never changes, and its lock makes the order's deliveries and edits take turns.
  const request = orderId ? withOrderHeader(sent, await lookUpOrder()) : sent;
  const ids = idsIn(
    withSourceDefaults(withReplacedDefaults(request, replaced), seen),
  );

  // A sale takes its turn before it locks its account, so a count waits for all that are under way.
  if (countsCash(type)) await lockAllBooks(tx, companyId);
  const {seq, found} = await lockAndRead(tx, companyId, ids, () =>
    readReferences(tx, companyId, type, ids, sessionId),
  );
  const {session, storedFingerprint, config, records, readStock} = found;
  const source = await findSource();
  const order = orderId ? await lookUpOrder() : undefined;

  const {caller} = toSession(session);
  if (caller?.companyId !== companyId) throw signedOut();
  requirePoster(caller, request);

  const fingerprint = hash('sha256', contentOf(sent), 'base64url');
  if (storedFingerprint !== null) {
    if (storedFingerprint !== fingerprint) throw idReused();
    const {document} = await readDocument(tx, companyId, request.id);
    return {document: visibleDocument(document, caller), repeated: true};
  }

  const whoAndWhen = whoAndWhenOf(caller, now);
  const turn = await findTurn(tx, whoAndWhen, request, seq, {
    replaced,
    source: source?.turn,
  });
  const limits = await readLimitFacts(tx, whoAndWhen, request, turn.date);
  const naming = await readNamingFacts(tx, companyId, request);
  const stock = await readStock(ids.productIds, turn.date, turn.afterSeq);
  const batches = readBatchesToPost(tx, companyId, request, {
    records,
    stock,
    date: turn.date,
  });
  const {document, change, delivery} = planPost(
    request,
    Object.assign(whoAndWhen, limits, naming, {
      turn,
      config,
      records,
      source,
      replaced,
      order,
      sameReference: await findSameReference(tx, companyId, request),
      formerSteps: await findFormerSteps(tx, companyId, request),
      formerPacks: await readFormerPacks(tx, companyId, request, records),
      stock,
      batches: batches && (await batches),
    }),
  );
  const belowLimit =
    priceLimitOf(caller.company, caller.roles, type) !== null &&
    (await checkPriceLimit(tx, caller, document, order, request.pricedFor));
  const marks = documentMarks(document, caller.company.timeZone, {
    records,
    source: source?.document,
    lostNames: lostNames(request, document),
    belowLimit,
    order,
    delivery,
    replaced,
  });
  const planned = {document, change, turn, fingerprint, marks};
  if (meetsCashCount(planned, records))
    await addCashDifferences(tx, companyId, planned);
  const posted = await storeDocument(
    tx,
    companyId,
    now,
    planned,
    commits && !order,
  );
  if (order) await followDeliveries(tx, companyId, order.id, now);
  return {document: visibleDocument(posted, caller), repeated: false};
}
