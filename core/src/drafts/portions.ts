import {documentTypes, type DocumentType} from '../documents/types';
import {dec} from '../numbers/decimal';
import {basePack, findUnit} from '../records/packs';
import type {Pack, Product} from '../records/schemas';
import {usualUnit} from '../records/usualUnits';
import type {UsualLine} from '../usuals/usual';
import type {Draft} from './draft';
import {addLine, changeLine, isCount} from './lines';
import {withOwnFigures} from './ownFigures';
import type {Pricing} from './prices';

/** So much of a product, in one of its units. */
export interface Portion<Goods extends Product = Product> {
  product: Goods;
  pack: Pack;
  qty: string;
}

/** A usual as it can be had today: without what is deactivated, and in single units where a pack is gone. */
export function usualPortions<Goods extends Product>(
  lines: readonly UsualLine[],
  products: readonly Goods[],
) {
  const byId = new Map(products.map(product => [product.id, product]));
  return lines.flatMap(
    ({productId, unit, factor, qty}): Portion<Goods> | [] => {
      const product = byId.get(productId);
      if (!product?.active) return [];
      const pack = findUnit(product, unit);
      if (pack) return {product, pack, qty};
      const singles = dec(qty).times(factor).round(3).toString();
      return {product, pack: basePack(product), qty: singles};
    },
  );
}

/** A product that is on the draft already keeps the quantity that it was given. */
export function notOn({lines}: Draft, portions: readonly Portion[]) {
  const entered = new Set(lines.map(line => line.productId));
  return portions.filter(({product}) => !entered.has(product.id));
}

export const setQty = (draft: Draft, lineId: string, qty: string) =>
  changeLine(draft, lineId, line => withOwnFigures(line, {qty}));

export const addPortions = (
  draft: Draft,
  portions: readonly (Portion & {lineId: string})[],
  pricing: Pricing,
) =>
  portions.reduce(
    (sofar, portion) =>
      setQty(addLine(sofar, portion, pricing), portion.lineId, portion.qty),
    draft,
  );

/** A count is filled from its warehouse, and a linked return from its source. */
export const takesQuickEntry = ({type, source}: Draft) =>
  Boolean(documentTypes[type].stock) && !isCount(type) && !source;

/**
 * The unit in which a product is offered: the partner's own, else its usual
 * one, else a pack of the name that was last chosen for another product.
 */
export function unitOffered(
  product: Product,
  type: DocumentType,
  {theirs, lastChosen}: {theirs?: Pack; lastChosen?: string},
) {
  const usual = usualUnit(product, type);
  if (theirs || usual.unit !== product.unit) return theirs ?? usual;
  return findUnit(product, lastChosen) ?? usual;
}
