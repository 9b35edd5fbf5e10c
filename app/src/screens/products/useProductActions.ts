import {useNavigation} from '@react-navigation/native';
import {isZero} from '@stockslip/core/numbers/decimal';
import {useTranslation} from 'react-i18next';
import {usePermissions} from '../../hooks/usePermissions';
import {useProductSaver} from '../../parts/products/useProductSaver';
import {useRecordActions} from '../../parts/records/useRecordActions';
import {useStockText} from '../../parts/stock/useStockText';
import {qtyIn, type StockedProduct} from '../../sync/stockLevels';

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
