import type {Side} from '../documents/types';
import {isZero} from '../numbers/decimal';
import {can, canSeeBalance} from '../roles/permissions';
import type {Roles} from '../roles/roles';
import {searchText} from '../text/search';
import {contactQueryForms, phoneDigits} from './phones';
import {withChanges, type RecordRules, type WholeOf} from './rules';
import {PARTNER_KINDS, type Partner} from './schemas';

export type PartnerKind = Partner['kind'];
export type WholePartner = WholeOf<Partner>;
export type PartnerChanges = Partial<
  Omit<Partner, 'id' | 'receivable' | 'payable'>
>;

export type TradeKind = 'customer' | 'supplier';

export const SIDE_OF = {
  customer: 'receivable',
  supplier: 'payable',
} as const satisfies Record<TradeKind, Side>;

export const tradesAs = (partner: Pick<Partner, 'kind'>, kind: TradeKind) =>
  partner.kind === kind || partner.kind === 'both';

/** The fields that need the `setTerms` permission. */
const TERMS = [
  'creditDays',
  'creditLimit',
  'openingReceivable',
  'openingPayable',
  'openingDate',
  'taxRateId',
  'priceListId',
] as const;

/** A partner who is both counts as a customer to sales staff, and as a supplier to the warehouse. */
export const canEditPartner = (roles: Roles, kind: PartnerKind) =>
  (kind !== 'supplier' && can(roles, 'editCustomers')) ||
  (kind !== 'customer' && can(roles, 'editSuppliers'));

/** The kinds that these roles may give a new partner, or one who is now of kind `current`. */
export function assignableKinds(
  roles: Roles,
  current?: PartnerKind,
): PartnerKind[] {
  if (can(roles, 'editCustomers') && can(roles, 'editSuppliers'))
    return [...PARTNER_KINDS];
  const kinds: PartnerKind[] = current ? [current] : ['customer', 'supplier'];
  return kinds.filter(kind => canEditPartner(roles, kind));
}

/** Deactivating takes a partner off the lists, which must be no way to hide a debt. */
export const canDeactivatePartner = (
  roles: Roles,
  {receivable = '0', payable = '0'}: Partner,
) =>
  (isZero(receivable) && isZero(payable)) ||
  can(roles, 'deactivateWithBalance');

const blank: Omit<WholePartner, 'id'> = {
  active: true,
  name: '',
  kind: 'customer',
  contact: null,
  phone: null,
  address: null,
  email: null,
  taxNumber: null,
  taxRateId: null,
  priceListId: null,
  creditDays: null,
  creditLimit: null,
  openingReceivable: '0.00',
  openingPayable: '0.00',
  openingDate: null,
  receivable: '0.00',
  payable: '0.00',
};

function mayEdit(roles: Roles, changes: PartnerChanges, before?: WholePartner) {
  const kind = changes.kind ?? before?.kind;
  if (!kind || !assignableKinds(roles, before?.kind).includes(kind))
    return false;
  const deactivates = before?.active && changes.active === false;
  if (deactivates && !canDeactivatePartner(roles, before)) return false;
  // A new partner's terms may be sent empty. Comparing with stored ones would give a hidden figure away.
  const setsTerms = TERMS.some(
    term =>
      changes[term] !== undefined && (before || changes[term] !== blank[term]),
  );
  return !setsTerms || can(roles, 'setTerms');
}

export const partnerRules: RecordRules<WholePartner, Partner, PartnerChanges> =
  {
    blank,
    apply: withChanges,
    mayEdit,
    uniqueKeys: () => [],
    nameOf: partner => partner.name,
    searchText: ({name, contact, phone}) =>
      searchText(name, contact, phoneDigits(phone)),
    queryForms: contactQueryForms,
    seenBy(roles, partner) {
      const {
        creditLimit,
        openingReceivable,
        receivable,
        openingPayable,
        payable,
        openingDate,
        ...seen
      } = partner;
      return {
        ...seen,
        ...(canSeeBalance(roles, 'receivable') && {
          creditLimit,
          openingReceivable,
          openingDate,
          receivable,
        }),
        ...(canSeeBalance(roles, 'payable') && {openingPayable, payable}),
      };
    },
  };
