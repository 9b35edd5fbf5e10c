import {documentTypes} from '../documents/types';
import type {Draft, DraftOwner} from '../drafts/draft';
import {canPost} from '../roles/permissions';
import {holdsAny, type Roles} from '../roles/roles';
import type {Parcel} from './parcel';
import {HandOverRefusal, refuseIfSent} from './refusal';

interface Receiver {
  owner: DraftOwner;
  roles: Roles;
  /** The receiver's own copy of that draft, if there is one. */
  existing: Draft | undefined;
  now: Date;
}

/** A keeper receives a sale to inspect it, though only the sales role can post it. */
const mayReceive = (roles: Roles, {type}: Parcel) =>
  canPost(roles, type) ||
  (documentTypes[type].inspectable && holdsAny(roles, ['warehouse']));

/** The parcel as a draft of this phone. It keeps its id, so it is posted only once, and its salesperson. */
export function receivedDraft(
  parcel: Parcel,
  {owner, roles, existing, now}: Receiver,
): Draft {
  if (!mayReceive(roles, parcel)) throw new HandOverRefusal('not_your_role');
  if (existing) refuseIfSent(existing);
  return {
    ...parcel,
    owner,
    savedAt: now.toISOString(),
    sendState: 'unsent',
    refusal: null,
    handedOver: false,
    exchanged: [],
  };
}
