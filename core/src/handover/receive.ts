import type {Draft, DraftOwner} from '../drafts/draft';
import {postsType, type Person} from '../roles/ownPlaces';
import {canReceive} from '../roles/permissions';
import {afterExchange} from './exchanged';
import {merged, type ReceivedDraft} from './merge';
import type {DraftPayload} from './payload';
import {HandOverRefusal, refuseIfSent} from './refusal';

interface Receiver extends Person {
  owner: DraftOwner;
  /** The receiver's own copy of that draft, if there is one. */
  existing: Draft | undefined;
  now: Date;
}

/** The payload as a draft of this phone. It keeps its id, so it is posted only once, and its salesperson. */
export function receivePayload(
  payload: DraftPayload,
  {owner, existing, now, ...person}: Receiver,
): ReceivedDraft {
  const posts = postsType(person, payload.type);
  if (!posts && !canReceive(person.roles, payload.type))
    throw new HandOverRefusal('not_your_role');
  if (existing) refuseIfSent(existing);
  const scanned: Draft = {
    ...payload,
    owner,
    savedAt: now.toISOString(),
    sendState: 'unsent',
    refusal: null,
    handedOver: false,
    exchanged: [],
  };
  return existing
    ? merged(existing, scanned, posts)
    : {draft: afterExchange(scanned), losesWork: false};
}
