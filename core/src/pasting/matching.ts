import {withoutZeros} from '../imports/retyping';
import {basePack, unitsOf} from '../records/packs';
import {codeKey} from '../records/rules';
import type {Pack, Product} from '../records/schemas';
import {barcodeKey} from '../text/barcode';
import {fold} from '../text/search';

export interface Goods {
  product: Product;
  pack: Pack;
}

/** Gives the function that finds what a row's codes and names may mean among those products. */
export function goodsMatcher(products: readonly Product[]) {
  const known = new Map<string, Goods[]>();
  function note(kind: string, key: string | undefined, goods: Goods) {
    if (key) known.set(kind + key, [...find(kind, key), goods]);
  }
  const find = (kind: string, key = '') => known.get(kind + key) ?? [];

  for (const product of products) {
    const single = {product, pack: basePack(product)};
    note('code', codeKey(product.code), single);
    note('digits', withoutZeros(product.code), single);
    note('name', fold(product.name), single);
    for (const pack of unitsOf(product)) {
      if (!pack.barcode) continue;
      note('barcode', barcodeKey(pack.barcode), {product, pack});
      note('digits', withoutZeros(pack.barcode), {product, pack});
    }
  }

  function meantBy(text: string) {
    // A spreadsheet makes 104 of 00104, so it may mean either.
    const coded = [
      ...find('barcode', barcodeKey(text)),
      ...find('code', codeKey(text)),
      ...find('digits', text),
    ];
    const all = coded.length > 0 ? coded : find('name', fold(text));
    const active = all.filter(({product}) => product.active);
    return active.length > 0 ? active : all;
  }

  return (names: readonly string[]): Goods[] => {
    const meanings = names.map(meantBy).filter(found => found.length > 0);
    const all = meanings.flat();
    const agreed = all.filter(({product}) =>
      meanings.every(found => found.some(one => one.product === product)),
    );
    const byProduct = new Map<Product, Goods>();
    for (const goods of agreed.length > 0 ? agreed : all) {
      // A pack's barcode says more than the product's name.
      const isPack = goods.pack.unit !== goods.product.unit;
      if (isPack || !byProduct.has(goods.product))
        byProduct.set(goods.product, goods);
    }
    return [...byProduct.values()];
  };
}

/** The product's unit of that name, in any letter case, or in the plural. */
export function unitCalled(product: Product, text: string) {
  const word = fold(text);
  return [word, word.replace(/s$/, ''), word.replace(/es$/, '')]
    .map(form => unitsOf(product).find(({unit}) => fold(unit) === form))
    .find(Boolean);
}
