import type {pricing as source} from '../en/pricing';
import type {Translation} from '../translation';

export const pricing: Translation<typeof source> = {
  agreed: '协议价',
  list: '{{name}}价',
  typed: '手动输入',
  fromQty: '{{origin}}，{{qty}}起',
  lastPaid: '上次成交 {{price}}',
  choices: '可选价格',
  agreedChoice: '协议价',
  margin: '毛利率 {{percent}}',
  belowCost: '低于成本：毛利率 {{percent}}',
  keep: '保存为{{name}}的协议价',
  keepOffline: '没有网络时，此价格仅用于本单。',
  kept: '已与{{name}}约定 {{price}} / {{unit}}',
  lowest: '你最低可按折后 {{price}} 销售。老板或财务可以更低。',
  fields: {
    priceList: '价目表',
    base: '基准价目表',
    price: '价格',
    priceLimit: '降价限额',
  },
};
