import {z} from 'zod';
import type {ApiError} from '../checks/refusal';
import {DOCUMENT_TYPES} from '../documents/types';
import {WRITE_OFF_REASONS} from '../losses/reasons';
import {isDecimalText} from '../numbers/decimal';
import {CASH_STEPS} from '../payments/cash';
import {PRICE_ORIGINS} from '../prices/origins';
import {tallySchema} from '../returns/tally';

const DRAFT_VERSION = 1;

const text = z.string();
const figure = text.refine(isDecimalText);

/** A record with its name, so that a draft can be shown without the catalogue. */
const named = z.object({id: text, name: text});
export type Named = z.output<typeof named>;

const owner = z.object({server: text, companyId: text, staffId: text});
export type DraftOwner = z.output<typeof owner>;

/** A tax rate with its percent, so that a draft comes to the same on every phone, and with no signal. */
const lineRate = named.extend({percent: figure});
export type LineRate = z.output<typeof lineRate>;

const taxed = {
  taxRate: lineRate.nullable().default(null),
  /** The rate is the partner's, the product's or the category's, and changes with them. */
  followsRate: z.boolean().default(false),
};

/** A customer's prices for a line, one for each quantity break, so that they follow its quantity on any phone. */
const offered = z.object({
  /** Lowest `fromQty` first. */
  steps: z.array(
    z.object({
      price: figure,
      discount: figure,
      source: z.enum(PRICE_ORIGINS),
      fromQty: figure,
    }),
  ),
  /** The step that the line has. */
  at: z.int(),
});

const goodsLine = z.object({
  /** Unique within its draft. */
  id: text,
  productId: text,
  code: text,
  name: text,
  spec: text.nullable().default(null),
  service: z.boolean().default(false),
  /** Its product's stock stands in batches. */
  dated: z.literal(true).optional(),
  /** The batch that it brings, takes or counts. A scanned lot may still lack its date. */
  expiresOn: z.iso.date().optional(),
  lot: text.optional(),
  /** The user knows that these goods had expired when they came. */
  takenExpired: z.literal(true).optional(),
  /** Where to look for it, on a count that was filled from the books and in picking. */
  shelf: text.optional(),
  unit: text,
  /** The product's own unit, of which `unit` holds `factor`. */
  baseUnit: text,
  factor: figure,
  /** Each barcode of the product, with the number of its own units that one scan means. */
  barcodes: z.array(z.object({barcode: text, factor: figure})),
  /** In `unit`. On a count, what was counted. */
  qty: figure,
  price: figure,
  /** How many of the product's own unit the price is for, as on a broken pack. Null where it is for `unit`. */
  priceFactor: figure.nullable().default(null),
  /** The price was typed into this draft, and not taken from a list, a label or another document. */
  priceTyped: z.boolean().default(false),
  /** The catalogue's price. Null once the price is set by hand, which then stays. */
  listPrice: figure.nullable(),
  /** Which of the catalogue's prices that is. */
  listedAs: z
    .enum(['retailPrice', 'wholesalePrice', 'costPrice'])
    .nullable()
    .default(null),
  /** Whose last price the line has in its place, and the discount that came with it. */
  last: z
    .object({whose: z.enum(['partner', 'anyone']), discount: figure})
    .nullable()
    .default(null),
  /** Absent where no list, agreement or break bears on the line. */
  offered: offered.optional(),
  /** The name of the customer's list, for a step that comes from it. */
  listName: text.optional(),
  /** What the customer last paid, after discount, where the line was not given that. */
  lastPaid: figure.optional(),
  /** The price that an order gave it, against which no limit on staff holds. */
  ordered: z
    .object({
      factor: figure,
      price: figure,
      priceFactor: figure.nullable(),
      discount: figure,
    })
    .optional(),
  discount: figure,
  discountedByHand: z.boolean(),
  /** On a count, the stock that the counter was shown, in the product's own unit. */
  bookQty: figure.nullable(),
  /** On a linked return, the source's line that it takes back, from 0. */
  sourceLine: z.int().nullable().default(null),
  /** On a sales return, its goods are written off as they come back. */
  damaged: z.literal(true).optional(),
  ...taxed,
});
export type GoodsLine = z.output<typeof goodsLine>;

const inspectionSchema = z.object({
  /** Only `partial` may finish with less than was ordered. */
  mode: z.enum(['normal', 'partial']),
  state: z.enum(['in_progress', 'complete', 'partial']),
  /** By line id, in the product's own unit, since a pack can be inspected piece by piece. */
  inspected: z.record(z.string(), z.string().refine(isDecimalText)),
  /** A broken pack goes at a rounded price, as it did up to 1.1.0. */
  roundsPrices: z.literal(true).optional(),
});
export type Inspection = z.output<typeof inspectionSchema>;
export type InspectionMode = Inspection['mode'];

/** A part of a payment that goes by a member card, or by an account other than the draft's own. */
const otherPayment = named.extend({
  /** Its id and name are a card's id and number. */
  byCard: z.boolean(),
  amount: figure,
  /** It takes no more than is left to pay, and so follows the total. */
  upTo: z.boolean(),
});
export type OtherPayment = z.output<typeof otherPayment>;

const moneyLine = z.object({
  id: text,
  amount: figure,
  category: named.nullable(),
  /** Null for the document's own account. */
  account: named.nullable(),
  /** The amount is the rest of the partner's debt, and not a figure of the user's. */
  filledIn: z.boolean().default(false),
  /** The member card that it tops up or pays out, named by its number. */
  card: named.optional(),
  ...taxed,
});
export type MoneyLine = z.output<typeof moneyLine>;

/** A bill that a receipt or payment is for, as it was when ticked. The opening debt has no document. */
const tickedBill = z.object({
  documentId: text.nullable(),
  number: text.nullable(),
  reference: text.nullable(),
  date: text,
  open: figure,
});
export type TickedBill = z.output<typeof tickedBill>;

/** The tax that a supplier's invoice states for one rate. */
const statedTax = z.object({
  taxRateId: text,
  tax: figure,
  /** What the lines at that rate came to when it was entered, and whether that held the tax. */
  amount: figure,
  taxIncluded: z.boolean(),
});

/**
 * - `unsent`: the server does not have it.
 * - `waiting`: the same, but a Post went unanswered, so Post all sends it.
 * - `unanswered`: it was sent and no answer came, so it may have been posted.
 * - `conflict`: a different document was posted under its id.
 */
const sendState = z.enum(['unsent', 'waiting', 'unanswered', 'conflict']);

export const COUNT_STARTS = ['books', 'zero'] as const;
export type CountStart = (typeof COUNT_STARTS)[number];

const refusal = z.custom<ApiError>(
  error => z.object({code: text}).safeParse(error).success,
);

export const draftSchema = z.object({
  version: z.literal(DRAFT_VERSION),
  /** Also the id of its document, so that it can be posted only once. */
  id: text,
  owner,
  type: z.enum(DOCUMENT_TYPES),
  savedAt: z.iso.datetime(),
  /** Null until the user chooses a day, or a Post goes unanswered. */
  date: z.iso.date().nullable(),
  /** The date came from the phone's clock, and not from the user. */
  dateStamped: z.boolean().default(false),
  /** When its first Post that went unanswered was tapped, by the phone's own clock. */
  waitingSince: z.iso.datetime().nullable().default(null),
  /** What was settled at that Post, where it had to do without the server. */
  waited: z
    .object({
      /** The partner's, as this device had it. The slip prints it. */
      balanceBefore: figure.optional(),
      /** What each line took from the user's own van, by line id. The slip prints them. */
      batches: z
        .record(
          text,
          z.array(
            z.object({
              expiresOn: z.iso.date().nullable(),
              lot: text.nullable(),
              qty: figure,
            }),
          ),
        )
        .optional(),
      /** The user chose to pass the customer's credit limit. */
      overLimit: z.boolean().optional(),
    })
    .optional(),
  /** The voided document that this corrects. */
  replaces: z
    .object({id: text, number: text, date: z.iso.date()})
    .nullable()
    .default(null),
  partner: named.nullable(),
  warehouse: named.nullable(),
  toWarehouse: named.nullable(),
  account: named.nullable(),
  toAccount: named.nullable(),
  salesperson: named,
  memberCard: z
    .object({id: text, cardNo: text, holder: text, discount: figure})
    .nullable(),
  /** The order that this sale or purchase delivers. */
  delivers: z.object({id: text, number: text}).optional(),
  /** Present where it was made to pick or receive orders. On a transfer, they go along with it. */
  picking: z
    .object({
      /** `standing` tells whether an order has changed since. */
      orders: z.array(z.object({id: text, number: text, standing: text})),
      /** By product, what the order had left when more than that was accepted. */
      beyond: z.record(text, figure).optional(),
    })
    .optional(),
  /** Present where the draft is not a sale or purchase, but an order for one. It then moves no stock and no money. */
  ordering: z
    .object({
      dueDate: z.iso.date().nullable(),
      /** The order that it changes. Without one, the draft's id becomes a new order's. */
      edits: z.object({id: text, number: text, revision: z.int()}).optional(),
    })
    .optional(),
  /** The document that a return is linked to. */
  source: z.object({id: text, number: text}).nullable(),
  /** The source's figures as the server last gave them, so that the return's can be worked out offline. */
  sourceTally: tallySchema.nullable().default(null),
  /** What goes through `account`. Null until chosen: in full with no partner, and otherwise nothing. */
  paid: z.union([z.literal('full'), figure]).nullable(),
  otherPayments: z.array(otherPayment).optional(),
  /** The cash handed over. It lapses once it is no more than is due. */
  tendered: figure.optional(),
  /** The company's step and cash accounts, so that a draft that waits keeps its figures. */
  cashRounding: z
    .object({
      step: figure.refine(step => CASH_STEPS.includes(step)),
      accountIds: z.array(text),
    })
    .optional(),
  waived: figure,
  refund: z.boolean(),
  /** On a write-off, once chosen. */
  reason: z.enum(WRITE_OFF_REASONS).optional(),
  /** Whether the lines' prices and amounts hold their tax. */
  taxIncluded: z.boolean().default(false),
  /** The customer's price list decided that, and the next customer may decide otherwise. */
  taxByList: z.literal(true).optional(),
  statedTaxes: z.array(statedTax).default([]),
  /** The other side's number for it. */
  reference: text.default(''),
  note: text,
  /** What a count's lines began as, if they were filled from its warehouse. */
  filledFrom: z.enum(COUNT_STARTS).nullable().default(null),
  /** The groups that it was filled with. Absent where it was the whole warehouse. */
  filledGroupIds: z.array(text).optional(),
  /** A type has goods lines or money lines; the other list stays empty. */
  lines: z.array(goodsLine),
  moneyLines: z.array(moneyLine),
  /** Oldest first. Absent while none is ticked. */
  bills: z.array(tickedBill).optional(),
  inspection: inspectionSchema.nullable(),
  sendState,
  /** Why it was last turned down, until it is changed or posted again. */
  refusal: refusal.nullable().default(null),
  /** Locked while another phone has it. */
  handedOver: z.boolean(),
  /** Checksums of the orders and inspections that this phone has shown or scanned, by which it knows an old code. */
  exchanged: z.array(z.number()).default([]),
});
export type Draft = z.output<typeof draftSchema>;

export type DraftOrigin = Pick<
  Draft,
  'id' | 'owner' | 'type' | 'salesperson' | 'savedAt'
>;

export const emptyDraft = (origin: DraftOrigin): Draft => ({
  version: DRAFT_VERSION,
  date: null,
  dateStamped: false,
  waitingSince: null,
  replaces: null,
  partner: null,
  warehouse: null,
  toWarehouse: null,
  account: null,
  toAccount: null,
  memberCard: null,
  source: null,
  sourceTally: null,
  paid: null,
  waived: '0',
  refund: false,
  taxIncluded: false,
  statedTaxes: [],
  reference: '',
  note: '',
  filledFrom: null,
  lines: [],
  moneyLines: [],
  inspection: null,
  sendState: 'unsent',
  refusal: null,
  handedOver: false,
  exchanged: [],
  ...origin,
});

export const namedOf = ({id, name}: Named): Named => ({id, name});

export const sameOwner = (a: DraftOwner, b: DraftOwner) =>
  a.server === b.server &&
  a.companyId === b.companyId &&
  a.staffId === b.staffId;

export const lineCount = (draft: Draft) =>
  draft.lines.length + draft.moneyLines.length;

/** A draft cannot change while another phone has it, or the server might. */
export const isLocked = ({handedOver, sendState}: Draft) =>
  handedOver || sendState === 'unanswered' || sendState === 'conflict';

/** A Post went unanswered, and it has been neither posted nor changed since. */
export const isWaiting = ({handedOver, sendState}: Draft) =>
  !handedOver && (sendState === 'waiting' || sendState === 'unanswered');

/** A linked return, a delivery and the edit of an order are each with a partner who is already settled. */
export const hasFixedPartner = ({source, delivers, ordering}: Draft) =>
  Boolean(source ?? delivers ?? ordering?.edits);

/** Nothing on it is worth keeping. */
export const isBlank = (draft: Draft) =>
  lineCount(draft) === 0 &&
  !draft.partner &&
  !draft.memberCard &&
  draft.reference.trim() === '' &&
  draft.note.trim() === '';
