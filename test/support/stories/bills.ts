// What a document comes to, with its tax and freight. Like the model, it shares no code with the product.
import {amountOf, CENT, divide, millionths, sumOf, UNIT} from './arithmetic';
import {cast, isService, unitsOf} from './records';

/** Splits cents by weight. The odd ones go to the largest remainders, and among equals to the first. */
function split(whole, weights) {
  const all = sumOf(weights);
  if (all === 0n) return weights.map(() => 0n);
  const exact = weights.map(weight => (whole / CENT) * weight);
  const parts = exact.map(figure => (figure / all) * CENT);
  const queue = [...exact.keys()].sort((a, b) =>
    Number((exact[b] % all) - (exact[a] % all)),
  );
  while (sumOf(parts) < whole) parts[queue.shift()] += CENT;
  return parts;
}

function rateOf({taxRateId, productId, categoryId, price}, partnerId) {
  if (!price && !categoryId) return undefined;
  const {partners, products, categories} = cast;
  const rate =
    taxRateId ??
    partners[partnerId]?.taxRateId ??
    (products[productId] ?? categories[categoryId]).taxRateId;
  return rate === 'none' ? undefined : rate;
}

/** Completes lines that have their `worth` and `rate`. `taxOn` gives a rate's tax on the sum of its lines. */
export function withTax(ratedLines, taxIncluded, taxOn) {
  const lines = ratedLines.map(line => ({...line, net: line.worth, tax: 0n}));
  const taxes = {};
  for (const rate of new Set(lines.flatMap(line => line.rate ?? []))) {
    const own = lines.filter(line => line.rate === rate);
    const worths = own.map(line => line.worth);
    const worth = sumOf(worths);
    const tax = taxOn(rate, worth);
    taxes[rate] = {worth, tax, net: taxIncluded ? worth - tax : worth};
    split(tax, worths).forEach((share, at) => {
      own[at].tax = share;
      if (taxIncluded) own[at].net -= share;
    });
  }
  const [net, tax] = [sumOf(lines, 'net'), sumOf(lines, 'tax')];
  return {lines, taxes, net, tax, total: net + tax};
}

/** The figures of any document but a linked return. */
export function billOf({lines, partnerId, taxIncluded, taxes = []}, taxed) {
  const rated = lines.map(line => ({
    ...line,
    worth: amountOf(line),
    rate: taxed ? rateOf(line, partnerId) : undefined,
  }));
  return withTax(rated, taxIncluded, (rate, worth) => {
    const stated = taxes.find(({taxRateId}) => taxRateId === rate);
    if (stated) return millionths(stated.tax);
    const percent = millionths(cast.taxRates[rate].percent);
    const whole = 100n * UNIT + (taxIncluded ? percent : 0n);
    return divide(worth * percent, whole * CENT) * CENT;
  });
}

/** A bill's lines of goods, each with the `freight` that it bears if the bill is a purchase. */
export function goodsOf({lines}) {
  const goods = lines.filter(line => line.productId && !isService(line));
  const areFree = sumOf(goods, 'net') === 0n;
  const shares = split(
    sumOf(lines.filter(isService), 'net'),
    goods.map(line => (areFree ? unitsOf(line) : line.net)),
  );
  return goods.map((line, at) => ({...line, freight: shares[at]}));
}
