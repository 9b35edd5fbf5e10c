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
  noParent: '无上级分类',
  settingsNote: '按商品种类浏览、盘点和查看报表',
  placing: '归类',
  addPlacing: '添加供应商或货位',
  shelfExample: '例如 A3',
  onShelf: '货位 {{shelf}}',
  noneHeld: '账上{{name}}没有{{group}}的库存。',
};
