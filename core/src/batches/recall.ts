import {z} from 'zod';
import {DOCUMENT_TYPES} from '../documents/types';
import {batch} from './batch';

const text = z.string();
const maybe = text.nullable();

/** A recall that matches more batches than this is refused. */
export const MOST_RECALLED = 200;
export const MOST_DOCUMENTS_SHOWN = 20;

/** One partner's trade in a batch. */
const trader = z.object({
  /** Null for walk-ins together, and for purchases with no supplier. */
  partnerId: maybe,
  name: maybe,
  contact: maybe,
  phone: maybe,
  email: maybe,
  /** Less what was returned. */
  qty: text,
  returned: text,
  /** The newest few. A return's quantity is below zero. */
  documents: z.array(
    z.object({
      id: text,
      type: z.enum(DOCUMENT_TYPES),
      number: text,
      date: text,
      qty: text,
    }),
  ),
  documentCount: z.int(),
});
export type Trader = z.output<typeof trader>;

/** Where one batch came from, where it went and what is left. Quantities are in `unit`. */
export const recalledBatch = z.object({
  productId: text,
  code: text,
  name: text,
  unit: text,
  expiresOn: text,
  lot: batch.shape.lot,
  /** Absent for roles that do not read purchases. */
  suppliers: z.array(trader).optional(),
  /** Absent for roles that do not read sales. */
  customers: z.array(trader).optional(),
  left: z.array(z.object({warehouseId: text, name: text, qty: text})),
  /** What made up for stock below zero, and so went to customers who cannot be named. */
  untraced: text,
});
export type RecalledBatch = z.output<typeof recalledBatch>;
