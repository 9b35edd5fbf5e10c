import {documentMarks} from '@stockslip/core/activity/marks';
import {lostNames} from '@stockslip/core/books/naming';
import {planPost} from '@stockslip/core/books/post';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {contentOf, idReused} from '@stockslip/core/documents/repeats';
import {
  requirePoster,
  visibleDocument,
} from '@stockslip/core/documents/visibility';
import {priceLimitOf} from '@stockslip/core/prices/priceLimit';
import {signedOut, toSession} from '../auth/caller';
import {addCashDifferences, meetsCashCount} from '../cash/recount';
import {fingerprintOf} from '../db/fingerprint';
import type {Transaction} from '../db/transaction';
import {followDeliveries} from '../orders/store';
import {checkPriceLimit} from '../prices/limit';
import {lockPost, readPostingFacts, type Poster} from './postingFacts';
import {readDocument} from './read';
import {storeDocument} from './store';

/**
 * However long it is, a plain document takes one round trip to lock and read, and one
 * to write and commit. With `commits` off, the caller can go on in the same transaction.
 */
export async function postDocument(
  tx: Transaction,
  poster: Poster,
  sent: DocumentInput,
  now: Date,
  {commits = true} = {},
) {
  const {companyId} = poster;
  const locked = await lockPost(tx, poster, sent);
  const {request, found} = locked;
  const {caller} = toSession(found.session);
  if (caller?.companyId !== companyId) throw signedOut();
  requirePoster(caller, request);

  const fingerprint = fingerprintOf(contentOf(sent));
  if (found.storedFingerprint !== null) {
    if (found.storedFingerprint !== fingerprint) throw idReused();
    const {document} = await readDocument(tx, companyId, request.id);
    return {document: visibleDocument(document, caller), repeated: true};
  }

  const facts = await readPostingFacts(tx, caller, locked, now);
  const {records, source, replaced, order, turn} = facts;
  const {document, change, delivery} = planPost(request, facts);
  const belowLimit =
    priceLimitOf(caller.company, caller.roles, request.type) !== null &&
    (await checkPriceLimit(tx, caller, document, order, request));
  const marks = documentMarks(document, caller.company.timeZone, {
    records,
    source: source?.document,
    replaced,
    order,
    delivery,
    belowLimit,
    namesInactive: Boolean(facts.activeThen?.size),
    lostNames: lostNames(request, document),
  });
  const planned = {document, change, turn, fingerprint, marks};
  if (meetsCashCount(planned, records))
    await addCashDifferences(tx, companyId, planned);

  const isLast = commits && !order;
  const posted = await storeDocument(tx, companyId, now, planned, isLast);
  if (order) await followDeliveries(tx, companyId, order.id, now);
  return {document: visibleDocument(posted, caller), repeated: false};
}
