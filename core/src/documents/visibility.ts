import {Refusal} from '../checks/refusal';
import {can, canPost, canRead, canSeeBalance} from '../roles/permissions';
import type {Roles} from '../roles/roles';
import type {DocumentSummary, PostedDocument} from './document';
import {sideOf, type DocumentType} from './types';

export function requirePoster(roles: Roles, type: DocumentType) {
  if (!canPost(roles, type))
    throw new Refusal('forbidden', `Your roles do not post a ${type}`);
}

export function requireReader(roles: Roles, type: DocumentType) {
  if (!canRead(roles, type))
    throw new Refusal('forbidden', `Your roles do not read a ${type}`);
}

export const noSuchDocument = () =>
  new Refusal('not_found', 'There is no such document');

export function visibleSummary<Summary extends DocumentSummary>(
  summary: Summary,
  roles: Roles,
): Summary {
  const side = sideOf(summary);
  return side && canSeeBalance(roles, side)
    ? summary
    : {...summary, balanceBefore: undefined, balanceAfter: undefined};
}

/** The document without the figures that these roles may not see. */
export function visibleDocument(
  document: PostedDocument,
  roles: Roles,
): PostedDocument {
  requireReader(roles, document.type);
  const lines = can(roles, 'seeCost')
    ? document.lines
    : document.lines.map(line => ({...line, cost: undefined}));
  return {...visibleSummary(document, roles), lines};
}
