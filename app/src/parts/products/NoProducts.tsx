import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../components/states/EmptyState';
import {useNewProductActions} from './useNewProductActions';

export function NoProducts() {
  const {t} = useTranslation();
  const add = useNewProductActions();
  return (
    <EmptyState
      icon="pricetags-outline"
      title={t('products.none')}
      message={t(add ? 'products.noneHint' : 'products.noneAskOwner')}
      actions={add ? [add.create, add.import] : []}
    />
  );
}
