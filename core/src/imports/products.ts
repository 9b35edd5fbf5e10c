import {z} from 'zod';
import {invalid, parseOrRefuse} from '../api/errors';
import {MOST_PACKS, newProduct, type Product} from '../api/records';
import {dec, fits, fixed, ONE, PLACES, sum, ZERO} from '../numbers/decimal';
import {CODE_PREFIXES} from '../records/madeUpCodes';
import {
  productRules,
  type ProductChanges,
  type WholeProduct,
} from '../records/products';
import {codeKey, withChanges} from '../records/rules';
import {barcodeKey} from '../text/barcode';
import type {Language} from '../text/languages';
import type {Cells} from './cells';
import {PACK_FIELDS} from './fields';
import type {Importer, Opening, Source} from './importer';
import {LeftOut} from './remarks';
import {WORDS} from './wording';

const productRow = z.compile(newProduct.partial());

/** What Shopify and Square call the only variant of an item that has none. */
const NO_VARIANT = /^(default title|regular)$/i;

function variantOf(cells: Cells) {
  // Square gives the options one by one, and again as "Small, Red".
  const options = cells.texts('variant').flatMap(text => text.split(', '));
  const variant = [...new Set(options)].join(' / ');
  return NO_VARIANT.test(variant) ? '' : variant;
}

/** Warnings compare the total across warehouses, so the shops' limits add up. */
function limitOf(cells: Cells, field: 'minStock' | 'maxStock') {
  const limits = cells
    .columns(field)
    .flatMap(column => cells.figureAt(column, PLACES.qty) ?? []);
  return limits.length > 1 ? sum(limits, limit => limit).toFixed() : limits[0];
}

function packsOf(cells: Cells, language: Language) {
  const count = Math.max(
    ...PACK_FIELDS.map(field => cells.columns(field).length),
  );
  if (count === 0) return undefined;
  const packs = Array.from({length: count}, (_, nth) => {
    const [unit, factor, barcode, retailPrice, wholesalePrice] =
      PACK_FIELDS.map(field => cells.columns(field)[nth]);
    return {
      unit: cells.textAt(unit),
      factor: cells.figureAt(factor, PLACES.qty),
      barcode: cells.codeAt(barcode),
      retailPrice: cells.figureAt(retailPrice, PLACES.amount),
      wholesalePrice: cells.figureAt(wholesalePrice, PLACES.amount),
    };
  })
    .filter(
      ({factor, ...rest}) =>
        Object.values(rest).some(Boolean) || ONE.lt(factor ?? ZERO),
    )
    .map(pack => ({...pack, unit: pack.unit ?? WORDS[language].usualPack}));
  return packs.length > 0 ? packs : undefined;
}

const stockOf = (cells: Cells) =>
  cells.columns('stock').flatMap((column): Opening | [] => {
    const figure = cells.figureAt(column, PLACES.qty);
    const place = column.place ?? cells.text('warehouse');
    if (!figure && !place) return [];
    const worth = cells
      .columns('stockValue')
      .find(other => other.place === column.place);
    return {
      field: 'stock',
      figure: figure ?? '0',
      place: place ?? '',
      value: cells.figureAt(worth, PLACES.value),
    };
  });

function reader({language}: Source) {
  // Only an item's first row says these. Its other variants follow under the same handle.
  const items = new Map<
    string | undefined,
    {name?: string; unit?: string; active?: boolean}
  >();

  return (cells: Cells) => {
    const handle = cells.text('handle');
    const stated = {
      name: cells.text('name'),
      unit: cells.text('unit'),
      active: cells.active(),
    };
    if (handle && stated.name) items.set(handle, stated);
    const {name, unit, active} = stated.name
      ? stated
      : withChanges(items.get(handle) ?? {}, stated);
    const variant = variantOf(cells);
    const code = cells.code('code');
    const barcode = cells.code('barcode');
    // Shopify gives each further picture of an item a row, and Loyverse each further part.
    const followsItem = handle ? items.has(handle) : items.size > 0;
    if (followsItem && !(stated.name || variant || code || barcode))
      throw new LeftOut({code: 'not_a_record'});

    const fields = parseOrRefuse(productRow, {
      code,
      barcode,
      name: name && variant ? `${name} - ${variant}` : name,
      unit,
      spec: cells.joined('spec', ' '),
      costPrice: cells.figure('costPrice', PLACES.price),
      retailPrice: cells.figure('retailPrice', PLACES.amount),
      wholesalePrice: cells.figure('wholesalePrice', PLACES.amount),
      minStock: limitOf(cells, 'minStock'),
      maxStock: limitOf(cells, 'maxStock'),
      packs: packsOf(cells, language),
    });
    return {changes: Object.assign(fields, {active}), openings: stockOf(cells)};
  };
}

type Packs = NonNullable<ProductChanges['packs']>;

/** A file changes the packs that it names, and leaves the others. */
function mergePacks(stored: Packs, given: Packs) {
  const twinIn = (packs: Packs, {unit}: Packs[number]) =>
    packs.find(pack => codeKey(pack.unit) === codeKey(unit));
  const packs = [
    ...stored.map(pack =>
      withChanges(pack, {...twinIn(given, pack), unit: pack.unit}),
    ),
    ...given.filter(pack => !twinIn(stored, pack)),
  ];
  if (packs.length > MOST_PACKS) throw invalid({packUnit: 'too_many'});
  return packs;
}

/** Undefined, which is no change, where the two are one value written in two ways. */
const unlessSame = (
  keyOf: (text: string) => string,
  given?: string | null,
  stored?: string | null,
) => (given && keyOf(given) !== keyOf(stored ?? '') ? given : undefined);

export const productImporter: Importer<WholeProduct, Product, ProductChanges> =
  {
    rules: productRules,
    nameField: 'name',
    codes: {field: 'code', prefix: CODE_PREFIXES.product},
    reader,
    identify: ({code, barcode, name, spec}) => ({
      code,
      barcode,
      name,
      detail: spec,
    }),
    keys: {
      code: ({code}) => (code ? [codeKey(code)] : []),
      barcode: product =>
        [product, ...(product.packs ?? [])].flatMap(({barcode}) =>
          barcode ? barcodeKey(barcode) : [],
        ),
    },
    forNew: (changes, {newCode, language}) => ({
      ...changes,
      code: changes.code ?? newCode(),
      unit: changes.unit ?? WORDS[language].usualUnit,
    }),
    forStored(changes, stored, {standings}) {
      const unit = unlessSame(codeKey, changes.unit, stored.unit);
      if (unit && standings.some(({traded}) => traded))
        throw new LeftOut({
          code: 'unit_in_use',
          value: unit,
          other: stored.unit,
        });
      return {
        ...changes,
        unit,
        code: unlessSame(codeKey, changes.code, stored.code),
        barcode: unlessSame(barcodeKey, changes.barcode, stored.barcode),
        packs: changes.packs && mergePacks(stored.packs, changes.packs),
      };
    },
    open(opening, {costPrice}) {
      const qty = dec(opening.figure);
      const value = fixed(opening.value ?? qty.times(costPrice), 'value');
      if (!fits(qty, 'qty')) throw invalid({stock: 'too_large'});
      if (!fits(value, 'value')) throw invalid({stockValue: 'too_large'});
      if (qty.times(value).lt(ZERO)) throw invalid({stockValue: 'invalid'});
      return {...opening, value};
    },
  };
