import {MOST_PER_PAGE} from '@stockslip/core/api/paging';
import {areNamesakes} from '@stockslip/core/records/namesakes';
import {
  assignableKinds,
  tradesAs,
  type PartnerKind,
} from '@stockslip/core/records/partners';
import {newPartner, type Partner} from '@stockslip/core/records/schemas';
import type {Control} from 'react-hook-form';
import {z} from 'zod';
import {usePermissions} from '../../hooks/usePermissions';
import {useSession} from '../../hooks/useSession';
import {useCatalogue} from '../../sync/useCatalogue';
import {moneyAsTyped, zeroIfBlank} from '../records/figures';
import {useRecordForm} from '../records/useRecordForm';
import {usePartnerSaver} from './usePartnerSaver';

const schema = newPartner.extend({
  openingReceivable: zeroIfBlank(newPartner.shape.openingReceivable),
  openingPayable: zeroIfBlank(newPartner.shape.openingPayable),
});

type Values = z.input<typeof schema>;
export type PartnerControl = Control<Values, unknown, z.output<typeof schema>>;

/** The terms that belong to one kind of partner. */
const KIND_OF_TERM = {
  priceListId: 'customer',
  creditLimit: 'customer',
  openingReceivable: 'customer',
  openingPayable: 'supplier',
} as const;
type Term = keyof typeof KIND_OF_TERM;
export type ShowsTerm = (term: Term, kind: PartnerKind) => boolean;

/** `partner` is the one to change, or what a new one starts with. */
export function usePartnerForm(
  partner: Partial<Partner>,
  onSaved: (partner: Partner) => void,
) {
  const {roles} = usePermissions();
  const {searchPartners} = useCatalogue();
  const {closedThrough} = useSession().company;
  const kinds = assignableKinds(roles, partner.id ? partner.kind : undefined);
  const defaultValues = {
    name: partner.name ?? '',
    kind: kinds.find(kind => kind === partner.kind) ?? kinds[0],
    contact: partner.contact ?? null,
    phone: partner.phone ?? null,
    address: partner.address ?? null,
    email: partner.email ?? null,
    taxNumber: partner.taxNumber ?? null,
    taxRateId: partner.taxRateId ?? null,
    priceListId: partner.priceListId ?? null,
    creditDays: partner.creditDays ?? null,
    creditLimit: partner.creditLimit ?? null,
    openingReceivable: moneyAsTyped(partner.openingReceivable),
    openingPayable: moneyAsTyped(partner.openingPayable),
    openingDate: partner.openingDate ?? null,
  };

  // A figure that is stored stays in view whatever the kind, so that it can be put right.
  const shows: ShowsTerm = (term, kind) =>
    (!term.startsWith('opening') || !closedThrough) &&
    (tradesAs({kind}, KIND_OF_TERM[term]) || Boolean(defaultValues[term]));

  /** What was typed in a field that has since been hidden is neither checked nor saved. */
  const asShown = (values: Values): Values => ({
    ...values,
    ...Object.fromEntries(
      (Object.keys(KIND_OF_TERM) as Term[])
        .filter(term => !shows(term, values.kind))
        .map(term => [term, defaultValues[term]]),
    ),
  });

  const form = useRecordForm({
    id: partner.id,
    schema: z.transform(asShown).pipe(schema),
    defaultValues,
    saver: usePartnerSaver(),
    async namesakes(fields) {
      const alike = await searchPartners(
        {name: fields.name, active: 'any'},
        {limit: MOST_PER_PAGE},
      );
      return alike.filter(other => areNamesakes(fields, other));
    },
    onSaved,
  });
  return {...form, kinds, shows};
}
