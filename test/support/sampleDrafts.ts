import type {DocumentType} from '@stockslip/core/documents/types';
import {emptyDraft, type Draft} from '@stockslip/core/drafts/draft';
import {addProduct} from '@stockslip/core/drafts/lines';
import type {Pricing} from '@stockslip/core/drafts/prices';
import {findUnit} from '@stockslip/core/records/packs';
import type {Product} from '@stockslip/core/records/schemas';

export const idOf = (n: number) =>
  `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;

export const cafe = {id: idOf(1), name: 'Harbour Café'};
export const store = {id: idOf(2), name: 'Main store'};
export const till = {id: idOf(3), name: 'Cash'};
export const bank = {id: idOf(4), name: 'Bank'};

export const milk: Product = {
  id: idOf(10),
  active: true,
  code: 'ML-014',
  barcode: '4006381333931',
  name: 'Oat milk',
  spec: null,
  unit: 'carton',
  costPrice: '1.2000',
  retailPrice: '2.10',
  wholesalePrice: '1.80',
  minStock: '10.000',
  maxStock: '100.000',
  photoUrl: null,
  taxRateId: null,
  service: false,
  dated: false,
  groupId: null,
  supplierId: null,
  shelf: null,
  saleUnit: null,
  purchaseUnit: null,
  packs: [
    {
      unit: 'case',
      factor: '12.000',
      barcode: '14006381333938',
      retailPrice: '24.00',
      wholesalePrice: null,
    },
  ],
};

export const tea: Product = {
  ...milk,
  id: idOf(11),
  code: 'TE-001',
  barcode: null,
  name: '龙井茶 "special"',
  unit: 'tin',
  retailPrice: '8.00',
  packs: [],
};

export const draftOf = (
  type: DocumentType,
  fields: Partial<Draft> = {},
): Draft => ({
  ...emptyDraft({
    id: idOf(100),
    owner: {
      server: 'https://shop.example',
      companyId: idOf(101),
      staffId: idOf(102),
    },
    type,
    salesperson: {id: idOf(102), name: 'Sam'},
    savedAt: '2027-01-07T09:00:00.000Z',
  }),
  ...fields,
});

export const withProduct = (
  draft: Draft,
  product: Product,
  {
    unit = product.unit,
    onHand = '0',
    pricing = {source: 'last'} as Pricing,
  } = {},
) =>
  addProduct(
    draft,
    {
      lineId: `${product.code} ${unit}`,
      product,
      pack: findUnit(product, unit)!,
      onHand,
    },
    pricing,
  );
