import type {drafts as source} from '../en/drafts';
import type {Translation} from '../translation';

export const drafts: Translation<typeof source> = {
  receive: '接收草稿',
  postAll: '全部过账（{{waiting}} 张待过账）',
  postedSome: '已过账 {{posted}}/{{all}} 张',
  withheld: '你的角色已无权查看成本，采购草稿已隐藏，仍保存在这台设备上。',
  empty: {
    title: '没有草稿',
    message: '单据会边填边存到这里，过账前只保存在这台设备上。',
  },
  status: {
    notSaved: '未保存',
    refused: '过账失败',
    conflict: '与已过账不同',
    changed: '需再次过账',
    unanswered: '等待响应',
    waiting: '待过账',
    handedOver: '已转交',
    in_progress: '验货中',
    partial: '部分验货',
    complete: '已验货',
  },
  date: {
    old: '已超过{{days}}天的补录期限。要保留此日期，请把草稿转交给老板，或请老板放宽期限。',
    oldCorrection:
      '已超过{{days}}天的补录期限。请把这张更正单转交给老板，或改为新单据。',
    closed: '已结账至{{date}}。请选择之后的日期，或请老板在设置中反结账。',
  },
  outcomes: {
    posted: '已过账：{{number}}',
    postedWithRest: '已过账：{{number}}。未发部分已存为新草稿。',
    deactivated: '已停用：{{names}}。请重新启用后再过账，或另选。',
    gone: '已不存在：{{names}}。请删除或另选后再过账。',
    storageFailed: '草稿无法保存，因此没有发送。请清理设备空间后重试。',
  },
  delete: {
    action: '删除草稿',
    title: '删除这张草稿？',
    message: '删除后无法恢复。',
    handedOver: '另一台设备仍保留这张草稿，并且可以过账。',
    wasPosted: '它已经过账，单号 {{number}}。老板可以作废。',
    mayBePosted: '这张草稿可能已经过账，服务器响应后才能删除。',
    failed: '草稿删除失败，请重试。',
  },
  unreadable: {
    all: '无法读取这台设备上的草稿，没有删除任何内容。',
    some_other: '有 {{count}} 张草稿无法读取，仍保留在设备上。',
    delete_other: '删除无法读取的草稿',
  },
};
