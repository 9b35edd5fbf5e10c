import {useNavigation} from '@react-navigation/native';
import type {Product} from '@stockslip/core/api/records';
import {usePermissions} from '../../hooks/usePermissions';
import {useRecordActions} from '../records/useRecordActions';
import {useProductSaver} from './useProductSaver';

export function useProductActions() {
  const navigation = useNavigation();
  const {can} = usePermissions();
  return useRecordActions<Product>({
    mayEdit: () => can('editProducts'),
    nameOf: ({name}) => name,
    edit: ({id}) => navigation.navigate('ProductForm', {id}),
    update: useProductSaver().update,
  });
}
