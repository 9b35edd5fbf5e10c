import {hasField} from '../documents/types';
import {unitOfLine} from '../records/packs';
import type {Category, Product} from '../records/schemas';
import {amended, eachAmended} from './amended';
import {withLines} from './breaks';
import type {Draft, GoodsLine, LineRate, MoneyLine} from './draft';
import {chosenRate, rateAmong, sameLineRate, usualRate} from './lineRates';
import {taxInPrice, withPricesHolding} from './priceKinds';
import {withSuggestedPrice, type PricedFor, type Pricing} from './prices';

/** A line at another rate. Unless its price was typed or is an order's, it keeps its net, so that an exempt customer is not charged the tax. */
function withTaxRate(
  draft: PricedFor,
  line: GoodsLine,
  taxRate: LineRate | null,
  product: Product | null | undefined,
  pricing: Pricing,
): GoodsLine {
  const rated = {...line, taxRate};
  if (
    line.priceTyped ||
    line.ordered ||
    taxRate?.percent === line.taxRate?.percent
  )
    return rated;
  const pack = product && unitOfLine(product, line);
  if (line.listPrice !== null && pack)
    return withSuggestedPrice(draft, rated, {product, pack}, pricing);
  // A price that bore no rate is of neither kind, and is taken as it is.
  return line.taxRate && line.taxRate.id !== taxRate?.id
    ? withPricesHolding(
        rated,
        taxInPrice(draft, line),
        taxInPrice(draft, rated),
      )
    : rated;
}

/** A rate chosen by hand stays when the partner or the product changes, unless it is the usual one. */
export function withChosenRate(
  draft: PricedFor,
  line: GoodsLine,
  taxRateId: string | null,
  product: Product | null | undefined,
  pricing: Pricing,
): GoodsLine {
  const {taxRate, followsRate} = chosenRate(pricing.tax, product, taxRateId);
  return {...withTaxRate(draft, line, taxRate, product, pricing), followsRate};
}

/** The records from which a draft's lines take their rates. */
export interface RatedRecords {
  products: ReadonlyMap<string, Product>;
  categories: readonly Category[];
  pricing: Pricing;
}

type Line = GoodsLine | MoneyLine;

/** Undefined where the line bears no tax, or this phone lacks its product or category. */
function usualRateOf(
  line: Line,
  {products, categories, pricing}: RatedRecords,
) {
  const subject =
    'productId' in line
      ? products.get(line.productId)
      : categories.find(({id}) => id === line.category?.id);
  return subject && usualRate(pricing.tax, subject);
}

/** Gives each line the rate that its partner, product or category has now, unless its rate was chosen by hand. */
export function withUsualRates(draft: Draft, records: RatedRecords): Draft {
  const {products, pricing} = records;
  if (draft.source || (draft.partner && !pricing.tax?.partner)) return draft;

  function dueRate(line: Line) {
    const current = rateAmong(pricing.tax?.rates, line.taxRate?.id);
    // A rate that this phone has not heard of came from one that knows better.
    if (line.taxRate && !current) return line.taxRate;
    const usual = line.followsRate ? usualRateOf(line, records) : undefined;
    const due = usual === undefined ? current : usual;
    return sameLineRate(due, line.taxRate) ? line.taxRate : due;
  }

  const lines = eachAmended(draft.lines, line => {
    const due = dueRate(line);
    return due === line.taxRate
      ? line
      : withTaxRate(draft, line, due, products.get(line.productId), pricing);
  });
  return amended(withLines(draft, lines), {
    moneyLines: eachAmended(draft.moneyLines, line =>
      amended(line, {taxRate: dueRate(line)}),
    ),
  });
}

/**
 * Follows a change to the records. What waited for a signal, or is being corrected,
 * has already happened: it keeps its rates, and follows only a mended percent.
 */
export function withRatesInStep(draft: Draft, records: RatedRecords): Draft {
  // An edit would take it out of Post all.
  if (draft.sendState !== 'unsent' && !draft.refusal) return draft;
  const happened = draft.waitingSince || draft.replaces;
  return withUsualRates(
    draft,
    happened ? {...records, products: new Map(), categories: []} : records,
  );
}

/**
 * A copy is new trade, and takes today's rates. A line keeps its own where the
 * records give none, and so does every line of a correction.
 */
export function withRatesOfCopy(copy: Draft, records: RatedRecords): Draft {
  if (copy.source || !hasField(copy.type, 'taxIncluded')) return copy;
  const rates = records.pricing.tax?.rates ?? [];

  function marked<Kind extends Line>(line: Kind): Kind {
    const usual = usualRateOf(line, records);
    const keepsOwn = copy.replaces
      ? usual?.id !== line.taxRate?.id
      : !usual &&
        rates.some(({id, active}) => active && id === line.taxRate?.id);
    return {...line, followsRate: !keepsOwn};
  }
  return withUsualRates(
    {
      ...copy,
      lines: copy.lines.map(marked),
      moneyLines: copy.moneyLines.map(marked),
    },
    records,
  );
}
