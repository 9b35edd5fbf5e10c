import type {GoodsLine} from '@stockslip/core/drafts/draft';
import {oncePerLine} from '@stockslip/core/drafts/oncePerLine';
import {productRules} from '@stockslip/core/records/products';
import {searchedForms} from '@stockslip/core/text/barcode';
import {searchedPinyin} from '@stockslip/core/text/pinyin';
import {searchText} from '@stockslip/core/text/search';
import {useCallback} from 'react';
import type {Catalogue} from '../../sync/catalogue';
import {useLiveRead} from '../../sync/useLiveRead';
import type {CatalogueTable} from '../../sync/writes';

const PRODUCTS: CatalogueTable[] = ['products'];

const textOf = oncePerLine(({name, code, barcodes}: GoodsLine) =>
  searchText(
    name,
    code,
    ...barcodes.flatMap(({barcode}) => searchedForms(barcode)),
  ),
);

async function readPinyin(catalogue: Catalogue, productIds: string[]) {
  const products = await catalogue.products(productIds);
  return new Map(
    [...products].map(([id, {name, pinyin}]) => [
      id,
      pinyin && searchedPinyin(name, pinyin),
    ]),
  );
}

/** Tells whether a search finds a line. Only pinyin needs the catalogue, which may be behind the order. */
export function useLineSearch(lines: GoodsLine[], query: string) {
  'use memo';
  const searching = query !== '';
  const {data: pinyin} = useLiveRead(
    PRODUCTS,
    useCallback(
      async (catalogue: Catalogue) =>
        searching
          ? readPinyin(
              catalogue,
              lines.map(line => line.productId),
            )
          : null,
      [searching, lines],
    ),
  );
  const queryForms = productRules.queryForms(query);

  return (line: GoodsLine) => {
    const holds = (word: string) =>
      textOf(line).includes(word) ||
      pinyin?.get(line.productId)?.includes(word);
    return queryForms.some(words => words.every(holds));
  };
}
