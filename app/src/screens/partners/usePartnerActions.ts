import {useNavigation} from '@react-navigation/native';
import {
  canDeactivatePartner,
  canEditPartner,
} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../hooks/usePermissions';
import {balancesOf} from '../../parts/partners/balances';
import {usePartnerSaver} from '../../parts/partners/usePartnerSaver';
import {usePartnerText} from '../../parts/partners/usePartnerText';
import {useRecordActions} from '../../parts/records/useRecordActions';

export function usePartnerActions() {
  const {t} = useTranslation();
  const {debts} = usePartnerText();
  const navigation = useNavigation();
  const {roles} = usePermissions();
  return useRecordActions<Partner>({
    mayEdit: ({kind}) => canEditPartner(roles, kind),
    nameOf: ({name}) => name,
    edit: ({id}) => navigation.navigate('PartnerForm', {id}),
    update: usePartnerSaver().update,
    obstacle: partner =>
      !canDeactivatePartner(roles, partner) &&
      t('records.deactivate.partnerNotYours'),
    consequences: partner => [
      balancesOf(partner).some(({state}) => state !== 'settled') &&
        t('records.deactivate.partner', {debts: debts(partner)}),
    ],
  });
}
