import {lossWords} from '@stockslip/core/losses/words';
import type {losses as source} from '../en/losses';
import type {Translation} from '../translation';

export const losses: Translation<typeof source> = {
  ...lossWords.zh,
  writeOff: '登记报损',
  chooseReason: '请选择报损原因。',
  soldOn: '{{date}}售出',
  card: {
    allDates: '全部日期',
    heldNow: '当前库存',
    unitsNow: '当前（{{unit}}）',
    left: '结存 {{qty}}',
    from: '来自{{name}}',
    to: '调往{{name}}',
    nothing: '没有出入库记录',
    nothingHint: '请换个日期或仓库。',
  },
  damaged: {
    chip: '标记破损',
    title: '破损商品',
    about: '照常给客户退款或冲账。破损商品直接报损，不再入库。',
    all: '全部破损',
    howMany: '破损数量',
    upTo: '请输入大于 0 且不超过 {{qty}} 的数量。',
    note: '破损，已报损',
  },
};
