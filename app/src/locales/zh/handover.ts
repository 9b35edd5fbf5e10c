import type {handover as source} from '../en/handover';
import type {Translation} from '../translation';

export const handover: Translation<typeof source> = {
  title: '转交草稿',
  code: '转交二维码',
  position: '第 {{position}} 个，共 {{total}} 个',
  previous: '上一个二维码',
  next: '下一个二维码',
  how_other: '在另一台设备上打开“草稿”，扫描这 {{count}} 个二维码。',
  locked: '在对方交回或你收回之前，本机的草稿保持锁定。',
  scanBack: '扫码接回',
  takeBack: '收回',
  takeBackTitle: '收回这份草稿？',
  takeBackMessage:
    '对方设备上的修改和验货结果不会带回。两份草稿只有一份能过账。',
  cannot: '这份草稿无法转交',
  gone: '这份草稿已不在本机',
  receiveTitle: '接收草稿',
  receiveHow: '将相机对准另一台设备或草稿小票上的二维码，无需联网。',
  progress: '已读取 {{read}} 个，共 {{total}} 个',
  missing: '还需扫描：{{positions}}',
  received: '已接收草稿',
  kept: {
    order: '已接收验货结果，你之后对订单的修改已保留。',
    inspection: '本机已有这份订单，你的验货结果已保留。',
  },
  postedElsewhere:
    '你的一份草稿已在另一台设备上过账，单号 {{number}}，本机不再保留。',
  inspectOnly: '你可以验货并交回这份订单，只有销售人员可以修改或过账。',
  readOnly: '你的角色不能修改或过账这份草稿，请转交给有权限的人。',
  notStored: '已接收草稿，但未能保存。设备存储空间可能已满。',
  replaceTitle: '本机已有这份草稿',
  replaceMessage: '替换后，你在本机的修改和验货结果将丢失。',
  replace: '替换本机草稿',
  keepMine: '保留本机草稿',
  problems: {
    empty: '请先添加一行。',
    too_many_lines: '一次最多转交 {{most}} 行，请拆分为几份草稿。',
    too_large: '文字太多，二维码容纳不下，请拆分为几份草稿。',
    foreign: '这不是 Stockslip 草稿的二维码。',
    damaged: '二维码已损坏，请对方重新显示或打印。',
    newer_version: '此二维码来自更新版本的 Stockslip，请先更新本机应用。',
    other_company: '这份草稿属于另一家公司。',
    not_your_role: '你的角色不能处理这类单据。',
    posted: '这份草稿已过账，单号 {{number}}。',
    already_sent: '本机已把这份草稿发往服务器，请在“草稿”中打开查看结果。',
  },
};
