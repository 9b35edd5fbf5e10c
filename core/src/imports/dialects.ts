import type {ImportKind} from './fields';
import {headingKey, isKnownHeading} from './headings';

/** Where jshERP's own columns of a product end, which differs between its versions. */
const LAST_OF_JSHERP = ['状态', '批号', '备注'];
const UNUSED_OF_JSHERP =
  /^(基础重量|保质期|最低售价|期初成本价|序列号|仓位货架|扩展|自定义)/;

/** Whether a cell is a word, where a quantity might have stood. */
export const isWord = (example: string) => /^\p{L}{2}/u.test(example);

/** Makes the function that gives a plainer heading for a column whose meaning only the others give away. */
export function plainHeadings(kind: ImportKind, headings: string[]) {
  const keys = headings.map(headingKey);
  const has = (...wanted: string[]) => wanted.every(key => keys.includes(key));
  // jshERP ends a product's row with its stock in each warehouse, under that warehouse's bare name.
  const firstWarehouse = has('副条码', '最低售价', '状态')
    ? Math.max(...LAST_OF_JSHERP.map(key => keys.indexOf(key))) + 1
    : Infinity;

  return (index: number, example: string) => {
    const [heading = '', key = ''] = [headings[index], keys[index]];
    const mayBeWarehouse =
      heading &&
      /\d/.test(example) &&
      !isWord(example) &&
      !isKnownHeading(kind, key) &&
      !UNUSED_OF_JSHERP.test(key);
    if (index >= firstWarehouse && mayBeWarehouse) return `stock [${heading}]`;
    // In a stock ledger, the unit price is what the stock cost.
    if (key === '单价' && has('结存金额')) return 'cost';
    // Before it had a heading for them, jshERP listed card numbers as names.
    if (kind === 'cards' && key === '名称' && has('联系人')) return 'number';
    return heading;
  };
}

/** Zoho writes a credit limit of 0 for a customer who has none. Here, 0 allows no credit at all. */
export const zeroIsNoLimit = (headings: string[]) =>
  headings.map(headingKey).includes('customersubtype');
