import {useNavigation} from '@react-navigation/native';
import {
  canDeactivatePartner,
  canEditPartner,
} from '@stockslip/core/records/partners';
import type {Partner} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../hooks/usePermissions';
import {useRecordActions} from '../records/useRecordActions';
import {balancesOf} from './balances';
import {usePartnerSaver} from './usePartnerSaver';
import {usePartnerText} from './usePartnerText';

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
