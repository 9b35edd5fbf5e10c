import {
  NO_LIMITS,
  productProblems,
  type NewProduct,
} from '@stockslip/core/records/products';
import {newProduct, type Product} from '@stockslip/core/records/schemas';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import {moneyAsTyped, qtyAsTyped, zeroIfBlank} from '../records/figures';

const {code, costPrice, retailPrice, wholesalePrice} = newProduct.shape;

const checked = newProduct
  .extend({
    // Left blank, it is made up when the product is saved.
    code: z.string().trim().pipe(z.literal('').or(code)),
    costPrice: zeroIfBlank(costPrice),
    retailPrice: zeroIfBlank(retailPrice),
    wholesalePrice: zeroIfBlank(wholesalePrice),
  })
  .transform((fields, context): NewProduct => {
    for (const [path, message] of Object.entries(productProblems(fields)))
      context.addIssue({code: 'custom', message, path: path.split('.')});
    return fields;
  });

type ProductValues = z.input<typeof checked>;

/** A service's limits are hidden, so whatever was typed there is neither checked nor saved. */
export const productForm = z
  .transform((values: ProductValues): ProductValues =>
    values.service ? {...values, ...NO_LIMITS} : values,
  )
  .pipe(checked);

export type ProductControl = Control<ProductValues, unknown, NewProduct>;

export const productValues = (product: Partial<Product>): ProductValues => ({
  name: product.name ?? '',
  code: product.code ?? product.barcode ?? '',
  unit: product.unit ?? '',
  barcode: product.barcode ?? null,
  spec: product.spec ?? null,
  retailPrice: moneyAsTyped(product.retailPrice),
  wholesalePrice: moneyAsTyped(product.wholesalePrice),
  costPrice: moneyAsTyped(product.costPrice),
  minStock: qtyAsTyped(product.minStock),
  maxStock: qtyAsTyped(product.maxStock),
  taxRateId: product.taxRateId ?? null,
  service: product.service ?? false,
  dated: product.dated ?? false,
  groupId: product.groupId ?? null,
  supplierId: product.supplierId ?? null,
  shelf: product.shelf ?? null,
  saleUnit: product.saleUnit ?? null,
  purchaseUnit: product.purchaseUnit ?? null,
  packs: (product.packs ?? []).map(pack => ({
    ...pack,
    factor: qtyAsTyped(pack.factor) ?? '',
  })),
});
