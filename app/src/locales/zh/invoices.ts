import type {invoices as source} from '../en/invoices';
import type {Translation} from '../translation';

export const invoices: Translation<typeof source> = {
  profile: {
    title: '商户资料',
    note: '账单上的标志、地址和付款方式',
    identity: '商户信息',
    contact: '地址和联系方式',
    page: '账单和对账单',
    emailHint: '对方回复你发出的邮件时，会发到这里。',
    keptHint: '每张单据保留过账时的地址和税号。',
    howToPay: '付款方式',
    howToPayHint: '例如开户行和账号。',
    paper: '纸张大小',
    papers: {a4: 'A4', letter: 'Letter'},
  },
  logo: {
    title: '标志',
    hint: 'PNG 或 JPEG 文件，最大 {{mb}} MB。',
    choose: '选择标志',
    saved: '标志已保存',
    remove: '移除标志',
    removeQuestion: '移除标志？',
  },
  pdf: 'PDF',
  pdfOf: '{{title}}（PDF）',
  preparing: '正在生成 PDF…',
  mailTo: '发邮件到 {{address}}',
  addEmail: '添加邮箱后即可发送',
  mailQuestion: '用邮件发送？',
  mailMessage: '{{what}} 将以 PDF 发送到 {{address}}。',
  send: '发送',
  sending: '正在发送…',
  sent: '已发送到 {{address}}',
};
