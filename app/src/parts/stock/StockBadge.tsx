import {Badge} from '../../components/basics/Badge';
import type {StockedProduct} from '../../sync/stockLevels';
import {useStockStatus} from './useStockStatus';

export function StockBadge({product}: {product: StockedProduct}) {
  const status = useStockStatus()(product);
  return status && <Badge {...status} />;
}
