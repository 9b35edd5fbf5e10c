import {documentMarks} from '@stockslip/core/activity/marks';
import {planPost} from '@stockslip/core/books/post';
import {withSourceDefaults} from '@stockslip/core/books/returns';
import {withReplacedDefaults} from '@stockslip/core/books/turns';
import {Refusal} from '@stockslip/core/checks/refusal';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {DocumentInput} from '@stockslip/core/documents/input';
import {contentOf, idReused} from '@stockslip/core/documents/repeats';
import {
  requirePoster,
  visibleDocument,
} from '@stockslip/core/documents/visibility';
import {hash} from 'node:crypto';
import {signedOut} from '../auth/caller';
import {distinctIds, lockSubjects, whoAndWhenOf} from '../books/lock';
import {findReplaced, findTurn} from '../books/turns';
import type {Transaction} from '../db/transaction';
import {readFormerPacks} from './formerPacks';
import {readLimitFacts} from './limits';
import type {Group} from './queue';
import {findDocument, readDocument} from './read';
import {idsIn, readReferences} from './references';
import {storeDocuments} from './store';

export interface Post {
  companyId: string;
  sessionId: string;
  request: DocumentInput;
}

export interface Posted {
  /** As the caller may see it. */
  document: PostedDocument;
  repeated: boolean;
}

function keepRefusal(error: unknown) {
  if (error instanceof Refusal) return error;
  throw error;
}

/**
 * Posts documents of one company, type, date and source that lock nothing in
 * common. However many and however long, that is two round trips: lock and read,
 * then write and commit. A source, a repeat, a wait, a correction and later
 * movements need more.
 */
export async function postDocuments(
  tx: Transaction,
  posts: Group<Post>,
  now: Date,
): Promise<(Posted | Refusal)[]> {
  const {companyId} = posts[0];
  const {type, sourceId, replacesId} = posts[0].request;
  const findSource = () =>
    sourceId ? findDocument(tx, companyId, sourceId) : undefined;
  // A linked return needs a first look at its source to know whose balance to lock.
  const seen = sourceId ? await findSource() : undefined;
  // What is voided stays so, and needs no lock.
  const replaced = replacesId
    ? await findReplaced(tx, companyId, replacesId)
    : undefined;
  const ids = idsIn(
    posts.map(({request}) =>
      withSourceDefaults(withReplacedDefaults(request, replaced), seen),
    ),
  );
  const sessionIds = distinctIds(posts.map(post => post.sessionId));

  const reading = Promise.all([
    lockSubjects(tx, companyId, ids),
    readReferences(tx, companyId, type, ids, sessionIds),
    findSource(),
  ]);
  // Worked out while PostgreSQL reads.
  const fingerprints = posts.map(({request}) =>
    hash('sha256', contentOf(request), 'base64url'),
  );
  const [{seqs}, {sessions, stored, config, records, readStock}, source] =
    await reading;

  async function decide({sessionId, request}: Post, at: number) {
    const caller = sessions.get(sessionId)?.caller;
    if (!caller) throw signedOut();
    const {roles} = caller;
    requirePoster(roles, type);

    const fingerprint = fingerprints[at]!;
    const earlier = stored.get(request.id);
    if (earlier) {
      if (earlier.fingerprint !== fingerprint) throw idReused();
      return {roles, repeat: await readDocument(tx, companyId, request.id)};
    }

    const whoAndWhen = whoAndWhenOf(caller, now);
    const turn = await findTurn(tx, whoAndWhen, request, seqs[at]!, {
      replaced,
      source: source?.turn,
    });
    const limits = await readLimitFacts(tx, whoAndWhen, request, turn.date);
    const formerPacks = await readFormerPacks(tx, companyId, request, records);
    const stock = await readStock(
      distinctIds(request.lines.map(line => line.productId)),
      turn.date,
      turn.afterSeq,
    );
    const {document, change} = planPost(
      request,
      Object.assign(whoAndWhen, limits, {
        turn,
        config,
        records,
        source,
        replaced,
        formerPacks,
        stock,
      }),
    );
    const marks = documentMarks(document, caller.company.timeZone, {
      source: source?.document,
      replaced,
    });
    return {roles, plan: {turn, fingerprint, marks, document, change}};
  }

  const decided = await Promise.all(
    posts.map((post, at) => decide(post, at).catch(keepRefusal)),
  );
  const plans = decided.flatMap(one =>
    one instanceof Refusal ? [] : (one.plan ?? []),
  );
  const [numbered] = await Promise.all([
    storeDocuments(tx, companyId, now, plans),
    tx.commit(),
  ]);
  return decided.map(one => {
    if (one instanceof Refusal) return one;
    const document = one.repeat?.document ?? numbered.shift()!;
    return {
      document: visibleDocument(document, one.roles),
      repeated: Boolean(one.repeat),
    };
  });
}
