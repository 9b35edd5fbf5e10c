import {z} from 'zod';
import {summedByBatch} from '../batches/batch';
import {invalid} from '../checks/refusal';
import {
  dec,
  fits,
  fixed,
  isZero,
  ONE,
  PLACES,
  quotient,
  sum,
  ZERO,
} from '../numbers/decimal';
import {CODE_PREFIXES} from '../records/generatedCodes';
import {
  productRules,
  type ProductChanges,
  type WholeProduct,
} from '../records/products';
import {codeKey, withChanges} from '../records/rules';
import {MOST_PACKS, newProduct, type Product} from '../records/schemas';
import {barcodeKey} from '../text/barcode';
import type {Language} from '../text/languages';
import {batchIn, inBatch} from './batches';
import type {Cells, Column} from './cells';
import {parseRest} from './faults';
import {PACK_FIELDS} from './fields';
import type {FileFacts, Importer, Opening} from './importer';
import {wordsKey} from './wordsKey';
import type {Mentions} from './mentions';
import {onePrice, type Prices} from './prices';
import {mentionsIn, resolveMentions} from './productMentions';
import {LeftOut} from './remarks';
import {isRetyped} from './retyping';
import {PARENT, PIECES, SERVICE, SINGLE} from './values';
import {gistOf} from './vocabulary';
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

/** Some programs give the colour and the size together, as "Red;XL", and again one by one. */
function specOf(cells: Cells) {
  const parts = cells.texts('spec');
  const isNew = (part: string, nth: number) =>
    !parts.slice(0, nth).some(earlier => earlier.split(';').includes(part));
  return parts.filter(isNew).join(' ') || undefined;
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
    const size = () => cells.figureAt(factor, PLACES.qty, PIECES);
    return {
      unit: cells.textAt(unit),
      factor: unit ? size() : cells.minor(size),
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

/** The count's word in a price such as `2.00/kg` or `2.00 each`. */
const PER_UNIT = /(?<=\d)\s*(\/\s*[\p{L}-]+|each|ea)\.?$/iu;

/** The cost of one unit. `count` is the column that says how many the file's cost is for. */
function costOf(cells: Cells, cost?: string, count?: Column) {
  const units = cost && cells.figureAt(count, PLACES.qty, PIECES);
  if (!count || !units || units === '0' || units === '1') return cost;
  const each = quotient(dec(cost), dec(units), 'price').toFixed();
  cells.notes.push(cells.finding('divided', count, each));
  return each;
}

const stockOf = (cells: Cells, cost?: string) =>
  cells.columns('stock').flatMap((column): Opening | [] => {
    const figure = cells.figureAt(column, PLACES.qty, PIECES);
    const place = column.place ?? cells.text('warehouse');
    const worth = cells
      .columns('stockValue')
      .find(other => other.place === column.place);
    const value = cells.figureAt(worth, PLACES.value);
    if (value && !isZero(value) && worth && isZero(figure ?? ZERO))
      cells.fault('value_without_stock', worth);
    if (!figure && !place) return [];
    // Checked here, so that the fault drops only its own row, and not the product's rows for other warehouses.
    if (
      worth &&
      value &&
      dec(figure ?? ZERO)
        .times(value)
        .lt(ZERO)
    )
      cells.fault('invalid', worth);
    return {
      field: 'stock',
      figure: figure ?? '0',
      place: place ?? '',
      value:
        value ??
        (cost &&
          dec(figure ?? ZERO)
            .times(cost)
            .toFixed()),
    };
  });

function reader({
  language,
  layout,
  ratesMeantBy,
  defaultTaxRateId,
  prices,
  today,
}: FileFacts) {
  // Only an item's first row says these. Its other variants follow under the same handle.
  const items = new Map<
    string | undefined,
    {name?: string; unit?: string; active?: boolean; mentions?: Mentions}
  >();

  const costSays = (word: string) =>
    layout.costPrice?.some(({heading}) =>
      gistOf(heading).meanings.includes(word),
    );
  // A stock report's average cost says what the stock is worth, and is no new cost price.
  const costIsAverage = costSays('average');
  const [costCount] =
    layout.costQty ?? (costSays('pack') ? layout.packFactor : undefined) ?? [];

  return (cells: Cells, section: string) => {
    const handle = cells.text('handle');
    const stated = {
      name: cells.text('name'),
      unit: cells.text('unit'),
      active: cells.active(),
    };
    const own = mentionsIn(cells, section);
    if (handle && stated.name) items.set(handle, {...stated, mentions: own});
    const inherited = !stated.name && items.get(handle)?.mentions;
    const mentions = inherited ? withChanges(inherited, own) : own;
    const {name, unit, active} = stated.name
      ? stated
      : withChanges(items.get(handle) ?? {}, stated);
    const type = cells.text('kind')?.toLowerCase() ?? '';
    if (PARENT.test(type)) throw new LeftOut({code: 'parent', value: name});
    // A web shop names its variants itself, and gives its other products options too.
    const isNamed = SINGLE.test(type) || (type && name?.includes(' - '));
    const variant = isNamed ? '' : variantOf(cells);
    const code = cells.code('code');
    const barcode = cells.code('barcode');
    // Shopify gives each further picture of an item a row, and Loyverse each further part.
    const followsItem = handle ? items.has(handle) : items.size > 0;
    const namesNothing = !(stated.name || variant || code || barcode);
    if (followsItem && namesNothing && cells.faults.length === 0)
      throw new LeftOut({code: 'not_a_record'});

    const price = (field: keyof Prices, places: number) =>
      onePrice(cells.figures(field, places, PER_UNIT), prices, cells.notes);
    const {fields, problems} = parseRest(productRow, {
      code,
      barcode,
      name: name && variant ? `${name} - ${variant}` : name,
      unit,
      spec: specOf(cells),
      shelf: cells.label('shelf', 'code'),
      costPrice: costOf(cells, price('costPrice', PLACES.price), costCount),
      retailPrice: price('retailPrice', PLACES.amount),
      wholesalePrice: price('wholesalePrice', PLACES.amount),
      minStock: limitOf(cells, 'minStock'),
      maxStock: limitOf(cells, 'maxStock'),
      packs: packsOf(cells, language),
    });
    const {costPrice} = fields;
    const dated = cells.yesOrNo('dated');
    const batch = dated === false ? undefined : batchIn(cells, today);
    const openings = stockOf(cells, costPrice).map(opening =>
      batch ? inBatch(cells, opening, batch) : opening,
    );
    const service = cells.yesOrNo('service');
    const isStockless = [
      fields.minStock,
      fields.maxStock,
      ...openings.map(({figure}) => figure),
    ].every(qty => !qty || isZero(qty));
    // Other programs give a service zeros for its stock and limits.
    const isService = isStockless && (service ?? SERVICE.test(type));
    if (isService) fields.minStock = fields.maxStock = undefined;
    return {
      changes: Object.assign(fields, {
        active,
        service,
        dated: dated ?? (batch && !isService ? true : undefined),
        taxRateId: cells.taxRateId(ratesMeantBy),
        costPrice: costIsAverage ? undefined : costPrice,
      }),
      ifNew: {
        ...(costIsAverage && {costPrice}),
        ...(isService && {service: true}),
        ...(!layout.taxRateId && {taxRateId: defaultTaxRateId}),
      },
      mentions,
      openings,
      problems,
    };
  };
}

/** Undefined, which is no change, where the two are one value written in two ways. */
const unlessSame = (
  keyOf: (text: string) => string,
  given?: string | null,
  stored?: string | null,
) =>
  given && keyOf(given) !== keyOf(stored ?? '') && !isRetyped(given, stored)
    ? given
    : undefined;

type Packs = NonNullable<ProductChanges['packs']>;

/** A file changes the packs that it names, and leaves the others. */
function mergePacks(stored: Packs, given: Packs) {
  const twinIn = (packs: Packs, {unit}: Packs[number]) =>
    packs.find(pack => codeKey(pack.unit) === codeKey(unit));
  const packs = [
    ...stored.map(pack => {
      const twin = twinIn(given, pack);
      const barcode = unlessSame(barcodeKey, twin?.barcode, pack.barcode);
      return withChanges(pack, {...twin, unit: pack.unit, barcode});
    }),
    ...given.filter(pack => !twinIn(stored, pack)),
  ];
  if (packs.length > MOST_PACKS) throw invalid({packUnit: 'too_many'});
  return packs;
}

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
      detail: wordsKey(spec).replaceAll(' ', ''),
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
    forStored(changes, stored, ledgerBalances) {
      const unit = unlessSame(codeKey, changes.unit, stored.unit);
      if (unit && ledgerBalances.some(({traded, ordered}) => traded || ordered))
        throw new LeftOut({
          code: 'unit_in_use',
          value: unit,
          other: stored.unit,
        });
      if (
        (changes.service ?? stored.service) !== stored.service &&
        ledgerBalances.some(({traded, present}) => traded || !isZero(present))
      )
        throw new LeftOut({code: 'service_in_use'});
      return {
        ...changes,
        unit,
        code: unlessSame(codeKey, changes.code, stored.code),
        barcode: unlessSame(barcodeKey, changes.barcode, stored.barcode),
        packs: changes.packs && mergePacks(stored.packs, changes.packs),
      };
    },
    resolve: resolveMentions,
    open(opening, {costPrice, service}) {
      const qty = dec(opening.figure);
      if (service && !isZero(qty)) throw invalid({stock: 'has_no_stock'});
      const value = fixed(opening.value ?? qty.times(costPrice), 'value');
      if (!fits(qty, 'qty')) throw invalid({stock: 'too_large'});
      if (!fits(value, 'value')) throw invalid({stockValue: 'too_large'});
      if (qty.times(value).lt(ZERO)) throw invalid({stockValue: 'invalid'});
      if (!opening.batches) return {...opening, value};
      const batches = summedByBatch(opening.batches);
      if (batches.length > 0 && qty.lt(sum(batches, batch => batch.qty)))
        throw invalid({stock: 'negative'});
      return {...opening, value, batches};
    },
  };
