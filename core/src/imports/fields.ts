import {can, type Permission} from '../roles/permissions';
import type {Roles} from '../roles/roles';

export const EXPORTS = [
  'products',
  'stock',
  'partners',
  'cards',
  'prices',
  'documents',
] as const;
export type ExportName = (typeof EXPORTS)[number];

/** The nth column of each of these describes a product's nth pack. */
export const PACK_FIELDS = [
  'packUnit',
  'packFactor',
  'packBarcode',
  'packRetailPrice',
  'packWholesalePrice',
] as const;

/** These say where a product belongs, and so a total or a heading may have them too. */
export const PLACING_FIELDS: readonly string[] = [
  'groupId',
  'subGroup',
  'supplierId',
  'shelf',
];

/** What a column can hold. */
export const FIELDS = {
  products: [
    'name',
    'code',
    'barcode',
    'spec',
    'unit',
    'costPrice',
    'costQty',
    'retailPrice',
    'wholesalePrice',
    'stock',
    'stockValue',
    'warehouse',
    'minStock',
    'maxStock',
    'taxRateId',
    'service',
    'dated',
    'expiresOn',
    'lot',
    'groupId',
    'subGroup',
    'supplierId',
    'shelf',
    'saleUnit',
    'purchaseUnit',
    'variant',
    'handle',
    'kind',
    ...PACK_FIELDS,
    'active',
    'inactive',
  ],
  partners: [
    'name',
    'personName',
    'kind',
    'contact',
    'phone',
    'address',
    'email',
    'taxNumber',
    'taxRateId',
    'priceListId',
    'creditDays',
    'creditLimit',
    'receivable',
    'payable',
    'balance',
    'side',
    'openingDate',
    'active',
    'inactive',
  ],
  cards: [
    'cardNo',
    'holder',
    'personName',
    'phone',
    'level',
    'discount',
    'points',
    'balance',
    'active',
    'inactive',
  ],
  prices: [
    'priceListId',
    'customer',
    'phone',
    'code',
    'barcode',
    'name',
    'unit',
    'fromQty',
    'fromUnits',
    'price',
    'taxIncluded',
  ],
} as const;

export type ImportKind = keyof typeof FIELDS;
export type RecordImportKind = Exclude<ImportKind, 'prices'>;
export type ImportField = (typeof FIELDS)[ImportKind][number];

export const ALL_FIELDS: ImportField[] = [
  ...new Set(Object.values(FIELDS).flat()),
];

export const FIGURES: ImportField[] = [
  'costPrice',
  'costQty',
  'retailPrice',
  'wholesalePrice',
  'stock',
  'stockValue',
  'minStock',
  'maxStock',
  'packFactor',
  'packRetailPrice',
  'packWholesalePrice',
  'creditDays',
  'creditLimit',
  'receivable',
  'payable',
  'balance',
  'discount',
  'points',
  'price',
  'fromQty',
  'fromUnits',
];

const GUARDED: Record<ImportKind, [Permission, ImportField[]]> = {
  products: ['setTerms', ['stock', 'stockValue', 'expiresOn', 'lot']],
  partners: [
    'setTerms',
    [
      'creditDays',
      'creditLimit',
      'receivable',
      'payable',
      'balance',
      'openingDate',
      'taxRateId',
      'priceListId',
    ],
  ],
  cards: ['adjustMemberCards', ['points', 'balance']],
  prices: ['setPrices', []],
};

export function maySet(roles: Roles, kind: ImportKind, field: ImportField) {
  const [permission, fields] = GUARDED[kind];
  return !fields.includes(field) || can(roles, permission);
}
