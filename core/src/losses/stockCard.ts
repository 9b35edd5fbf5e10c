import {z} from 'zod';
import * as field from '../checks/fields';
import {DOCUMENT_TYPES, type DocumentType} from '../documents/types';
import {mayRead, type Person} from '../roles/ownPlaces';
import {can, canRead} from '../roles/permissions';
import {WRITE_OFF_REASONS} from './reasons';

const maybe = z.string().nullable();

/** Which of a product's movements are wanted. With no `from`, they begin with its opening stock. */
export const movementFilters = z
  .object({warehouseId: field.id, from: field.day, to: field.day})
  .partial();
export type MovementFilters = z.output<typeof movementFilters>;

/** What one document did to a product in one warehouse. What the caller may not read of the document is null. */
export const stockMovement = z.object({
  /** What a return wrote off as damaged is a `write_off` of its own, under the return's number. */
  type: z.enum([...DOCUMENT_TYPES, 'opening']),
  documentId: maybe,
  number: maybe,
  /** Null for opening stock. */
  date: maybe,
  warehouseId: z.string(),
  /** The other end of a transfer. */
  otherWarehouseName: maybe,
  partnerName: maybe,
  /** Who posted it. */
  staffName: maybe,
  reason: z.enum(WRITE_OFF_REASONS).nullable(),
  note: maybe,
  qty: z.string(),
  /** The stock after it: of the warehouse that was asked for, or else of all. */
  balance: z.string(),
  value: z.string().optional(),
});
export type StockMovement = z.output<typeof stockMovement>;

export type WholeMovement = Required<StockMovement> & {
  /** Null for opening stock. */
  document: {
    type: DocumentType;
    warehouseId: string;
    toWarehouseId: string | null;
    orderId: string | null;
  } | null;
};

export function movementSeenBy(
  person: Person,
  movement: WholeMovement,
): StockMovement {
  const {type, document, date, warehouseId, qty, balance, value} = movement;
  const {roles} = person;
  const readable = document
    ? mayRead(person, document)
    : can(roles, 'seeOpeningStock');
  const told = (fact: string | null) => (readable ? fact : null);
  // Those who read write-offs learn which return wrote goods off, and no more of it.
  const named = readable || (type !== 'opening' && canRead(roles, type));
  return {
    type,
    documentId: told(movement.documentId),
    number: named ? movement.number : null,
    date: document && date,
    warehouseId,
    otherWarehouseName: told(movement.otherWarehouseName),
    partnerName: told(movement.partnerName),
    staffName: told(movement.staffName),
    reason: named ? movement.reason : null,
    note: told(movement.note),
    qty,
    balance,
    ...(can(roles, 'seeCost') && {value}),
  };
}
