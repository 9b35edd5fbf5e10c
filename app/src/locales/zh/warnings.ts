import type {warnings as source} from '../en/warnings';
import type {Translation} from '../translation';

export const warnings: Translation<typeof source> = {
  kinds: {
    low_stock: '库存不足',
    over_stock: '库存超储',
    expiring: '临期',
    cost_rise: '成本上涨',
    below_cost: '低于成本销售',
    overdue: '应收逾期',
  },
  minimum: '最低 {{limit}}',
  maximum: '最高 {{limit}}',
  unpaid_other: '{{amount}} 超过 {{count}} 天未付',
  none: '没有预警',
  noneHint: '库存低于下限或高于上限，或客户欠款超过账期时，会在这里提醒你。',
  reorder: '一键补货',
  reordered_other: '已生成 {{count}} 张采购草稿。',
  alreadyDrafted: '库存不足的商品都已在采购草稿中。',
  notSaved: '草稿未能保存到本机，请在退出应用前清理存储空间。',
};
