import {useNavigation} from '@react-navigation/native';
import {isZero} from '@stockslip/core/numbers/decimal';
import type {MemberCard} from '@stockslip/core/records/schemas';
import {useTranslation} from 'react-i18next';
import {useFormat} from '../../hooks/useFormat';
import {usePermissions} from '../../hooks/usePermissions';
import {useRecordActions} from '../../parts/records/useRecordActions';
import {useMemberSaver} from './useMemberSaver';

export function useMemberActions() {
  const {t} = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const {can} = usePermissions();
  return useRecordActions<MemberCard>({
    mayEdit: () => can('useMemberCards'),
    nameOf: ({holder}) => holder,
    edit: ({id}) => navigation.navigate('MemberForm', {id}),
    update: useMemberSaver().update,
    consequences: ({balance, points}) => [
      (!isZero(balance) || points !== 0) &&
        t('records.deactivate.card', {
          amount: format.money(balance),
          points: format.qty(String(points)),
        }),
    ],
  });
}
