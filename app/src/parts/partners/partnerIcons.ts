import type {PartnerKind} from '@stockslip/core/records/partners';
import type {IconName} from '../../components/basics/Icon';

export const partnerIcons: Record<PartnerKind, IconName> = {
  customer: 'person-outline',
  supplier: 'business-outline',
  both: 'people-outline',
};
