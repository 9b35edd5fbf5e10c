import {z} from 'zod';
import {DOCUMENT_TYPES} from '../documents/types';
import * as field from './fields';
import {defineRoutes, type Access} from './route';

const {code: CODE, unit: UNIT, name: NAME} = field.TEXT_LIMITS;
const text = z.string();
const maybe = text.nullable();
/** Absent for roles that may not see it. */
const guarded = text.optional();
const stored = {id: text, active: z.boolean()};

/** A larger unit, such as a case of 24. With no price of its own it costs `factor` single units. */
const pack = z.object({
  unit: text,
  factor: text,
  barcode: maybe,
  retailPrice: maybe,
  wholesalePrice: maybe,
});
export type Pack = z.output<typeof pack>;

export const product = z.object({
  ...stored,
  code: text,
  barcode: maybe,
  name: text,
  spec: maybe,
  unit: text,
  costPrice: guarded,
  retailPrice: text,
  wholesalePrice: text,
  minStock: maybe,
  maxStock: maybe,
  photoUrl: maybe,
  packs: z.array(pack),
});
export type Product = z.output<typeof product>;

export const MOST_PACKS = 5;

export const newProduct = z.object({
  code: field.text(CODE),
  name: field.name,
  unit: field.text(UNIT),
  barcode: field.optionalText(CODE),
  spec: field.optionalText(NAME),
  costPrice: field.price.optional(),
  retailPrice: field.amount.optional(),
  wholesalePrice: field.amount.optional(),
  minStock: field.qty.nullish(),
  maxStock: field.qty.nullish(),
  packs: z
    .array(
      z.object({
        unit: field.text(UNIT),
        factor: field.positiveQty,
        barcode: field.optionalText(CODE),
        retailPrice: field.amount.nullish(),
        wholesalePrice: field.amount.nullish(),
      }),
    )
    .max(MOST_PACKS)
    .optional(),
});

export const PARTNER_KINDS = ['customer', 'supplier', 'both'] as const;
const partnerKind = z.enum(PARTNER_KINDS);

export const partner = z.object({
  ...stored,
  name: text,
  kind: partnerKind,
  contact: maybe,
  phone: maybe,
  address: maybe,
  creditDays: z.number().nullable(),
  creditLimit: maybe.optional(),
  openingReceivable: guarded,
  openingPayable: guarded,
  receivable: guarded,
  payable: guarded,
});
export type Partner = z.output<typeof partner>;

export const newPartner = z.object({
  name: field.name,
  kind: partnerKind,
  contact: field.optionalText(NAME),
  phone: field.optionalText(CODE),
  address: field.note,
  creditDays: z.int().min(0).max(3650).nullish(),
  creditLimit: field.amount.nullish(),
  openingReceivable: field.signedAmount.optional(),
  openingPayable: field.signedAmount.optional(),
});

export const warehouse = z.object({...stored, name: text});
export type Warehouse = z.output<typeof warehouse>;
export const newWarehouse = z.object({name: field.name});

export const account = z.object({
  ...stored,
  name: text,
  openingBalance: guarded,
  balance: guarded,
});
export type Account = z.output<typeof account>;
export const newAccount = z.object({
  name: field.name,
  openingBalance: field.signedAmount.optional(),
});

const categoryKind = z.enum(['expense', 'income']);
export const category = z.object({...stored, name: text, kind: categoryKind});
export type Category = z.output<typeof category>;
export const newCategory = z.object({name: field.name, kind: categoryKind});

export const memberCard = z.object({
  ...stored,
  cardNo: text,
  holder: text,
  phone: maybe,
  level: maybe,
  discount: text,
  points: z.number(),
  balance: text,
});
export type MemberCard = z.output<typeof memberCard>;
export const newMemberCard = z.object({
  cardNo: field.text(CODE),
  holder: field.name,
  phone: field.optionalText(CODE),
  level: field.optionalText(CODE),
  discount: field.discount.optional(),
});

export const PRICE_SOURCES = ['last', 'retail', 'wholesale'] as const;
export const REQUIRABLE_FIELDS = [
  'partnerId',
  'accountId',
  'memberCardId',
  'sourceId',
  'note',
] as const;

export const entryConfig = z.object({
  type: z.enum(DOCUMENT_TYPES),
  defaultWarehouseId: field.id.nullable(),
  defaultAccountId: field.id.nullable(),
  priceSource: z.enum(PRICE_SOURCES),
  allowNegative: z.boolean(),
  requiredFields: z
    .array(z.enum(REQUIRABLE_FIELDS))
    .max(REQUIRABLE_FIELDS.length),
});
export type EntryConfig = z.output<typeof entryConfig>;

/** The four routes that every kind of record has. */
function recordRoutes<Reply extends z.ZodType, Shape extends z.ZodRawShape>(
  path: string,
  noun: string,
  reply: Reply,
  fresh: z.ZodObject<Shape>,
  write: Access,
  read: Access = 'staff',
) {
  const one = {path: `${path}/:id`, params: field.byId, reply};
  return {
    list: {
      method: 'GET',
      path,
      summary: `Search ${noun} records`,
      access: read,
      query: field.listQuery,
      reply: field.pageOf(reply),
    },
    get: {...one, method: 'GET', summary: `Read one ${noun}`, access: read},
    create: {
      method: 'POST',
      path,
      summary: `Create one ${noun}`,
      access: write,
      body: fresh,
      reply,
      status: 201,
    },
    update: {
      ...one,
      method: 'PATCH',
      summary: `Change or deactivate one ${noun}`,
      access: write,
      body: fresh.extend({active: z.boolean()}).partial(),
    },
  } as const;
}

const products = recordRoutes(
  '/products',
  'product',
  product,
  newProduct,
  'editProducts',
);
const partners = recordRoutes(
  '/partners',
  'partner',
  partner,
  newPartner,
  'staff',
);
const warehouses = recordRoutes(
  '/warehouses',
  'warehouse',
  warehouse,
  newWarehouse,
  'manageCompany',
);
const accounts = recordRoutes(
  '/accounts',
  'account',
  account,
  newAccount,
  'setTerms',
);
const categories = recordRoutes(
  '/categories',
  'category',
  category,
  newCategory,
  'editCategories',
);
const cards = recordRoutes(
  '/members/cards',
  'member card',
  memberCard,
  newMemberCard,
  'useMemberCards',
  'useMemberCards',
);

const byType = entryConfig.pick({type: true});

export const recordsRoutes = defineRoutes({
  listProducts: products.list,
  getProduct: products.get,
  createProduct: products.create,
  updateProduct: products.update,
  setProductPhoto: {
    method: 'PUT',
    path: '/products/:id/photo',
    summary: 'Store a JPEG photo of a product',
    access: 'editProducts',
    params: field.byId,
    uploadLimit: 1024 * 1024,
    reply: product,
  },
  getProductPhoto: {
    method: 'GET',
    path: '/products/:id/photo',
    summary: 'A product’s photo',
    access: 'staff',
    params: field.byId,
    download: true,
  },
  removeProductPhoto: {
    method: 'DELETE',
    path: '/products/:id/photo',
    summary: 'Remove a product’s photo',
    access: 'editProducts',
    params: field.byId,
    reply: product,
  },
  listPartners: partners.list,
  getPartner: partners.get,
  createPartner: {...partners.create, narrowedBy: 'partner kind'},
  updatePartner: {...partners.update, narrowedBy: 'partner kind'},
  listWarehouses: warehouses.list,
  getWarehouse: warehouses.get,
  createWarehouse: warehouses.create,
  updateWarehouse: warehouses.update,
  listAccounts: accounts.list,
  getAccount: accounts.get,
  createAccount: {...accounts.create, access: 'manageCompany'},
  updateAccount: accounts.update,
  listCategories: categories.list,
  getCategory: categories.get,
  createCategory: categories.create,
  updateCategory: categories.update,
  listMemberCards: cards.list,
  getMemberCard: cards.get,
  createMemberCard: cards.create,
  updateMemberCard: cards.update,
  adjustMemberCard: {
    method: 'POST',
    path: '/members/cards/:id/adjustments',
    summary:
      'Add to or take from a card’s balance. A repeated `id` counts once',
    access: 'adjustMemberCards',
    params: field.byId,
    body: z.object({
      id: field.id,
      amount: field.signedAmount,
      note: field.text(field.TEXT_LIMITS.note),
    }),
    reply: memberCard,
  },
  getEntryConfig: {
    method: 'GET',
    path: '/entry-config/:type',
    summary: 'A document type’s entry settings',
    access: 'staff',
    params: byType,
    reply: entryConfig,
  },
  updateEntryConfig: {
    method: 'PATCH',
    path: '/entry-config/:type',
    summary: 'Change a document type’s entry settings',
    access: 'manageCompany',
    params: byType,
    body: entryConfig.omit({type: true}).partial(),
    reply: entryConfig,
  },
});
