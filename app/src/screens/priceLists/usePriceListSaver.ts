import type {newPriceList} from '@stockslip/core/prices/priceLists';
import type {z} from 'zod';
import {useCatalogueSaver} from '../../parts/records/useCatalogueSaver';
import {
  useCreatePriceListMutation,
  useUpdatePriceListMutation,
} from '../../services/priceListsApi';

export const usePriceListSaver = () =>
  useCatalogueSaver<'priceLists', z.output<typeof newPriceList>>(
    'priceLists',
    useCreatePriceListMutation(),
    useUpdatePriceListMutation(),
  );
