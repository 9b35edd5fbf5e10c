import type {groups as source} from '../en/groups';
import type {Translation} from '../translation';

export const groups: Translation<typeof source> = {
  title: '商品分类',
  one: '分类',
  search: '搜索分类',
  noGroup: '未分类',
  parent: '上级分类',
  supplier: '常用供应商',
  shelf: '货位',
  saleUnit: '常用销售单位',
  purchaseUnit: '常用采购单位',
};
