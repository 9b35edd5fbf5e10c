import type {records as source} from '../en/records';
import type {Translation} from '../translation';

export const records: Translation<typeof source> = {
  deactivate: {
    title: '停用{{name}}？',
    about: '停用后不能再用于新业务。历史记录会保留，也可以重新启用。',
    product: '还有库存 {{qty}}，可以盘点、调拨或退货，但不能销售。',
    partner: '{{debts}}，停用后仍可结清。',
    partnerNotYours: '只有老板或财务可以停用还有余额的往来单位。',
    warehouse_other: '仓库里还有 {{count}} 种商品，停用后仍可盘点或调出。',
    account: '账户余额为 {{amount}}，停用后仍可通过转款清零。',
    card: '卡内还有余额 {{amount}}、积分 {{points}}。',
    handsOver: '新单据将默认使用{{name}}。',
    leavesNoDefault:
      '在“录单配置”里重新设置之前，以下单据没有默认值：{{types}}。',
  },
  isDeactivated: '{{name}}已停用。',
  namesake: {
    title: '{{name}}已存在',
    active: '同名的两条记录容易混淆，账目也会分开统计。',
    inactive: '它已被停用。重新启用它，历史记录就不会分散。',
    keepBoth: '两个都保留',
  },
  currency: {
    search: '名称或代码',
    noMatch: '没有找到币种',
    noMatchHint: '试试三位字母代码，如 CNY、USD。',
    hint: '第一张单据过账后不能再更改。',
    unknown:
      '{{code}} 不是有效的币种。请选择账目实际使用的币种，金额不会改变。',
  },
};
