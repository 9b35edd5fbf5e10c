import {Refusal} from '../checks/refusal';
import type {Day} from '../dates/calendar';
import {usualRate, type PriceKinds} from '../drafts/lineRates';
import {dec, fixed, isZero, ONE} from '../numbers/decimal';
import type {Pricing} from '../prices/pricing';
import {
  afterDiscount,
  breaksOf,
  saleIncludesTax,
  salePrice,
  type PricedProduct,
} from '../prices/salePrice';
import {packName, unitsOf} from '../records/packs';
import type {Pack, Product} from '../records/schemas';
import {percentText} from '../slips/taxRows';
import {
  present,
  type PrintedTable,
  type Printout,
  type TableCell,
} from './printout';
import {partyOf, type PartyDetails, type PrintoutWording} from './wording';

export const MOST_LISTED_PRODUCTS = 5000;
/** Each pack and break is a price. Laying out many more would keep other companies’ PDFs waiting. */
const MOST_LISTED_PRICES = 20_000;

export const priceListTooLong = (limit: number, what: 'products' | 'prices') =>
  new Refusal(
    'price_list_too_long',
    `A price list’s PDF holds up to ${limit} ${what}. Choose a group.`,
    {limit},
  );

export function requireFewEnoughPrices({lines: {rows}}: Printout) {
  const prices = rows.reduce(
    (all, row) => all + (row.find(Array.isArray)?.length ?? 0),
    0,
  );
  if (prices > MOST_LISTED_PRICES)
    throw priceListTooLong(MOST_LISTED_PRICES, 'prices');
}

/** A row cannot be split between pages, so a product with more prices than this takes several. */
const MOST_IN_A_ROW = 20;

/** It has no cost, so none can be printed. */
export type ListedProduct = PricedProduct &
  Pick<Product, 'code' | 'name' | 'spec'>;

type ListPricing = Pricing & {company: PriceKinds};

export interface PriceListFigures {
  /** The list's name, or the customer's. */
  name: string;
  customer?: PartyDetails;
  date: Day;
  pricing: ListPricing;
  /** The products in no group have no name. */
  groups: {name?: string; products: ListedProduct[]}[];
}

/** The least that reaches a break: any quantity of the product's own unit, or whole packs. */
function leastReaching(fromQty: string, {factor}: Pack) {
  if (ONE.eq(factor)) return dec(fromQty);
  const loose = dec(fromQty).mod(factor);
  const whole = dec(fromQty).minus(loose).div(factor);
  return isZero(loose) ? whole : whole.plus(ONE);
}

/** What one of each unit costs after any discount, and each larger quantity from which it costs something else. */
function priceSteps(pricing: ListPricing, product: PricedProduct) {
  const breaks = breaksOf(pricing, product.id);
  return unitsOf(product).flatMap(pack => {
    const larger = breaks
      .map(fromQty => leastReaching(fromQty, pack))
      .filter(qty => qty.gt(ONE));
    return [ONE, ...larger]
      .map(least => {
        const qty = least.toFixed();
        const offer = salePrice(pricing, {product, unit: pack.unit, qty});
        return {pack, qty, price: fixed(afterDiscount(offer), 'price')};
      })
      .filter(
        ({price}, index, steps) =>
          !isZero(price) && price !== steps[index - 1]?.price,
      );
  });
}

/** A list's or a customer's prices as full pages. A product with no price is left out. */
export function priceListPrintout(
  {name, customer, date, pricing, groups}: PriceListFigures,
  wording: PrintoutWording,
): Printout {
  const {company, language, words, report, format, taxName} = wording;
  const listed = groups
    .map(group => ({
      ...group,
      products: group.products
        .map(product => ({
          ...product,
          steps: priceSteps(pricing, product),
          rate: usualRate(pricing.tax, product),
        }))
        .filter(({steps}) => steps.length > 0),
    }))
    .filter(({products}) => products.length > 0);
  const all = listed.flatMap(({products}) => products);
  const taxed = all.some(({rate}) => rate && !isZero(rate.percent));
  const hasBreaks = all.some(({steps}) => steps.some(({qty}) => qty !== '1'));

  function rowsOf({name, code, spec, steps, rate}: (typeof all)[number]) {
    const rows: TableCell[][] = [];
    for (let from = 0; from < steps.length; from += MOST_IN_A_ROW) {
      const some = steps.slice(from, from + MOST_IN_A_ROW);
      rows.push(
        present<TableCell>(
          code,
          present(name, spec).join(' · '),
          some.map(({pack}) => packName(pack, format)),
          hasBreaks &&
            some.map(({qty}) => (qty === '1' ? '' : `${format.qty(qty)}+`)),
          some.map(({price}) => format.price(price)),
          taxed && [rate ? percentText(rate.percent, wording) : ''],
        ),
      );
    }
    return rows;
  }

  const tables = listed.map(group => ({
    heading:
      group.name ?? (listed.length > 1 ? words.otherProducts : words.item),
    rows: group.products.flatMap(rowsOf),
  }));
  const taxNote = saleIncludesTax(pricing, company)
    ? words.pricesInclude(taxName)
    : words.pricesExclude(taxName);
  const terms = present(
    words.pricesIn(company.currency),
    taxed && taxNote,
  ).join(' ');

  return {
    language,
    title: words.priceList,
    subtitle: customer ? format.date(date) : name,
    company: partyOf(company, wording),
    partner: customer && {
      label: words.preparedFor,
      ...partyOf(customer, wording),
    },
    facts: customer
      ? []
      : [{label: report.subjects.date, value: format.date(date)}],
    preface: terms,
    lines: {
      columns: present<PrintedTable['columns'][number]>(
        {heading: words.code, kind: 'text'},
        {heading: words.item, kind: 'main'},
        {heading: words.unit, kind: 'text'},
        hasBreaks && {heading: words.buying, kind: 'figure'},
        {heading: words.price, kind: 'figure'},
        taxed && {heading: taxName, kind: 'figure'},
      ),
      rows: tables.flatMap(({rows}) => rows),
      parts: tables.map(({heading, rows}) => ({heading, rows: rows.length})),
    },
    totals: [],
    notes: [],
    blanks: [],
    footer: terms,
  };
}
