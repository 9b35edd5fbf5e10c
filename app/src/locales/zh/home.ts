import type {home as source} from '../en/home';
import type {Translation} from '../translation';

export const home: Translation<typeof source> = {
  goods: '货品',
  money: '资金',
  drafts_other: '{{count}} 份草稿',
  toPost: '{{waiting}} 份待过账',
  onThisPhone: '保存在本机',
  warnings_other: '{{count}} 条预警',
  stockAndDebts: '库存与欠款',
  kinds: {
    below_cost_other: '{{count}} 个低于成本销售',
    cost_rise_other: '{{count}} 个成本上涨',
    overdue_other: '{{count}} 条逾期',
    expiring_other: '{{count}} 个临期',
    low_stock_other: '{{count}} 条库存不足',
    over_stock_other: '{{count}} 条库存超储',
  },
  alsoKinds: {
    below_cost: '亏本',
    cost_rise: '涨价',
    expiring: '临期',
    low_stock: '缺货',
    over_stock: '积压',
  },
  shortcuts: '快捷操作',
  newProduct: '新建商品',
  newPartner: '新建往来单位',
  newMember: '新建会员卡',
  receiveDraft: '接收草稿',
  steps: {
    title: '开始使用',
    progress: '{{taken}} / {{all}}',
    hide: '隐藏入门步骤',
    products: '添加或导入商品',
    partners: '添加客户和供应商',
    purchase: '采购入库',
    sale: '开出并打印第一张销售单',
  },
};
