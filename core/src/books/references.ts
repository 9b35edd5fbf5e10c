import type {FieldProblems} from '../api/errors';
import type {
  Category,
  MemberCard,
  Pack,
  Partner,
  Product,
} from '../api/records';
import {baseQty} from '../documents/amounts';
import type {DocumentInput, LineInput} from '../documents/input';
import {documentTypes, partnerKindOf} from '../documents/types';
import {dec, fits, isZero} from '../numbers/decimal';

interface Named {
  name: string;
  active: boolean;
}

export type ProductFacts = Required<
  Pick<Product, 'code' | 'name' | 'spec' | 'unit' | 'costPrice' | 'active'>
> & {packs: readonly Pick<Pack, 'unit' | 'factor'>[]};

export interface RecordFacts {
  products: ProductFacts;
  partners: Required<
    Pick<
      Partner,
      'name' | 'kind' | 'receivable' | 'payable' | 'creditLimit' | 'active'
    >
  >;
  warehouses: Named;
  accounts: Named;
  categories: Omit<Category, 'id'>;
  staff: Named;
  memberCards: Pick<MemberCard, 'cardNo' | 'active'>;
}

/** The company's records by id: at least those that the document names. */
export type Records = {
  [Kind in keyof RecordFacts]: Pick<
    ReadonlyMap<string, RecordFacts[Kind]>,
    'get'
  >;
};

/** How many of the product's own unit a line's unit holds, or undefined if it has no such unit. */
export const factorOf = (product: ProductFacts, {unit, factor}: LineInput) =>
  !unit || unit === product.unit
    ? '1'
    : product.packs.find(
        pack =>
          pack.unit === unit && dec(pack.factor).eq(factor ?? pack.factor),
      )?.factor;

function unitProblems(
  product: ProductFacts,
  line: LineInput,
  path: string,
): FieldProblems {
  const factor = factorOf(product, line);
  if (!factor || (line.factor && !dec(factor).eq(line.factor)))
    return {[`${path}.unit`]: 'invalid'};
  const field = line.qty ? 'qty' : 'countedQty';
  const qty = line[field] ?? '0';
  const moved = baseQty(qty, factor);
  if (!fits(moved, 'qty')) return {[`${path}.${field}`]: 'too_large'};
  return line.qty && isZero(moved) ? {[`${path}.qty`]: 'too_small'} : {};
}

/**
 * Checks what a document names against the company's records. A deactivated
 * record takes no new business, but can still be settled, returned or emptied.
 */
export function referenceProblems(input: DocumentInput, records: Records) {
  const problems: FieldProblems = {};
  const row = documentTypes[input.type];
  const windsDown = row.bills !== 1;

  function find<Kind extends keyof Records>(
    kind: Kind,
    id: string | null | undefined,
    path: string,
    mayBeInactive = false,
  ) {
    const record = id ? records[kind].get(id) : undefined;
    if (id && !record) problems[path] = 'not_found';
    if (record && !record.active && !mayBeInactive) problems[path] = 'inactive';
    return record;
  }

  find('warehouses', input.warehouseId, 'warehouseId', row.line !== 'priced');
  find('warehouses', input.toWarehouseId, 'toWarehouseId');
  find('accounts', input.accountId, 'accountId', Boolean(input.toAccountId));
  find('accounts', input.toAccountId, 'toAccountId');
  find('staff', input.salespersonId, 'salespersonId', true);
  find('memberCards', input.memberCardId, 'memberCardId', windsDown);

  const partner = find('partners', input.partnerId, 'partnerId', windsDown);
  const kind = input.sourceId ? undefined : partnerKindOf(input);
  if (partner && kind && partner.kind !== kind && partner.kind !== 'both')
    problems.partnerId = 'wrong_kind';

  input.lines.forEach((line, index) => {
    const path = `lines.${index}`;
    find('accounts', line.accountId, `${path}.accountId`);
    const category = find('categories', line.categoryId, `${path}.categoryId`);
    if (category && category.kind !== row.category)
      problems[`${path}.categoryId`] = 'wrong_kind';
    const product = find(
      'products',
      line.productId,
      `${path}.productId`,
      windsDown,
    );
    if (product) Object.assign(problems, unitProblems(product, line, path));
  });
  return problems;
}
