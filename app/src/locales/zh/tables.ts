import type {tables as source} from '../en/tables';
import type {Translation} from '../translation';

export const tables: Translation<typeof source> = {
  number: '单号',
  reference: '对方单号',
  paidThen: '当时已付',
  draft: '草稿',
  lines: '行数',
  warning: '预警',
  limit: '限度',
  noticed: '发现日期',
  now: '当前',
  chart: '图表',
  documents_other: '{{n}} 张单据',
  voidedLeftOut_other: '另有 {{n}} 张已作废，未计入',
  products_other: '{{n}} 种商品',
  partners_other: '{{n}} 个往来单位',
  members_other: '{{n}} 位会员',
  drafts_other: '{{n}} 份草稿',
  warnings_other: '{{n}} 条预警',
  events_other: '{{n}} 条记录',
};
