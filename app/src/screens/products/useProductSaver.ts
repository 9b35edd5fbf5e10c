import type {Product} from '@stockslip/core/api/records';
import type {NewProduct} from '@stockslip/core/records/products';
import {
  useCreateProductMutation,
  useUpdateProductMutation,
} from '../../services/productsApi';
import {useKeptSaver} from '../records/useKeptSaver';
import type {Saver} from '../records/useRecordForm';

export function useProductSaver(): Saver<NewProduct, Product> {
  return useKeptSaver(
    'products',
    useCreateProductMutation(),
    useUpdateProductMutation(),
  );
}
