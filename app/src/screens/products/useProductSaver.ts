import type {Product} from '@stockslip/core/api/records';
import type {NewProduct} from '@stockslip/core/records/products';
import {
  useCreateProductMutation,
  useUpdateProductMutation,
} from '../../services/productsApi';
import {useKeep} from '../../sync/useSync';
import type {Saver} from '../records/useRecordForm';

export function useProductSaver(): Saver<NewProduct, Product> {
  const keep = useKeep();
  const [create] = useCreateProductMutation();
  const [update] = useUpdateProductMutation();
  return {
    create: body => keep('products', create({body}).unwrap()),
    update: (id, body) =>
      keep('products', update({params: {id}, body}).unwrap()),
  };
}
