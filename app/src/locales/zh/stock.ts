import type {stock as source} from '../en/stock';
import type {Translation} from '../translation';

export const stock: Translation<typeof source> = {
  low: '不足',
  over: '超储',
  out: '缺货',
  byWarehouse: '各仓库库存',
  warehouse: '仓库',
  qty: '数量',
  cost: '成本',
  value: '金额',
  updated: '{{when}}更新',
  details: '详情',
  never: '该商品还没有入过库。',
  nothingLow: '没有库存不足的商品',
  nothingLowHint: '商品低于最低库存时会显示在这里。',
  nothingHeld: '这里没有库存',
  nothingHeldHint: '通过采购、调拨或盘点即可入库。',
};
