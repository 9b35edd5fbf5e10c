import type {FieldProblems} from '../checks/problems';
import {baseQty} from '../documents/amounts';
import type {DocumentInput, LineInput} from '../documents/input';
import {namedRateId} from '../documents/tax';
import {documentTypes, hasField, partnerKindOf} from '../documents/types';
import {dec, fits, isZero, ZERO} from '../numbers/decimal';
import {takesInactive} from '../records/inactive';
import {SIDE_OF, tradesAs} from '../records/partners';
import type {
  Category,
  MemberCard,
  Pack,
  Partner,
  Product,
} from '../records/schemas';

interface Named {
  name: string;
  active: boolean;
}

export type ProductFacts = Required<
  Pick<
    Product,
    | 'code'
    | 'name'
    | 'spec'
    | 'unit'
    | 'costPrice'
    | 'taxRateId'
    | 'service'
    | 'active'
  >
> & {packs: readonly Pick<Pack, 'unit' | 'factor'>[]; dated?: boolean};

export interface RecordFacts {
  products: ProductFacts;
  partners: Required<
    Pick<
      Partner,
      | 'name'
      | 'kind'
      | 'receivable'
      | 'payable'
      | 'creditLimit'
      | 'creditDays'
      | 'address'
      | 'taxNumber'
      | 'taxRateId'
      | 'active'
    >
  >;
  warehouses: Named;
  accounts: Named & {balance: string; cash: boolean; countedOn?: string | null};
  categories: Omit<Category, 'id'>;
  taxRates: Named & {percent: string};
  staff: Named;
  memberCards: Pick<MemberCard, 'cardNo' | 'discount' | 'balance' | 'active'>;
}

/** The company's records by id: at least those that the document names. */
export type RecordLookup = {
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

/** Whether anything is paid through the document's own account. */
const usesAccount = ({type, paid, payments, lines}: DocumentInput) =>
  hasField(type, 'paid')
    ? !isZero(paid) && !payments?.length
    : lines.some(line => !line.accountId);

/** A balance can be settled whatever the partner's kind: an expense may be owed to a customer, and a kind may change. */
function fitsPartner(input: DocumentInput, partner: RecordFacts['partners']) {
  const kind = input.sourceId ? undefined : partnerKindOf(input);
  return (
    !kind ||
    tradesAs(partner, kind) ||
    (takesInactive(input.type) && !isZero(partner[SIDE_OF[kind]]))
  );
}

/**
 * Checks what a document names against the company's records. `isExcused` is asked
 * about each record that it would refuse as deactivated.
 */
export function referenceProblems(
  input: DocumentInput,
  records: RecordLookup,
  isExcused: (id: string) => boolean = () => false,
) {
  const problems: FieldProblems = {};
  const row = documentTypes[input.type];
  const windsDown = takesInactive(input.type);

  function find<Kind extends keyof RecordLookup>(
    kind: Kind,
    id: string | null | undefined,
    path: string,
    mayBeInactive = false,
  ) {
    const record = id ? records[kind].get(id) : undefined;
    if (id && !record) problems[path] = 'not_found';
    if (id && record && !record.active && !mayBeInactive && !isExcused(id))
      problems[path] = 'inactive';
    return record;
  }

  find('warehouses', input.warehouseId, 'warehouseId', windsDown);
  find('warehouses', input.toWarehouseId, 'toWarehouseId');
  find(
    'accounts',
    input.accountId,
    'accountId',
    Boolean(input.toAccountId) || row.money === 'count' || !usesAccount(input),
  );
  const target = records.accounts.get(input.toAccountId ?? '');
  const isOverdrawn = target && ZERO.gt(target.balance);
  find('accounts', input.toAccountId, 'toAccountId', isOverdrawn);
  find('staff', input.salespersonId, 'salespersonId', true);
  find('memberCards', input.memberCardId, 'memberCardId', windsDown);
  // What a deactivated card holds can still be paid out, and refunded to it.
  const paysOut = row.money === 'out';
  input.payments?.forEach(({accountId, memberCardId}, index) => {
    find('accounts', accountId, `payments.${index}.accountId`);
    find(
      'memberCards',
      memberCardId,
      `payments.${index}.memberCardId`,
      paysOut,
    );
  });

  const partner = find('partners', input.partnerId, 'partnerId', windsDown);
  if (partner && !fitsPartner(input, partner))
    problems.partnerId = 'wrong_kind';

  // What happened earlier was taxed at the rates of that time.
  const atFormerRates = Boolean(
    row.returns ?? input.replacesId ?? input.waitedSeconds,
  );
  let services = 0;
  input.lines.forEach((line, index) => {
    const path = `lines.${index}`;
    find('accounts', line.accountId, `${path}.accountId`);
    if (line.memberCardId)
      find('memberCards', line.memberCardId, `${path}.memberCardId`, paysOut);
    const category = find('categories', line.categoryId, `${path}.categoryId`);
    if (category && category.kind !== row.category)
      problems[`${path}.categoryId`] = 'wrong_kind';
    find('taxRates', namedRateId(line), `${path}.taxRateId`, atFormerRates);
    const product = find(
      'products',
      line.productId,
      `${path}.productId`,
      windsDown,
    );
    if (product) Object.assign(problems, unitProblems(product, line, path));
    if (!product?.service) return;
    services++;
    if (row.line !== 'priced') problems[`${path}.productId`] = 'has_no_stock';
  });
  if (row.stock === 'buy' && services === input.lines.length)
    problems.lines = 'needs_goods';
  return problems;
}

/** The deactivated records for which a document would be refused. */
export function refusedAsInactive(input: DocumentInput, records: RecordLookup) {
  const ids = new Set<string>();
  referenceProblems(input, records, id => Boolean(ids.add(id)));
  return [...ids];
}
