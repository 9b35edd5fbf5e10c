import {Refusal} from '../checks/refusal';
import {mayPost, mayRead, readsType, type Person} from '../roles/ownPlaces';
import {can, canRead, canSeeBalance} from '../roles/permissions';
import type {Roles} from '../roles/roles';
import type {DocumentSummary, PostedDocument} from './document';
import type {DocumentInput} from './input';
import {sideOf, type DocumentType} from './types';

export function requirePoster(person: Person, input: DocumentInput) {
  if (!mayPost(person, input))
    throw new Refusal('forbidden', `Your roles do not post this ${input.type}`);
}

export function requireReader(person: Person, type: DocumentType) {
  if (!readsType(person, type))
    throw new Refusal('forbidden', `Your roles do not read a ${type}`);
}

export function requireReadable(person: Person, document: DocumentSummary) {
  if (!mayRead(person, document))
    throw new Refusal(
      'forbidden',
      `Your roles do not read this ${document.type}`,
    );
}

export const noSuchDocument = () =>
  new Refusal('not_found', 'There is no such document');

export function visibleSummary<Summary extends DocumentSummary>(
  summary: Summary,
  roles: Roles,
): Summary {
  const side = sideOf(summary);
  if (side && canSeeBalance(roles, side)) return summary;
  return {
    ...summary,
    balanceBefore: undefined,
    balanceAfter: undefined,
    // A keeper reads a sale only because it delivers an order.
    cards: canRead(roles, summary.type) ? summary.cards : [],
  };
}

/** The document without the figures that this person may not see. */
export function visibleDocument(
  document: PostedDocument,
  person: Person,
): PostedDocument {
  requireReadable(person, document);
  const {roles} = person;
  const visible = visibleSummary(document, roles);
  if (can(roles, 'seeCost')) return visible;
  const lines = document.lines.map(line => ({...line, cost: undefined}));
  return {...visible, lines};
}
