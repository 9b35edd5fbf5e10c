import {z} from 'zod';
import * as field from '../checks/fields';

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

export const taxRate = z.object({...stored, name: text, percent: text});
export type TaxRate = z.output<typeof taxRate>;
export const newTaxRate = z.object({name: field.name, percent: field.percent});

/** Groups stand on two levels, so one with a parent has no sub-groups of its own. */
export const productGroup = z.object({...stored, name: text, parentId: maybe});
export type ProductGroup = z.output<typeof productGroup>;
export const newProductGroup = z.object({
  name: field.name,
  parentId: field.id.nullish(),
});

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
  taxRateId: maybe,
  /** Something sold or bought that has no stock, such as delivery. */
  service: z.boolean(),
  /** Its stock stands in batches, each with an expiry date. */
  dated: z.boolean(),
  groupId: maybe,
  /** From whom it is usually bought. */
  supplierId: maybe,
  shelf: maybe,
  /** The packs in which it is usually sold and bought. Null is its own unit. */
  saleUnit: maybe,
  purchaseUnit: maybe,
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
  taxRateId: field.id.nullish(),
  service: z.boolean().optional(),
  dated: z.boolean().optional(),
  groupId: field.id.nullish(),
  supplierId: field.id.nullish(),
  shelf: field.optionalText(CODE),
  saleUnit: field.optionalText(UNIT),
  purchaseUnit: field.optionalText(UNIT),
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
  email: maybe,
  taxNumber: maybe,
  /** Comes before each product's own rate, for exempt and export trade. */
  taxRateId: maybe,
  priceListId: maybe,
  creditDays: z.number().nullable(),
  creditLimit: maybe.optional(),
  openingReceivable: guarded,
  openingPayable: guarded,
  /** The day from which the opening debt ages. Null is the day on which it was entered. */
  openingDate: maybe.optional(),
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
  email: field.email,
  taxNumber: field.optionalText(CODE),
  taxRateId: field.id.nullish(),
  priceListId: field.id.nullish(),
  creditDays: z.int().min(0).max(3650).nullish(),
  creditLimit: field.amount.nullish(),
  openingReceivable: field.signedAmount.optional(),
  openingPayable: field.signedAmount.optional(),
  openingDate: field.day.nullish(),
});

export const warehouse = z.object({...stored, name: text});
export type Warehouse = z.output<typeof warehouse>;
export const newWarehouse = z.object({name: field.name});

export const account = z.object({
  ...stored,
  name: text,
  openingBalance: guarded,
  /** It holds notes and coins, so it gives change and is rounded. */
  cash: z.boolean(),
  balance: guarded,
});
export type Account = z.output<typeof account>;
export const newAccount = z.object({
  name: field.name,
  openingBalance: field.signedAmount.optional(),
  /** Left out, its name decides. */
  cash: z.boolean().optional(),
});

const categoryKind = z.enum(['expense', 'income']);
export const category = z.object({
  ...stored,
  name: text,
  kind: categoryKind,
  taxRateId: maybe,
});
export type Category = z.output<typeof category>;
export const newCategory = z.object({
  name: field.name,
  kind: categoryKind,
  taxRateId: field.id.nullish(),
});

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
