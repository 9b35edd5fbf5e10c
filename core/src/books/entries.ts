import type {Day} from '../dates/calendar';
import type {DocumentType, Side, StockEffect} from '../documents/types';
import type {Turn} from './turns';

/** The date of opening figures: before any that a document may have. */
export const OPENING_DAY: Day = '1000-01-01';

/**
 * Ledgers are only appended to. A void or a revaluation adds entries under the
 * document's own date, so the plain sum over any range of dates is right.
 * Only an unused record's opening entries ever go, when its import is undone.
 */
export interface LedgerEntry {
  /** Null on an opening figure. */
  documentId: string | null;
  type: DocumentType | 'opening';
  date: Day;
  /** 1 when posted, -1 when voided, 0 when valued again. The signs of a document that is not voided sum to 1. */
  postingSign: 1 | 0 | -1;
  /** The document's salesperson, or whoever set the opening figure. */
  staffId: string;
}

/**
 * A `service` moves no stock. It is entered so that sales and purchases are sums of one ledger.
 * A damaged line of a return has two: `damaged_in`, and then `damaged_out`, whose type is `write_off`.
 */
export type MovementKind =
  | Exclude<StockEffect, 'move'>
  | 'move_out'
  | 'move_in'
  | 'damaged_in'
  | 'damaged_out'
  | 'open'
  | 'service';

/** A line's second movement, which is worth what its first was. */
export const isSecondLeg = (kind: MovementKind) =>
  kind === 'move_in' || kind === 'damaged_out';

/** What happened to one product in one warehouse: all that is needed to value it again. */
export interface Movement extends Omit<LedgerEntry, 'postingSign'>, Turn {
  productId: string;
  warehouseId: string;
  /** The line's place in its document, from 0. */
  lineNo: number;
  kind: MovementKind;
  /** The quantity moved, counted or opened with, in the product's own unit. */
  givenQty: string;
  /** What it is worth where stock does not decide that: what a purchase or its return cost with any freight, or a linked sale return's cost. */
  givenValue: string | null;
  /** The product's cost price at posting, for stock that has never had an average. */
  costPrice: string;
  sourceId: string | null;
  partnerId: string | null;
}

/** What valuation remembers of a product's past in a warehouse, beyond its quantity and value. */
export interface CostMemory {
  /** The last average, kept only while the quantity is 0. */
  idleCost: string | null;
  /** The lowest and highest unit cost that came in since stock was last at or below 0. */
  lowCost: string | null;
  highCost: string | null;
}

/** Its `CostMemory` is the one from just before the movement, so a replay can start from any movement. */
export interface StockEntry extends LedgerEntry, Movement, CostMemory {
  /** The change in quantity: below zero going out. */
  qty: string;
  /** The change in stock value. */
  value: string;
  /** The part of the movement's worth that stock could not carry. It counts as cost. */
  correction: string;
  /** What the line counts as in sales or purchases, without tax: below zero on a return. */
  net: string;
}

/** What a warehouse holds of a product: the sum of its entries. */
export interface Holding extends CostMemory {
  productId: string;
  warehouseId: string;
  qty: string;
  value: string;
}

/** Returns and refunds are below zero. */
export interface PartnerEntry extends LedgerEntry {
  /** Null for a walk-in, whose entry nets to zero. */
  partnerId: string | null;
  side: Side;
  /** With tax. */
  billed: string;
  paid: string;
  waived: string;
  /** What is left of the bill, by which the balance moves. */
  owed: string;
  /** The bill that it belongs to: its own document, or a linked return's source. Null on an opening and on what settles the oldest debt. */
  billId: string | null;
  /** The day that a debt ages from: the document's date, or the day an opening was entered. */
  agesFrom: Day;
}

/** What a receipt, a payment or a linked return puts against one bill. A void appends the same below zero. */
export interface BillEntry {
  partnerId: string;
  side: Side;
  billId: string;
  /** The receipt, payment or return, and its date. */
  documentId: string;
  date: Day;
  amount: string;
}

export interface AccountEntry extends LedgerEntry {
  accountId: string;
  /** Money came in where amount × postingSign is above zero. */
  amount: string;
}

/** Money put on a member card, or below zero taken off it. */
export interface CardEntry extends LedgerEntry {
  cardId: string;
  amount: string;
}

/** What a document's lines at one rate come to. Returns are below zero. */
export interface TaxEntry extends LedgerEntry {
  taxRateId: string;
  /** Other income counts with sales, and expenses with purchases. */
  side: 'sales' | 'purchases';
  net: string;
  tax: string;
}
