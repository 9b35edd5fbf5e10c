import type {z} from 'zod';
import type {FieldProblems} from '../checks/problems';
import {dec} from '../numbers/decimal';
import {can} from '../roles/permissions';
import {barcodeKey, searchedForms} from '../text/barcode';
import {searchText, searchWords} from '../text/search';
import {barcodesOf, unitsOf} from './packs';
import {
  codeKey,
  uniqueKey,
  withChanges,
  type RecordRules,
  type WholeOf,
} from './rules';
import type {newProduct, Pack, Product} from './schemas';
import {settleUsualUnits, usualUnitProblems} from './usualUnits';

export type WholeProduct = WholeOf<Product>;
export type NewProduct = z.output<typeof newProduct>;
export type ProductChanges = Partial<NewProduct & {active: boolean}>;

const wholePacks = (packs: NonNullable<NewProduct['packs']>): Pack[] =>
  packs.map(pack => ({
    unit: pack.unit,
    factor: pack.factor,
    barcode: pack.barcode ?? null,
    retailPrice: pack.retailPrice ?? null,
    wholesalePrice: pack.wholesalePrice ?? null,
  }));

/** What is wrong between a product's fields, once each is right by itself. */
export function productProblems(fields: NewProduct) {
  const problems: FieldProblems = {};
  const {minStock, maxStock} = fields;
  if (minStock != null && maxStock != null && dec(maxStock).lt(minStock))
    problems.maxStock = 'below_minimum';
  if (fields.service && minStock != null) problems.minStock = 'has_no_stock';
  if (fields.service && maxStock != null) problems.maxStock = 'has_no_stock';
  if (fields.service && fields.dated) problems.dated = 'has_no_stock';
  if (!fields.packs?.length) return problems;

  const product = {...fields, packs: wholePacks(fields.packs)};
  const units = unitsOf(product).map(({unit}, index) => ({
    field: `packs.${index - 1}.unit`,
    key: codeKey(unit),
  }));
  for (const values of [units, barcodesOf(product)]) {
    const seen = new Set<string>();
    for (const {field, key} of values) {
      if (seen.has(key)) problems[field] = 'repeated';
      seen.add(key);
    }
  }
  return problems;
}

/**
 * Stock, costs and past lines are all counted in the product's own unit, so it
 * cannot change once a document has moved the product.
 */
export const UNIT_IN_USE: FieldProblems = {unit: 'in_use'};

/** A search is tried as words, and also as a barcode, which may be stored in a longer form. */
function productQueryForms(query: string) {
  const key = barcodeKey(query);
  return (key.includes(query.trim()) ? [query] : [query, key]).map(searchWords);
}

/** A product that becomes a service loses its stock limits and its dates. */
export const NO_LIMITS = {minStock: null, maxStock: null, dated: false};

export const productRules: RecordRules<WholeProduct, Product, ProductChanges> =
  {
    blank: {
      active: true,
      code: '',
      barcode: null,
      name: '',
      spec: null,
      unit: '',
      costPrice: '0.0000',
      retailPrice: '0.00',
      wholesalePrice: '0.00',
      minStock: null,
      maxStock: null,
      photoUrl: null,
      packs: [],
      taxRateId: null,
      service: false,
      dated: false,
      groupId: null,
      supplierId: null,
      shelf: null,
      saleUnit: null,
      purchaseUnit: null,
    },
    apply(product, {packs, ...changes}) {
      const changed = withChanges(
        changes.service ? {...product, ...NO_LIMITS} : product,
        {...changes, packs: packs && wholePacks(packs)},
      );
      return Object.assign(changed, settleUsualUnits(product, changed));
    },
    problems: product => ({
      ...productProblems(product),
      ...usualUnitProblems(product),
    }),
    uniqueKeys: product => [
      uniqueKey('code', product.code),
      ...(product.active ? barcodesOf(product) : []).map(barcode => ({
        scope: 'barcode',
        ...barcode,
      })),
    ],
    nameOf: product => product.name,
    searchText: product =>
      searchText(
        product.code,
        ...[product, ...product.packs].flatMap(({barcode}) =>
          barcode ? searchedForms(barcode) : [],
        ),
        product.name,
        product.spec,
      ),
    queryForms: productQueryForms,
    seenBy(roles, product) {
      if (can(roles, 'seeCost')) return product;
      const {costPrice, ...seen} = product;
      return seen;
    },
  };
