import {useNavigation} from '@react-navigation/native';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../hooks/usePermissions';
import {qtyIn, type StockedProduct} from '../../sync/stockLevels';
import {useRecordActions} from '../records/useRecordActions';
import {useStockText} from '../stock/useStockText';
import {useProductSaver} from './useProductSaver';

export function useProductActions() {
  const {t} = useTranslation();
  const {withUnit} = useStockText();
  const navigation = useNavigation();
  const {can} = usePermissions();
  return useRecordActions<StockedProduct>({
    mayEdit: () => can('editProducts'),
    nameOf: ({name}) => name,
    edit: ({id}) => navigation.navigate('ProductForm', {id}),
    update: useProductSaver().update,
    consequences: ({stock, unit}) => [
      stock.some(({qty}) => !isZero(qty)) &&
        t('records.deactivate.product', {qty: withUnit(qtyIn(stock), unit)}),
    ],
  });
}
