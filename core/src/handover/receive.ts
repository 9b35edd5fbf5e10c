import type {Draft, DraftOwner} from '../drafts/draft';
import {canPost, canReceive} from '../roles/permissions';
import type {Roles} from '../roles/roles';
import {afterExchange} from './exchanged';
import {merged, type ReceivedDraft} from './merge';
import type {DraftPayload} from './payload';
import {HandOverRefusal, refuseIfSent} from './refusal';

interface Receiver {
  owner: DraftOwner;
  roles: Roles;
  /** The receiver's own copy of that draft, if there is one. */
  existing: Draft | undefined;
  now: Date;
}

/** The payload as a draft of this phone. It keeps its id, so it is posted only once, and its salesperson. */
export function receivePayload(
  payload: DraftPayload,
  {owner, roles, existing, now}: Receiver,
): ReceivedDraft {
  if (!canReceive(roles, payload.type))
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
    ? merged(existing, scanned, canPost(roles, payload.type))
    : {draft: afterExchange(scanned), losesWork: false};
}
