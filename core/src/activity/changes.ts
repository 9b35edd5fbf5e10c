import {z} from 'zod';
import type {Company} from '../company/company';
import {isZero} from '../numbers/decimal';
import type {PriceList} from '../prices/priceLists';
import type {EntryConfig} from '../records/entryConfig';
import type {
  Account,
  MemberCard,
  Partner,
  Product,
  ProductGroup,
  TaxRate,
} from '../records/schemas';

type Editable = Exclude<
  keyof (Product &
    ProductGroup &
    Partner &
    Account &
    MemberCard &
    TaxRate &
    PriceList &
    EntryConfig &
    Company),
  'id' | 'type' | 'createdAt' | 'packs' | 'pinyin' | 'receivable' | 'payable'
>;

/** Every field whose changes are kept, with how its values are shown. */
export const FIELD_KINDS = {
  name: 'text',
  active: 'yesNo',
  code: 'text',
  barcode: 'text',
  spec: 'text',
  unit: 'text',
  factor: 'qty',
  costPrice: 'price',
  retailPrice: 'price',
  wholesalePrice: 'price',
  minStock: 'qty',
  maxStock: 'qty',
  photoUrl: 'photo',
  openingStock: 'qty',
  openingCost: 'price',
  kind: 'kind',
  contact: 'text',
  phone: 'text',
  address: 'text',
  creditDays: 'text',
  creditLimit: 'price',
  openingReceivable: 'price',
  openingPayable: 'price',
  openingDate: 'day',
  openingBalance: 'price',
  cardNo: 'text',
  holder: 'text',
  level: 'text',
  discount: 'percent',
  points: 'qty',
  balance: 'price',
  roles: 'roles',
  ownAccountId: 'account',
  ownWarehouseId: 'warehouse',
  currency: 'text',
  timeZone: 'text',
  waiveLimit: 'price',
  cashStep: 'price',
  cash: 'yesNo',
  backdateDays: 'text',
  scaleLabels: 'scaleLabels',
  paymentDetails: 'text',
  paperSize: 'paperSize',
  logoUrl: 'photo',
  closedThrough: 'day',
  defaultWarehouseId: 'warehouse',
  defaultAccountId: 'account',
  priceSource: 'priceSource',
  allowNegative: 'yesNo',
  requiredFields: 'requiredFields',
  service: 'yesNo',
  dated: 'yesNo',
  expiryDays: 'text',
  openingBatch: 'qty',
  groupId: 'group',
  parentId: 'group',
  supplierId: 'partner',
  shelf: 'text',
  saleUnit: 'text',
  purchaseUnit: 'text',
  email: 'text',
  taxNumber: 'text',
  taxRateId: 'taxRate',
  percent: 'qty',
  taxName: 'text',
  retailIncludesTax: 'yesNo',
  wholesaleIncludesTax: 'yesNo',
  defaultTaxRateId: 'taxRate',
  priceListId: 'priceList',
  base: 'priceSource',
  specialPrice: 'price',
  priceLimit: 'percent',
  usesOrders: 'yesNo',
  deliveryDate: 'day',
  driver: 'text',
  customer: 'text',
  orderWarehouse: 'text',
  salesperson: 'text',
  reference: 'text',
  note: 'text',
  total: 'price',
  orderedQty: 'qty',
  orderedAmount: 'price',
  movedToRateId: 'taxRate',
  productsMoved: 'qty',
  categoriesMoved: 'qty',
  partnersMoved: 'qty',
  recordsCreated: 'qty',
  recordsChanged: 'qty',
} as const satisfies Record<Editable, string> & Record<string, string>;

export type LoggedField = keyof typeof FIELD_KINDS;
const FIELDS = Object.keys(FIELD_KINDS) as LoggedField[];

const value = z
  .union([z.string(), z.number(), z.boolean(), z.array(z.string()).readonly()])
  .nullable();
export type FieldValue = z.output<typeof value>;

export const fieldChange = z.object({
  field: z.enum(FIELDS),
  /** The pack or the warehouse that the field belongs to. */
  of: z.string().optional(),
  before: value,
  after: value,
});
export type FieldChange = z.output<typeof fieldChange>;

type Fields = Partial<Record<LoggedField, FieldValue>>;
export type Snapshot = Fields & {packs?: readonly (Fields & {unit: string})[]};

const FIGURES: readonly string[] = ['price', 'qty', 'percent'];

/** What a new record holds without anyone having entered it. */
const isDefault = (field: LoggedField, held: FieldValue) =>
  held === null ||
  held === (field === 'active') ||
  (FIGURES.includes(FIELD_KINDS[field]) && isZero(String(held)));

const differences = (before: Fields | undefined, after: Fields, of?: string) =>
  FIELDS.flatMap((field): FieldChange[] => {
    const [was, now] = [before?.[field] ?? null, after[field] ?? null];
    const same = before
      ? was === now || JSON.stringify(was) === JSON.stringify(now)
      : isDefault(field, now);
    return same ? [] : [{field, of, before: was, after: now}];
  });

/** How a record changed, pack by pack too. With no `before`, what it was created with. */
export function fieldChanges(before: Snapshot | undefined, after: Snapshot) {
  const packsOf = (record?: Snapshot) =>
    new Map(record?.packs?.map(({unit, ...pack}) => [unit, pack]));
  const [had, has] = [packsOf(before), packsOf(after)];
  return [
    ...differences(before, after),
    ...[...new Set([...had.keys(), ...has.keys()])].flatMap(unit =>
      differences(had.get(unit), has.get(unit) ?? {}, unit),
    ),
  ];
}
