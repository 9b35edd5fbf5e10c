import type {newTaxRate} from '@stockslip/core/records/schemas';
import type {z} from 'zod';
import {useCatalogueSaver} from '../../parts/records/useCatalogueSaver';
import {
  useCreateTaxRateMutation,
  useUpdateTaxRateMutation,
} from '../../services/taxApi';

export const useRateSaver = () =>
  useCatalogueSaver<'taxRates', z.output<typeof newTaxRate>>(
    'taxRates',
    useCreateTaxRateMutation(),
    useUpdateTaxRateMutation(),
  );
