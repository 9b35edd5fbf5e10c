import {z} from 'zod';
import * as field from '../checks/fields';
import {company, taxSettings} from '../company/company';
import {listSorts} from '../lists/sorting';
import {cardChange} from '../payments/cardHistory';
import {entryConfig} from '../records/entryConfig';
import {
  account,
  category,
  memberCard,
  newAccount,
  newCategory,
  newMemberCard,
  newPartner,
  newProduct,
  newProductGroup,
  newTaxRate,
  newWarehouse,
  partner,
  product,
  productGroup,
  taxRate,
  warehouse,
} from '../records/schemas';
import {byId, listQuery, pageOf, tableQuery, type Page} from './paging';
import {defineRoutes, type Access, type Route} from './route';

/** Which of the records with no tax rate are to be given one. */
const unrated = z.object({
  products: z.boolean().default(false),
  categoryIds: z.array(field.id).max(1000).default([]),
});
export type Unrated = z.output<typeof unrated>;

export const taxSetup = taxSettings.omit({defaultTaxRateId: true}).extend({
  rates: z
    .array(newTaxRate.extend({id: field.id}))
    .min(1)
    .max(50),
});

type OfOne<Seen> = Route & {params: typeof byId; reply: z.ZodType<Seen>};

/** The four routes that every kind of record has. */
export interface RecordRoutes<Seen, Changes> {
  list: Route & {
    query: typeof listQuery;
    reply: z.ZodType<Page<Seen>>;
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

export function recordRoutes<
  Reply extends z.ZodType,
  Shape extends z.ZodRawShape,
>({
  path,
  noun,
  reply,
  fresh,
  read = 'staff',
  update,
  create = update,
  narrowedBy,
}: Kind<Reply, Shape>) {
  const one = {path: `${path}/:id`, params: byId, reply};
  return {
    list: {
      method: 'GET',
      path,
      summary: `Search ${noun} records`,
      access: read,
      query: listQuery,
      reply: pageOf(reply),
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

const cardRoutes = recordRoutes({
  path: '/members/cards',
  noun: 'member card',
  reply: memberCard,
  fresh: newMemberCard,
  read: 'seeMemberCards',
  update: 'useMemberCards',
});

const cardList = {
  ...cardRoutes.list,
  query: listQuery.extend(tableQuery(listSorts.cards)),
  reply: cardRoutes.list.reply.extend({
    totals: z
      .object({count: z.number(), points: z.string(), balance: z.string()})
      .optional(),
  }),
};

export const routesOfKind = {
  products: recordRoutes({
    path: '/products',
    noun: 'product',
    reply: product,
    fresh: newProduct,
    update: 'editProducts',
  }),
  productGroups: recordRoutes({
    path: '/product-groups',
    noun: 'product group',
    reply: productGroup,
    fresh: newProductGroup,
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
  cards: {...cardRoutes, list: cardList},
  taxRates: recordRoutes({
    path: '/tax-rates',
    noun: 'tax rate',
    reply: taxRate,
    fresh: newTaxRate,
    update: 'editTaxRates',
  }),
};
const {products, partners, warehouses, accounts, categories, cards, taxRates} =
  routesOfKind;

/** How many records of each kind were given another rate. */
const recordCounts = z.object({
  products: z.number(),
  categories: z.number(),
  partners: z.number(),
});
export type RecordCounts = z.output<typeof recordCounts>;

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
    params: byId,
    uploadLimit: 1024 * 1024,
    reply: product,
  },
  getProductPhoto: {
    method: 'GET',
    path: '/products/:id/photo',
    summary: 'A product’s photo',
    access: 'staff',
    params: byId,
    // `photoUrl` carries a version, which only tells caches that the photo is new.
    query: z.object({v: z.string().optional()}),
    download: true,
  },
  removeProductPhoto: {
    method: 'DELETE',
    path: '/products/:id/photo',
    summary: 'Remove a product’s photo',
    access: 'editProducts',
    params: byId,
    reply: product,
  },
  listProductGroups: routesOfKind.productGroups.list,
  getProductGroup: routesOfKind.productGroups.get,
  createProductGroup: routesOfKind.productGroups.create,
  updateProductGroup: routesOfKind.productGroups.update,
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
  listTaxRates: taxRates.list,
  getTaxRate: taxRates.get,
  createTaxRate: taxRates.create,
  updateTaxRate: taxRates.update,
  moveTaxRate: {
    method: 'POST',
    path: '/tax-rates/:id/move',
    summary: 'Move every record on this rate to another rate, or to none',
    access: 'editTaxRates',
    params: byId,
    body: z.object({toRateId: field.id.nullable()}),
    reply: recordCounts,
    slow: true,
  },
  applyTaxRate: {
    method: 'POST',
    path: '/tax-rates/:id/apply',
    summary:
      'Put on this rate all products, and the named categories, that have none',
    access: 'editTaxRates',
    params: byId,
    body: unrated,
    reply: recordCounts,
    slow: true,
  },
  setUpTax: {
    method: 'POST',
    path: '/tax-setup',
    summary:
      'Turn tax on in one step: save the rates and settings, make the first rate the default, and apply it',
    access: 'manageCompany',
    body: taxSetup.extend(unrated.shape),
    reply: company,
    slow: true,
  },
  listMemberCards: cards.list,
  getMemberCard: cards.get,
  createMemberCard: cards.create,
  updateMemberCard: cards.update,
  listCardHistory: {
    method: 'GET',
    path: '/members/cards/:id/history',
    summary: 'Each change to a card’s balance, newest first',
    access: 'seeMemberCards',
    params: byId,
    query: listQuery.omit({q: true}),
    reply: pageOf(cardChange),
  },
  adjustMemberCard: {
    method: 'POST',
    path: '/members/cards/:id/adjustments',
    summary:
      'Add to or take from a card’s balance. A repeated `id` counts once',
    access: 'adjustMemberCards',
    params: byId,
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
