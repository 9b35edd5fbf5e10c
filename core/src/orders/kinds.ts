import type {DocumentType} from '../documents/types';
import {canPost, canRead} from '../roles/permissions';
import {holdsAny, type Roles} from '../roles/roles';

export const ORDER_KINDS = ['customer', 'supplier'] as const;
export type OrderKind = (typeof ORDER_KINDS)[number];

/** `type` is the document that delivers it, and `holds` what its rest counts as in stock. */
export const orderKinds = {
  customer: {prefix: 'CO', type: 'sale', holds: 'reserved'},
  supplier: {prefix: 'VO', type: 'purchase', holds: 'incoming'},
} as const satisfies Record<
  OrderKind,
  {prefix: string; type: DocumentType; holds: string}
>;

/** The kind of order that a type delivers, if it delivers any. */
export const orderKindOf = (type: DocumentType) =>
  ORDER_KINDS.find(kind => orderKinds[kind].type === type);

export const writesOrders = (roles: Roles, kind: OrderKind) =>
  canPost(roles, orderKinds[kind].type);

/** Keepers deliver customer orders, though they cannot otherwise sell. */
export const deliversOrders = (roles: Roles, kind: OrderKind) =>
  writesOrders(roles, kind) || holdsAny(roles, ['warehouse']);

export const readsOrders = (roles: Roles, kind: OrderKind) =>
  deliversOrders(roles, kind) || canRead(roles, orderKinds[kind].type);

export const orderKindsReadBy = (roles: Roles) =>
  ORDER_KINDS.filter(kind => readsOrders(roles, kind));

/** Whether naming an order opens this document to someone with those roles. */
export function isTheirDelivery(
  roles: Roles,
  {type, orderId}: {type: DocumentType; orderId?: string | null},
) {
  const kind = orderId && orderKindOf(type);
  return Boolean(kind && deliversOrders(roles, kind));
}
