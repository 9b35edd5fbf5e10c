import {z} from 'zod';
import * as field from '../checks/fields';
import {dec, fixed, isZero, ONE, PLACES} from '../numbers/decimal';
import {goodsMatcher, unitCalled} from '../pasting/matching';
import {isBaseList, priceListName, type PriceList} from '../prices/priceLists';
import {
  specialPriceKey,
  type PriceHolder,
  type SpecialPrice,
} from '../prices/specialPrices';
import type {Pack, Product} from '../records/schemas';
import type {Language} from '../text/languages';
import {Cells, type Column, type Layout} from './cells';
import {parseRest, type Faults} from './faults';
import {
  customerMatcher,
  inUse,
  listMatcher,
  type NamedPartner,
} from './priceHolders';
import {LeftOut, type Finding} from './remarks';
import {isFilled, type Line} from './table';
import {PIECES} from './values';

export interface PriceRecords {
  products: readonly Product[];
  lists: readonly PriceList[];
  partners: readonly NamedPartner[];
  /** By `specialPriceKey`. */
  stored: ReadonlyMap<string, SpecialPrice>;
  /** Whether a price on that list, or on none, includes tax. */
  includesTax(list?: PriceList): boolean;
}

interface Holder extends PriceHolder {
  name: string;
  /** The list, or the customer's. */
  list?: PriceList;
}

/** One price that a row sets. */
export interface PlannedPrice {
  holderName: string;
  productName: string;
  before?: SpecialPrice;
  after: SpecialPrice;
}

export interface PriceRow {
  row: number;
  prices: PlannedPrice[];
  notes: Finding[];
}

const figures = z.object({price: field.price, fromQty: field.qty}).partial();

/** From how many of the product's own unit a row's prices hold. */
function fromQtyOf(cells: Cells, {factor}: Pack) {
  const units = cells.figure('fromUnits', PLACES.qty, PIECES);
  const qty = cells.figure('fromQty', PLACES.qty, /\+$/);
  // Lists write "from 1" for the price that always holds.
  const inUnits = qty && !ONE.eq(qty) ? dec(qty).times(factor) : '0';
  return fixed(units ?? inUnits, 'qty');
}

/** Gives the function that reads a row as prices, or leaves it out. */
function rowReader(records: PriceRecords, language: Language, faults: Faults) {
  const goodsMeant = goodsMatcher(records.products);
  const listsCalled = listMatcher(records.lists);
  const customersCalled = customerMatcher(records.partners);
  const listsById = new Map(records.lists.map(list => [list.id, list]));

  function theOne<Item>(found: Item[], code: Finding['code'], value: string) {
    const [only, rival] = found;
    if (only && !rival) return only;
    throw new LeftOut({code: rival ? 'several_matches' : code, value});
  }

  function goodsOf(cells: Cells) {
    const names = [
      cells.code('code'),
      cells.code('barcode'),
      cells.text('name'),
    ].filter(name => name !== undefined);
    if (!names[0]) throw new LeftOut({code: 'no_product'});
    // The surest of them is enough, so that a renamed product is still found.
    const surest = goodsMeant([names[0]]);
    const {product, pack} = theOne(
      surest.length === 1 ? surest : goodsMeant(names),
      'unknown_product',
      names.join(' · '),
    );
    const unit = cells.text('unit');
    const named =
      unit &&
      (product.packs.find(own => own.unit === unit) ??
        unitCalled(product, unit));
    if (unit && !named)
      throw new LeftOut({
        code: 'unknown_unit',
        value: unit,
        other: product.name,
      });
    return {product, pack: named || pack};
  }

  /** A row's customer, or else the list that heads the column or that the row names. */
  function holderOf(cells: Cells, {heading}: Column): Holder {
    const heads = listsCalled(heading).length > 0;
    const customer = !heads && cells.text('customer');
    if (customer) {
      const found = inUse(customersCalled(customer, cells.phone()));
      const {id, name, priceListId} = theOne(
        found,
        'unknown_customer',
        customer,
      );
      return {
        priceListId: null,
        partnerId: id,
        name,
        list: listsById.get(priceListId ?? ''),
      };
    }
    const name = heads ? heading : cells.text('priceListId');
    if (!name) throw new LeftOut({code: 'no_holder'});
    const list = theOne(inUse(listsCalled(name)), 'unknown_list', name);
    return {
      priceListId: list.id,
      partnerId: null,
      name: priceListName(list, language),
      list,
    };
  }

  return (cells: Cells, row: number): PlannedPrice[] => {
    const {product, pack} = goodsOf(cells);
    const fromQty = fromQtyOf(cells, pack);
    const stated = cells.yesOrNo('taxIncluded');

    return cells.columns('price').flatMap(column => {
      const given = cells.figureAt(column, PLACES.price);
      if (!given) return [];
      const {name, list, ...holder} = holderOf(cells, column);
      if (isBaseList(holder.priceListId) && isZero(fromQty))
        throw new LeftOut({code: 'plain_price', value: name});
      const {
        fields: {price},
        problems,
      } = parseRest(figures, {price: given, fromQty});
      faults.addProblems(row, problems);
      if (!price) return [];

      const place = {
        ...holder,
        productId: product.id,
        unit: pack.unit,
        fromQty,
      };
      const before = records.stored.get(specialPriceKey(place));
      const kept = before && dec(before.price).eq(price) ? before : undefined;
      const taxIncluded =
        stated ?? kept?.taxIncluded ?? records.includesTax(list);
      return {
        holderName: name,
        productName: product.name,
        before,
        after: {...place, price, taxIncluded},
      };
    });
  };
}

/** The rows that can be accepted, no two of which set one price. The others become faults. */
export function readPriceRows(
  lines: Line[],
  records: PriceRecords,
  {
    layout,
    language,
    faults,
  }: {layout: Layout; language: Language; faults: Faults},
): PriceRow[] {
  const read = rowReader(records, language, faults);
  const rowOfKey = new Map<string, number>();

  const rows = faults.tryEach(lines, line => {
    const {row} = line;
    if (line.cells.filter(isFilled).length < 2)
      throw new LeftOut({code: 'not_a_record'});
    const cells = new Cells(layout, line);
    let prices: PlannedPrice[];
    try {
      prices = read(cells, row);
    } finally {
      for (const fault of cells.faults) faults.add(row, fault);
    }
    if (prices.length === 0 && !faults.has(row))
      faults.addProblems(row, {price: 'required'});

    for (const {after, productName} of faults.has(row) ? [] : prices) {
      const key = specialPriceKey(after);
      const other = rowOfKey.get(key);
      if (other)
        faults.add(row, {
          code: 'repeated_price',
          value: productName,
          other: String(other),
        });
      else rowOfKey.set(key, row);
    }
    return {row, prices, notes: cells.notes};
  });
  return rows.filter(({row}) => !faults.has(row));
}
