import type {waiting as source} from '../en/waiting';
import type {Translation} from '../translation';

export const waiting: Translation<typeof source> = {
  bar: {
    waits_other: '{{count}} 张单据等待过账',
    post: '立即过账',
    posting: '正在过账第 {{at}} 张，共 {{all}} 张…',
    troubled_other: '{{count}} 张单据未能过账',
    see: '查看原因',
  },
  byItself: '恢复信号后自动过账',
  byItselfNote: '等待中的单据会按发生顺序自动发送。',
  postAsPaid: '已收款并过账 · {{account}}',
  slip: '小票 {{reference}}',
  slipLabel: '小票',
  slipOut: '此单等待过账，小票号为 {{reference}}，客户可能已拿到小票。',
  change: {
    action: '修改',
    title: '修改小票 {{reference}}？',
    message:
      '客户可能已拿到这张小票，请把新的交给客户。老板会看到它被修改过。改完后请再点一次过账。',
  },
  deleteTitle: '删除小票 {{reference}}？',
  deleteMessage:
    '客户可能已拿到这张小票。其货物和款项都不会入账，老板会看到它被删除。',
  short: {
    title: '账面库存不足',
    message: '{{why}}录入这些库存之前无法过账，交货前请先核对。',
  },
  doubt: '此单可能不被接受。{{why}}',
  card: '加上本设备上等待的单据，卡内将有 {{amount}}。',
};
