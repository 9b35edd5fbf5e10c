import type {newPartner, Partner} from '@stockslip/core/records/schemas';
import type {z} from 'zod';
import {
  useCreatePartnerMutation,
  useUpdatePartnerMutation,
} from '../../services/partnersApi';
import {useCatalogueSaver} from '../records/useCatalogueSaver';
import type {Saver} from '../records/useRecordForm';

type NewPartner = z.output<typeof newPartner>;

export function usePartnerSaver(): Saver<NewPartner, Partner> {
  return useCatalogueSaver(
    'partners',
    useCreatePartnerMutation(),
    useUpdatePartnerMutation(),
  );
}
