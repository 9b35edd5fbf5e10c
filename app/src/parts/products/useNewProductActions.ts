import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Action} from '../../components/buttons/action';
import {usePermissions} from '../../hooks/usePermissions';

/** The ways to add products, or null for a role that may not. */
export function useNewProductActions() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  if (!usePermissions().can('editProducts')) return null;
  return {
    create: {
      label: t('products.create'),
      icon: 'add',
      onPress: () => navigation.navigate('ProductForm'),
    },
    service: {
      label: t('products.newService'),
      icon: 'car-outline',
      onPress: () => navigation.navigate('ProductForm', {kind: 'service'}),
    },
    import: {
      label: t('lists.import'),
      icon: 'cloud-upload-outline',
      onPress: () => navigation.navigate('Import', {kind: 'products'}),
    },
  } satisfies Record<string, Action>;
}
