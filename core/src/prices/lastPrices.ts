import {z} from 'zod';
import {
  DOCUMENT_TYPES,
  documentTypes,
  type DocumentType,
} from '../documents/types';
import {isZero} from '../numbers/decimal';
import {findUnit, packPrice, unitsOf} from '../records/packs';
import type {Product} from '../records/schemas';

export const isBuying = (type: DocumentType) =>
  documentTypes[type].side === 'payable';

/** The types that leave last prices. A return with no link takes those of what it returns. */
export const REMEMBERED_TYPES = DOCUMENT_TYPES.filter(
  type => documentTypes[type].line === 'priced' && !documentTypes[type].returns,
);

export const rememberedUnder = (type: DocumentType) =>
  documentTypes[type].returns ?? type;

const text = z.string();
const flag = z.literal([0, 1]);

/** The terms on which one partner last had a product in one unit. */
export interface LastPrice {
  /** Null for what was bought with no supplier. */
  partnerId: string | null;
  productId: string;
  unit: string;
  factor: string;
  price: string;
  discount: string;
  /** The discount was a member card's. */
  byCard: 0 | 1;
  /** It was sold before the list price last changed. */
  lapsed: 0 | 1;
  /** On a purchase, text that sorts as the documents do in time. */
  turn: string | null;
  /** Both are null where the line had no rate, and its price is then of neither kind. */
  taxIncluded: 0 | 1 | null;
  taxPercent: string | null;
  /** The day of its document. Null until a copy from an older release has been pulled again. */
  date: string | null;
}

/** By product id. */
export type LastPrices = Readonly<Record<string, readonly LastPrice[]>>;

/** There are several times as many of these as products, so they travel without field names. */
const packedPrice = z
  .tuple([
    text,
    text,
    text,
    text.nullable(),
    text,
    flag,
    flag,
    text.nullable(),
    flag.nullable(),
    text.nullable(),
    text,
  ])
  .describe(
    'productId, unit, factor, price, discount, byCard, lapsed, turn, taxIncluded and taxPercent if the line had a rate, and date. The price is null once voids have left none',
  );

/** A pull counts this many last prices as one row. */
export const PRICES_PER_ROW = 4;

export const partnerPrices = z.object({
  type: z.enum(DOCUMENT_TYPES),
  partnerId: text.nullable(),
  lines: z.array(packedPrice),
});
export type PartnerPrices = z.output<typeof partnerPrices>;

/** The units of a product whose list price changed. */
export const repricing = z.object({productId: text, units: z.array(text)});
export type Repricing = z.output<typeof repricing>;

/** Giving a product a wholesale price beside its retail price changes nothing that it sold at. */
export const repricedUnits = (before: Product, after: Product) =>
  unitsOf(before)
    .filter(was => {
      const pack = findUnit(after, was.unit);
      if (!pack) return true;
      const retail = packPrice(before, was, 'retailPrice');
      const wholesale = packPrice(before, was, 'wholesalePrice');
      return (
        retail !== packPrice(after, pack, 'retailPrice') ||
        (wholesale !== packPrice(after, pack, 'wholesalePrice') &&
          (isZero(retail) || !isZero(wholesale)))
      );
    })
    .map(({unit}) => unit);
