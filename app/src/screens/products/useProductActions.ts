import {useNavigation} from '@react-navigation/native';
import type {Product} from '@stockslip/core/api/records';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/action';
import {usePermissions} from '../../hooks/usePermissions';
import {useActivation} from '../records/useActivation';
import {useProductSaver} from './useProductSaver';

/** Gives what this user may do to a product. */
export function useProductActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {can} = usePermissions();
  const activation = useActivation(useProductSaver().update);

  return (product: Product): Action[] =>
    can('editProducts')
      ? [
          {
            label: t('common.edit'),
            icon: 'create-outline',
            onPress: () => navigation.navigate('ProductForm', {id: product.id}),
          },
          activation(product, product.name),
        ]
      : [];
}
