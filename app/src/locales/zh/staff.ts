import type {staff as source} from '../en/staff';
import type {Translation} from '../translation';

export const staff: Translation<typeof source> = {
  title: '员工与角色',
  add: '邀请员工',
  alone: '目前只有你一个人。邀请员工后，每人都能在自己的设备上处理各自的工作。',
  you: '你',
  invited: '已邀请',
  inviteEnded: '邀请已失效',
  signsInAs: '登录账号：{{address}}',
  noAddress: '只能用邀请码登录。对方可在设置中添加邮箱或手机号。',
  wayBack: {
    address: '对方可用 {{address}} 再次登录。',
    invite: '对方再次登录需要新的邀请码。',
  },
  name: '姓名',
  roles: '角色',
  ownAccount: '专属账户',
  ownAccountHint: '可以查看、盘点和转出，其单据默认使用它。',
  ownWarehouse: '专属仓库',
  ownWarehouseHint: '可以查看、盘点和转出，其单据默认使用它。',
  noPlace: '无',
  yourRolesChanged: '你的角色已变更，之前打开的页面已关闭。',
  needsRole: '请至少选择一个角色。',
  duties: {
    owner: '全部功能，包括员工、设置和作废',
    sales: '销售、退货和收款，看不到成本',
    warehouse: '采购、调拨和盘点，可以看到成本',
    bookkeeper: '收付款、费用、余额和利润',
    accountant: '可查看和导出全部内容，不能修改',
  },
  createInvite: '生成邀请码',
  newInvite: '重新邀请',
  invite: {
    title: '{{name}}的邀请码',
    howTo:
      '请对方用设备相机扫描此码，或在应用中选择“邀请码”后扫描。点“分享”可发送链接。',
    qr: '邀请二维码',
    validity: '仅可使用一次，有效期至 {{date}}。',
    message:
      '邀请你在 Stockslip 加入{{company}}：\n{{link}}\n\n也可以在应用中输入：\n服务器地址：{{server}}\n邀请码：{{inviteCode}}',
  },
  signOut: {
    action: '强制退出',
    question: '让{{name}}在所有设备上退出登录？',
    effect: '适用于设备丢失。{{wayBack}}',
    done: '{{name}}已退出登录。',
  },
  deactivate: {
    action: '停用',
    question: '停用{{name}}？',
    effect:
      '对方将立即无法访问，其已过账的单据仍保留在账上。\n\n草稿和无信号时开的单据只存在对方的设备上，停用后将无法过账。请先让对方过账；如有遗漏，可重新启用后再过账。',
    done: '已停用{{name}}。',
  },
  reactivate: {
    action: '重新启用',
    question: '重新启用{{name}}？',
    effect: '{{wayBack}}',
    done: '已重新启用{{name}}。',
  },
};
