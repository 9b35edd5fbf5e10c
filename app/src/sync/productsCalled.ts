import {codeKey, sortName} from '@stockslip/core/records/rules';
import type {Product} from '@stockslip/core/records/schemas';
import {barcodeKey} from '@stockslip/core/text/barcode';
import {AMONG, readRecords, type Reader} from './reads';

/** The products with any of those codes, barcodes or names, in one query. A number also finds itself with zeros in front. */
export async function productsCalled(db: Reader, texts: readonly string[]) {
  const ways: [select: string, keys: string[]][] = [
    [
      'product_id from product_codes where key',
      texts.flatMap(text => [codeKey(text), barcodeKey(text)]),
    ],
    [
      `product_id from product_codes where ltrim(key, '0')`,
      texts.filter(text => /^\d+$/.test(text)),
    ],
    ['id from products where sort_key', texts.map(text => sortName(text))],
    // A Chinese name is sorted by its pinyin, which only the server knows.
    [
      `id from products where record ->> 'name'`,
      texts.filter(text => /\p{Script=Han}/u.test(text)),
    ],
  ];
  const used = ways.filter(([, keys]) => keys.length > 0);
  if (used.length === 0) return [];
  const ids = used.map(([select]) => `select ${select} ${AMONG}`);
  return readRecords<Product>(
    db,
    `select record from products where id in (${ids.join(' union ')})`,
    used.map(([, keys]) => JSON.stringify(keys)),
  );
}
