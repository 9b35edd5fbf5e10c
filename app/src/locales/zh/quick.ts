import type {quick as source} from '../en/quick';
import type {Translation} from '../translation';

export const quick: Translation<typeof source> = {
  title: '添加商品',
  browse: '浏览商品',
  search: '搜索全部商品',
  add: '添加{{name}}',
  change: '修改{{name}}的数量',
  addUnit: '按其他单位添加一行：{{unit}}',
  hint: '选择商品，然后输入数量。',
  notAQuantity: '请输入数量，例如 12。',
  noProducts: '还没有商品。',
  noneInGroup: '此分组没有商品。请选择其他分组或搜索。',
  usual: {
    title: '常购商品',
    pick: '挑选',
    addAll: '全部添加',
    added_other: '已添加 {{count}} 行',
    allOn: '常购商品都已添加。',
  },
};
