import {useNavigation} from '@react-navigation/native';
import type {MemberCard} from '@stockslip/core/api/records';
import {usePermissions} from '../../hooks/usePermissions';
import {useRecordActions} from '../records/useRecordActions';
import {useMemberSaver} from './useMemberSaver';

export function useMemberActions() {
  const navigation = useNavigation();
  const {can} = usePermissions();
  return useRecordActions<MemberCard>({
    mayEdit: () => can('useMemberCards'),
    nameOf: ({holder}) => holder,
    edit: ({id}) => navigation.navigate('MemberForm', {id}),
    update: useMemberSaver().update,
  });
}
