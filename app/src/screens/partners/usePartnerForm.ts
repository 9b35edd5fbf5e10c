import {newPartner, type Partner} from '@stockslip/core/api/records';
import {assignableKinds} from '@stockslip/core/records/partners';
import type {Control} from 'react-hook-form';
import type {z} from 'zod';
import {usePermissions} from '../../hooks/usePermissions';
import {moneyAsTyped, zeroIfBlank} from '../records/figures';
import {useRecordForm} from '../records/useRecordForm';
import {usePartnerSaver} from './usePartnerSaver';

const schema = newPartner.extend({
  openingReceivable: zeroIfBlank(newPartner.shape.openingReceivable),
  openingPayable: zeroIfBlank(newPartner.shape.openingPayable),
});

export type PartnerControl = Control<
  z.input<typeof schema>,
  unknown,
  z.output<typeof schema>
>;

/** `partner` is the one to change, or what a new one starts with. */
export function usePartnerForm(
  partner: Partial<Partner>,
  onSaved: (partner: Partner) => void,
) {
  const {roles} = usePermissions();
  const kinds = assignableKinds(roles, partner.id ? partner.kind : undefined);

  const form = useRecordForm({
    id: partner.id,
    schema,
    defaultValues: {
      name: partner.name ?? '',
      kind: kinds.find(kind => kind === partner.kind) ?? kinds[0],
      contact: partner.contact ?? null,
      phone: partner.phone ?? null,
      address: partner.address ?? null,
      creditDays: partner.creditDays ?? null,
      creditLimit: partner.creditLimit ?? null,
      openingReceivable: moneyAsTyped(partner.openingReceivable),
      openingPayable: moneyAsTyped(partner.openingPayable),
    },
    saver: usePartnerSaver(),
    onSaved,
  });
  return {...form, kinds};
}
