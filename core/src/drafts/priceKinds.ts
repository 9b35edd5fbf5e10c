import {convertPrice} from '../documents/tax';
import {documentTypes, hasField, type DocumentType} from '../documents/types';
import {dec, fixed, isZero} from '../numbers/decimal';
import {isBuying} from '../prices/lastPrices';
import type {EntryConfig} from '../records/entryConfig';
import type {PriceField} from '../records/packs';
import type {Product} from '../records/schemas';
import type {Draft, GoodsLine} from './draft';
import {rateAmong, type PriceKinds, type TaxSetup} from './lineRates';

type Kind = Pick<Draft, 'taxIncluded'>;
type Rated = Pick<GoodsLine, 'taxRate'>;

export const listIncludesTax = (company: PriceKinds, field: PriceField) =>
  ({
    retailPrice: company.retailIncludesTax,
    wholesalePrice: company.wholesaleIncludesTax,
    costPrice: false,
  })[field];

/**
 * Whether a new draft's prices include tax. A supplier's invoice lists goods
 * before tax, while an expense or other income is entered as the money paid.
 */
export function startsTaxIncluded(
  type: DocumentType,
  source: EntryConfig['priceSource'],
  company: PriceKinds,
) {
  if (documentTypes[type].line !== 'priced')
    return hasField(type, 'taxIncluded');
  const field = source === 'wholesale' ? 'wholesalePrice' : 'retailPrice';
  return !isBuying(type) && listIncludesTax(company, field);
}

/** The percent of tax that a line's price holds. */
export const taxInPrice = ({taxIncluded}: Kind, {taxRate}: Rated) =>
  taxIncluded && taxRate ? taxRate.percent : '0';

/** A price that holds one percent of tax, as the price of the same net that holds another. */
export function holdingTax(price: string, held: string, wanted: string) {
  if (dec(held).eq(wanted)) return price;
  const net = convertPrice(price, held, false);
  if (isZero(wanted)) return net;
  const gross = convertPrice(net, wanted, true);
  // A shelf price that lost its tax comes back as it was, and not 0.0001 off.
  const inCents = fixed(fixed(gross, 'amount'), 'price');
  return convertPrice(inCents, wanted, false) === net ? inCents : gross;
}

/** One of a product's own prices, as that line would state it. */
export function listPriceOn(
  draft: Kind,
  line: Rated,
  listed: {product: Product; field: PriceField; price: string},
  setup: TaxSetup | undefined,
) {
  if (!setup) return listed.price;
  const rate = rateAmong(setup.rates, listed.product.taxRateId) ?? line.taxRate;
  const held =
    rate && listIncludesTax(setup.company, listed.field) ? rate.percent : '0';
  return holdingTax(listed.price, held, taxInPrice(draft, line));
}

export const withPricesHolding = (
  line: GoodsLine,
  held: string,
  wanted: string,
): GoodsLine => ({
  ...line,
  price: holdingTax(line.price, held, wanted),
  listPrice: line.listPrice && holdingTax(line.listPrice, held, wanted),
  lastPaid: line.lastPaid && holdingTax(line.lastPaid, held, wanted),
  offered: line.offered && {
    ...line.offered,
    steps: line.offered.steps.map(step => ({
      ...step,
      price: holdingTax(step.price, held, wanted),
    })),
  },
});

/** Converts every price that the app filled in. A typed figure was read off something, and stays. */
export function setTaxIncluded(draft: Draft, taxIncluded: boolean): Draft {
  if (taxIncluded === draft.taxIncluded || draft.source) return draft;
  const lines = draft.lines.map(line =>
    line.taxRate && !line.priceTyped
      ? withPricesHolding(
          line,
          taxInPrice(draft, line),
          taxInPrice({taxIncluded}, line),
        )
      : line,
  );
  return {...draft, taxIncluded, lines};
}
