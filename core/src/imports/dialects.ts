import type {ImportKind} from './fields';
import {headingKey} from './headings';

/** Where jshERP's own columns of a product end, which differs between its versions. */
const LAST_OF_JSHERP = ['状态', '批号', '备注'];

/** The headings, with plainer ones in place of those whose meaning only the others give away. */
export function plainHeadings(kind: ImportKind, headings: string[]) {
  const keys = headings.map(headingKey);
  const has = (...wanted: string[]) => wanted.every(key => keys.includes(key));
  // jshERP ends a product's row with its stock in each warehouse, under that warehouse's bare name.
  const firstWarehouse = has('副条码', '最低售价', '状态')
    ? Math.max(...LAST_OF_JSHERP.map(key => keys.indexOf(key))) + 1
    : Infinity;

  return headings.map((heading, index) => {
    if (heading && index >= firstWarehouse) return `stock [${heading}]`;
    // In a stock ledger, the unit price is what the stock cost.
    if (keys[index] === '单价' && has('结存金额')) return 'cost';
    // Before it had a heading for them, jshERP listed card numbers as names.
    if (kind === 'cards' && keys[index] === '名称' && has('联系人'))
      return 'number';
    return heading;
  });
}

/** Zoho writes a credit limit of 0 for a customer who has none. Here, 0 allows no credit at all. */
export const zeroIsNoLimit = (headings: string[]) =>
  headings.map(headingKey).includes('customersubtype');
