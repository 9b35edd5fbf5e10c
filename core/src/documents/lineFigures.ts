import {
  dec,
  isZero,
  sum,
  ZERO,
  type Decimal,
  type DecimalSource,
} from '../numbers/decimal';
import {shareOut} from '../numbers/shareOut';
import {exactQty} from './amounts';
import type {RateTotal} from './tax';
import {documentTypes, type DocumentType} from './types';

export interface LineToPrice {
  /** With tax or without, as its document says. */
  amount: DecimalSource;
  taxRateId?: string | null;
  service?: boolean;
  qty?: string | null;
  factor?: string | null;
  categoryId?: string | null;
  /** On a receipt or payment. Left out, it is the document's own. */
  accountId?: string | null;
  memberCardId?: string | null;
}

/** What one line means to each of the books. */
export interface LineFigures {
  /** What is charged or credited for it, with tax. */
  billed: Decimal;
  /** What it counts as in sales, purchases, income or expenses. */
  net: Decimal;
  tax: Decimal;
  /** What it adds to the cost of goods when bought, with its share of any freight. Otherwise it is `net`. */
  stockCost: Decimal;
}

/** Each line's share of its rate's tax. */
function taxShares(lines: readonly LineToPrice[], taxes: readonly RateTotal[]) {
  const shares = lines.map(() => ZERO);
  for (const {taxRateId, tax} of taxes) {
    const places = [...lines.keys()].filter(
      at => lines[at]!.taxRateId === taxRateId,
    );
    const amounts = places.map(at => dec(lines[at]!.amount));
    shareOut(dec(tax), amounts).forEach((share, nth) => {
      shares[places[nth]!] = share;
    });
  }
  return shares;
}

/** Moves what services cost, such as freight, onto the goods: by amount, or by quantity if they are free. */
function landedCosts(lines: readonly LineToPrice[], nets: Decimal[]) {
  if (!lines.some(line => line.service)) return nets;
  const goods = nets.map((net, at) => (lines[at]!.service ? ZERO : net));
  const services = sum(nets, dec).minus(sum(goods, dec));
  const weights = goods.every(isZero)
    ? lines.map(({service, qty, factor}) =>
        service || !qty ? ZERO : exactQty(qty, factor),
      )
    : goods;
  return shareOut(services, weights).map((share, at) => share.plus(goods[at]!));
}

export function lineFigures(
  type: DocumentType,
  lines: readonly LineToPrice[],
  taxes: readonly RateTotal[],
  taxIncluded?: boolean,
): LineFigures[] {
  const shares = taxShares(lines, taxes);
  const nets = lines.map(({amount}, at) =>
    taxIncluded ? dec(amount).minus(shares[at]!) : dec(amount),
  );
  const costs =
    documentTypes[type].stock === 'buy' ? landedCosts(lines, nets) : nets;
  return nets.map((net, at) => {
    const tax = shares[at]!;
    return {billed: net.plus(tax), net, tax, stockCost: costs[at]!};
  });
}
