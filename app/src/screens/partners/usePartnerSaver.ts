import type {newPartner, Partner} from '@stockslip/core/api/records';
import type {z} from 'zod';
import {
  useCreatePartnerMutation,
  useUpdatePartnerMutation,
} from '../../services/partnersApi';
import {useKeep} from '../../sync/useSync';
import type {Saver} from '../records/useRecordForm';

export type NewPartner = z.output<typeof newPartner>;

export function usePartnerSaver(): Saver<NewPartner, Partner> {
  const keep = useKeep();
  const [create] = useCreatePartnerMutation();
  const [update] = useUpdatePartnerMutation();
  return {
    create: body => keep('partners', create({body}).unwrap()),
    update: (id, body) =>
      keep('partners', update({params: {id}, body}).unwrap()),
  };
}
