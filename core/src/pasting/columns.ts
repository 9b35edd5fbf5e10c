import {isFilled, textOf, type Line} from '../imports/table';
import {hasLetter, isFigure} from '../imports/values';
import {gistOf} from '../imports/vocabulary';

/** `nameOrUnit` is a column of words between the product and its quantity, with no heading to say which. */
export type PastedField =
  | 'code'
  | 'name'
  | 'nameOrUnit'
  | 'qty'
  | 'unit'
  | 'price'
  | 'discount'
  | BatchField;

export type BatchField = 'expiresOn' | 'lot';

type Fields = (PastedField | undefined)[];

const isAmount = (text: string) => isFigure(text.replace('%', ''));

const isPrice = (text: string) => isAmount(text) && /[.,]/.test(text);

/** The first that a heading has a word for decides, so "Unit price" is a price and "Product code" a code. */
const HEADINGS: [PastedField | undefined, meanings: string[]][] = [
  ['discount', ['discount']],
  [undefined, ['unrelated', 'value', 'min', 'max', 'size', 'category']],
  ['qty', ['qty']],
  [undefined, ['total', 'percent']],
  ['price', ['price', 'cost']],
  [undefined, ['tax']],
  ['price', ['rate']],
  ['code', ['barcode', 'code', 'sku', 'reference', 'id']],
  ['unit', ['unit', 'pack']],
  ['name', ['product', 'name', 'description']],
];

/** The words of an order or a count sheet, which no list of records has. */
const QTY = /^(counted|ordered|units|pcs|unidades|uds|contado|实盘数?量?)\.?$/i;
const DISCOUNT = /^(disc\b|desc\.? ?%|% ?d[ie]sc)/i;

const EXPIRY =
  /\b(exp|expir\w*|bbe?|bbd|best.before|use.by|cad|caduc\w*|venc\w*|consumo pref\w*)\b|到期|效期|失效/i;
const LOT = /\b(lot|batch|lote)\b|批号|批次/i;
/** With a day or without, but never what could be a price. */
const DATE =
  /^(\d\d?([/.-])\w{1,3}\2\d\d(\d\d)?|\d{4}([/.-])\d\d?\4\d\d?|\d\d?\/\d\d(\d\d)?)$/;

function fieldOf(heading: string) {
  if (EXPIRY.test(heading)) return 'expiresOn';
  if (LOT.test(heading)) return 'lot';
  if (QTY.test(heading)) return 'qty';
  if (DISCOUNT.test(heading)) return 'discount';
  const {meanings} = gistOf(heading);
  return HEADINGS.find(([, any]) =>
    any.some(meaning => meanings.includes(meaning)),
  )?.[0];
}

/** What each column holds, if that row is one of headings. */
export function fieldsByHeading({cells}: Line): Fields | undefined {
  const headings = cells.map(textOf);
  if (headings.some(isAmount)) return undefined;
  const fields = headings.map(fieldOf);
  const product = fields.findIndex(one => one === 'code' || one === 'name');
  const heading = headings[product];
  if (!heading) return undefined;
  // "Item 12" and "Gift label" are products.
  const sure = !/\d/.test(heading) && !gistOf(heading).hasUnknown;
  return sure || fields.includes('qty') ? fields : undefined;
}

/** With no headings, the product comes first, and the figures are its quantity, price and discount. A lot follows its date. */
export function fieldsByPlace(lines: Line[]): Fields {
  const width = Math.max(...lines.map(({cells}) => cells.length));
  const figures: PastedField[] = ['qty', 'price', 'discount'];
  const fields: Fields = [];

  for (let index = 0; index < width; index++) {
    const texts = lines
      .map(({cells}) => cells[index])
      .filter(isFilled)
      .map(textOf);
    const most = (test: (text: string) => boolean) =>
      texts.filter(test).length > texts.length / 2;
    const beforeQty = !fields.includes('qty');
    const words = beforeQty ? 'nameOrUnit' : 'unit';

    if (!fields.includes('code'))
      fields.push(texts.length > 0 ? 'code' : undefined);
    else if (most(text => DATE.test(text))) fields.push('expiresOn');
    else if (fields.at(-1) === 'expiresOn' && !beforeQty && !most(isPrice))
      fields.push('lot');
    // An empty column after the quantity is the unit's.
    else if (texts.length === 0 && fields.at(-1) === 'qty') fields.push('unit');
    else if (beforeQty && most(text => /^\d{8,}$/.test(text)))
      fields.push('code');
    else if (most(text => hasLetter(text) && !isAmount(text)))
      fields.push(fields.includes(words) ? undefined : words);
    else if (!beforeQty && most(text => text.includes('%')))
      fields.push(figures.splice(0).at(-1));
    else fields.push(figures.shift());
  }
  return fields;
}
