import type {margins as source} from '../en/margins';
import type {Translation} from '../translation';

export const margins: Translation<typeof source> = {
  title: '成本上涨',
  raised_other: '{{n}} 个商品的成本上涨了。',
  review: '查看价格',
  customers_other: '{{n}} 位客户：{{names}}',
  following: '跟随以上价格的价目表',
  raiseFor: '新价格，毛利率 {{margin}}',
  raiseNamed: '调整 {{name}}',
  newPrice: '{{name}} 的新价格：{{price}}',
  reprice_other: '调整 {{n}} 个价格',
  keep: '维持原价',
  keepAll: '全部维持',
  keepNamed: '维持 {{name}} 的原价',
  keepQuestion_other: '维持 {{n}} 个商品的原价？',
  keepMessage: '即接受较低的毛利率。只有成本再次上涨时才会再提醒。',
  more: '处理完这些后，还会显示 {{n}} 个。',
  none: '没有毛利被压缩的价格',
  noneHint: '进货使成本上涨时，受影响的价格和客户会显示在这里。',
  wasCost: '原成本 {{cost}}',
  itCost: '成本 {{cost}}',
  perUnit: '每{{unit}}',
  nowPer: '现成本/{{unit}}',
  soldPer: '售价/{{unit}}',
  noSales: '没有低于成本的销售',
  belowCostHint:
    '销售单 {{days}} 天后移出此列表；作废、退货或成本更正后会提前移出。',
};
