import {documentTypes, type DocumentType} from '../documents/types';
import {isTheirDelivery} from '../orders/kinds';
import {can, canPost, canRead} from './permissions';
import {onlyReads, type Roles} from './roles';

/** A person's own till, and their own store or van. Whatever their roles, they see, count and empty it. */
export interface OwnPlaces {
  ownAccountId?: string | null;
  ownWarehouseId?: string | null;
}

export type Person = OwnPlaces & {roles: Roles};

type Placed = {type: DocumentType} & Partial<
  Record<
    'accountId' | 'toAccountId' | 'warehouseId' | 'toWarehouseId' | 'orderId',
    string | null
  >
>;

/** The account or warehouse that opens a type to this person, if one does. */
export function ownPlaceFor(person: OwnPlaces, type: DocumentType) {
  const {own} = documentTypes[type];
  if (!own) return undefined;
  return (
    (own === 'account' ? person.ownAccountId : person.ownWarehouseId) ??
    undefined
  );
}

/** Where a type that `own` opens takes from, and where it gives to. */
const endsOf = (document: Placed) =>
  documentTypes[document.type].own === 'account'
    ? [document.accountId, document.toAccountId]
    : [document.warehouseId, document.toWarehouseId];

/** Whether they post any document of the type. */
export const postsType = (person: Person, type: DocumentType) =>
  canPost(person.roles, type) ||
  (ownPlaceFor(person, type) !== undefined && !onlyReads(person.roles));

export const mayPost = (person: Person, document: Placed) =>
  canPost(person.roles, document.type) ||
  isTheirDelivery(person.roles, document) ||
  (postsType(person, document.type) &&
    endsOf(document)[0] === ownPlaceFor(person, document.type));

export const postsDraft = (
  person: Person,
  {type, delivers}: {type: DocumentType; delivers?: {id: string}},
) =>
  postsType(person, type) ||
  isTheirDelivery(person.roles, {type, orderId: delivers?.id});

/** Whether they read any document of the type. */
export const readsType = (person: Person, type: DocumentType) =>
  canRead(person.roles, type) || ownPlaceFor(person, type) !== undefined;

/** They also read what was moved into their place. */
export function mayRead(person: Person, document: Placed) {
  if (canRead(person.roles, document.type)) return true;
  if (isTheirDelivery(person.roles, document)) return true;
  const place = ownPlaceFor(person, document.type);
  return place !== undefined && endsOf(document).includes(place);
}

export const seesAccount = (person: Person, accountId: string) =>
  can(person.roles, 'seeFunds') || person.ownAccountId === accountId;

export const losesPlace = (before: OwnPlaces, after: OwnPlaces) =>
  (['ownAccountId', 'ownWarehouseId'] as const).some(
    place => before[place] && before[place] !== after[place],
  );

/** Their documents start from their own places, while those are in use. */
export function ownDefaults(
  {ownAccountId, ownWarehouseId}: OwnPlaces,
  lists: Record<
    'accounts' | 'warehouses',
    readonly {id: string; active: boolean}[]
  >,
) {
  const account = lists.accounts.find(({id}) => id === ownAccountId);
  const warehouse = lists.warehouses.find(({id}) => id === ownWarehouseId);
  return {
    ...(account?.active && {defaultAccountId: account.id}),
    ...(warehouse?.active && {defaultWarehouseId: warehouse.id}),
  };
}
