import {useNavigation} from '@react-navigation/native';
import type {Partner} from '@stockslip/core/api/records';
import {canEditPartner} from '@stockslip/core/records/partners';
import {usePermissions} from '../../hooks/usePermissions';
import {useRecordActions} from '../records/useRecordActions';
import {usePartnerSaver} from './usePartnerSaver';

export function usePartnerActions() {
  const navigation = useNavigation();
  const {roles} = usePermissions();
  return useRecordActions<Partner>({
    mayEdit: ({kind}) => canEditPartner(roles, kind),
    nameOf: ({name}) => name,
    edit: ({id}) => navigation.navigate('PartnerForm', {id}),
    update: usePartnerSaver().update,
  });
}
