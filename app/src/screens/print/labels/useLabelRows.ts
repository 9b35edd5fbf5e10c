import {exactQty} from '@stockslip/core/documents/amounts';
import type {PostedDocument} from '@stockslip/core/documents/document';
import {enteredQty, isProductLine} from '@stockslip/core/documents/lines';
import {groupBy} from '@stockslip/core/collections/groups';
import {sum} from '@stockslip/core/numbers/decimal';
import {copiesFor} from '@stockslip/core/productLabels/label';
import {basePack, findUnit, unitsOf} from '@stockslip/core/records/packs';
import type {Pack, Product} from '@stockslip/core/records/schemas';
import {useMemo, useState} from 'react';
import {useProducts} from '../../../sync/useRecords';

/** A product whose labels are wanted. */
export interface Wanted {
  productId: string;
  /** Left out, it is the product's own. */
  unit?: string;
  /** What was bought. The copies follow it, in whichever unit, until they are set. */
  baseQty?: string;
  copies?: number;
}

export interface LabelRow {
  index: number;
  product: Product;
  pack: Pack;
  copies: number;
}

/** A document's goods, with the lines of one product and unit together. */
export function wantedFor({lines}: PostedDocument): Wanted[] {
  const goods = lines.filter(isProductLine).filter(line => !line.service);
  const alike = groupBy(goods, line => `${line.productId} ${line.unit}`);
  return [...alike.values()].map(same => ({
    productId: same[0].productId,
    unit: same[0].unit,
    baseQty: sum(same, line =>
      exactQty(enteredQty(line), line.factor),
    ).toFixed(),
  }));
}

export function useLabelRows(atFirst: Wanted[]) {
  const [wanted, setWanted] = useState(atFirst);
  const {data: products, error} = useProducts(
    wanted.map(({productId}) => productId),
  );

  const rows = useMemo(
    () =>
      products &&
      wanted.flatMap(({productId, unit, baseQty, copies}, index) => {
        const product = products[productId];
        if (!product) return [];
        const pack = findUnit(product, unit) ?? basePack(product);
        copies ??= baseQty ? copiesFor(baseQty, pack) : 1;
        return {index, product, pack, copies};
      }),
    [products, wanted],
  );

  const change = (index: number, changes: Partial<Wanted>) =>
    setWanted(all =>
      all.map((each, at) => (at === index ? {...each, ...changes} : each)),
    );

  /** A product that is there already comes again in its next unit, or else gains a copy. Gives its row's index. */
  function add(product: Product) {
    const own = rows?.filter(row => row.product.id === product.id) ?? [];
    const unused = unitsOf(product).find(
      ({unit}) => !own.some(({pack}) => pack.unit === unit),
    );
    const [first] = own;
    if (first && !unused) {
      change(first.index, {copies: first.copies + 1});
      return first.index;
    }
    setWanted(all => [...all, {productId: product.id, unit: unused?.unit}]);
    return wanted.length;
  }

  const oneOfEach = () =>
    setWanted(all =>
      all.map(each => (each.copies === 0 ? each : {...each, copies: 1})),
    );

  return {rows, error, change, add, oneOfEach};
}
