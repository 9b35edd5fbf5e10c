import {
  CODE_PREFIXES,
  generatedCode,
} from '@stockslip/core/records/generatedCodes';
import type {NewProduct} from '@stockslip/core/records/products';
import type {Product} from '@stockslip/core/records/schemas';
import {asFailure} from '../../services/failure';
import {
  useCreateProductMutation,
  useUpdateProductMutation,
} from '../../services/productsApi';
import {useCatalogue} from '../../sync/useCatalogue';
import {useCatalogueSaver} from '../records/useCatalogueSaver';
import type {Saver} from '../records/useRecordForm';

function isCodeTaken(error: unknown) {
  const failure = asFailure(error);
  return failure.code === 'duplicate' && failure.field === 'code';
}

/** A product whose code is left blank gets one such as P00042. */
export function useProductSaver(): Saver<NewProduct, Product> {
  const catalogue = useCatalogue();
  const {create, update} = useCatalogueSaver<'products', NewProduct>(
    'products',
    useCreateProductMutation(),
    useUpdateProductMutation(),
  );

  async function withCode<Fields extends object>(
    fields: Fields,
    save: (fields: Fields) => Promise<Product>,
  ) {
    if (!('code' in fields) || fields.code) return save(fields);
    const {products} = await catalogue.counts();
    for (let number = products + 1; ; number++) {
      const code = generatedCode(CODE_PREFIXES.product, number);
      if (await catalogue.findByCode(code)) continue;
      try {
        return await save({...fields, code});
      } catch (error) {
        // Another phone may have taken that code since this one last synced.
        if (!isCodeTaken(error)) throw error;
      }
    }
  }

  return {
    create: fields => withCode(fields, create),
    update: (id, changes) => withCode(changes, coded => update(id, coded)),
  };
}
