import {z} from 'zod';
import {DOCUMENT_TYPES} from '../documents/types';
import * as field from './fields';
import {defineRoutes, type Access, type Route} from './route';

const {code: CODE, unit: UNIT, name: NAME} = field.TEXT_LIMITS;
const text = z.string();
const maybe = text.nullable();
/** Absent for roles that may not see it. */
const guarded = text.optional();
const stored = {
  id: text,
  active: z.boolean(),
  /** A syllable for each Chinese character of the name, such as "ke le". Absent if it has none. */
  pinyin: text.optional(),
};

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

const memberCard = z.object({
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

type OfOne<Seen> = Route & {params: typeof field.byId; reply: z.ZodType<Seen>};

/** The four routes that every kind of record has. */
export interface RecordRoutes<Seen, Changes> {
  list: Route & {
    query: typeof field.listQuery;
    reply: z.ZodType<field.Page<Seen>>;
  };
  get: OfOne<Seen>;
  create: Route & {
    body: z.ZodType<Changes & {id?: string}>;
    reply: z.ZodType<Seen>;
  };
  update: OfOne<Seen> & {body: z.ZodType<Changes>};
}

interface Kind<Reply, Shape extends z.ZodRawShape> extends Pick<
  Route,
  'path' | 'narrowedBy'
> {
  noun: string;
  reply: Reply;
  fresh: z.ZodObject<Shape>;
  read?: Access;
  update: Access;
  create?: Access;
}

function recordRoutes<Reply extends z.ZodType, Shape extends z.ZodRawShape>({
  path,
  noun,
  reply,
  fresh,
  read = 'staff',
  update,
  create = update,
  narrowedBy,
}: Kind<Reply, Shape>) {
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
      summary: `Create one ${noun}. A repeat with the same \`id\` answers 200`,
      access: create,
      narrowedBy,
      body: fresh.extend({id: field.id.optional()}),
      reply,
      status: 201,
    },
    update: {
      ...one,
      method: 'PATCH',
      summary: `Change or deactivate one ${noun}`,
      access: update,
      narrowedBy,
      body: fresh.extend({active: z.boolean()}).partial(),
    },
  } as const;
}

export const routesOfKind = {
  products: recordRoutes({
    path: '/products',
    noun: 'product',
    reply: product,
    fresh: newProduct,
    update: 'editProducts',
  }),
  partners: recordRoutes({
    path: '/partners',
    noun: 'partner',
    reply: partner,
    fresh: newPartner,
    update: 'staff',
    narrowedBy: 'partner kind',
  }),
  warehouses: recordRoutes({
    path: '/warehouses',
    noun: 'warehouse',
    reply: warehouse,
    fresh: newWarehouse,
    update: 'manageCompany',
  }),
  accounts: recordRoutes({
    path: '/accounts',
    noun: 'account',
    reply: account,
    fresh: newAccount,
    update: 'setTerms',
    create: 'manageCompany',
  }),
  categories: recordRoutes({
    path: '/categories',
    noun: 'category',
    reply: category,
    fresh: newCategory,
    update: 'editCategories',
  }),
  cards: recordRoutes({
    path: '/members/cards',
    noun: 'member card',
    reply: memberCard,
    fresh: newMemberCard,
    read: 'useMemberCards',
    update: 'useMemberCards',
  }),
};
const {products, partners, warehouses, accounts, categories, cards} =
  routesOfKind;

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
    // `photoUrl` carries a version, which only tells caches that the photo is new.
    query: z.object({v: z.string().optional()}),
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
  createPartner: partners.create,
  updatePartner: partners.update,
  listWarehouses: warehouses.list,
  getWarehouse: warehouses.get,
  createWarehouse: warehouses.create,
  updateWarehouse: warehouses.update,
  listAccounts: accounts.list,
  getAccount: accounts.get,
  createAccount: accounts.create,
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
