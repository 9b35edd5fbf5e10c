import type {auth as source} from '../en/auth';
import type {Translation} from '../translation';

export const auth: Translation<typeof source> = {
  tagline: '进货、销售、盘点、打单。',
  signIn: '登录',
  ended: '你已被退出登录，草稿仍保存在本机。',
  server: {
    label: '服务器地址',
    hint: '每家公司使用自己的服务器，可向老板询问。',
    invalid: '请输入类似 stock.example.com 的地址。',
    needsHttps: '地址必须以 https:// 开头。',
    unreachable: '该地址没有 Stockslip 服务器响应，请检查地址和网络。',
  },
  address: {
    way: '邮箱或手机',
    label: '邮箱或手机号',
    hint: '我们会发送验证码，无需密码。',
    optionalHint: '选填。填写后，再次登录无需新的邀请码。',
    noSender: '此服务器不支持这种发送方式，请在邮箱和手机号之间换一种。',
  },
  invite: {
    way: '邀请码',
    label: '邀请码',
    scan: '扫描邀请码',
    join: '加入公司',
    notAnInvite: '这不是 Stockslip 的邀请码。',
    wrong: '邀请码有误、已使用或已过期，请向老板索取新的。',
  },
  code: {
    send: '发送验证码',
    title: '输入验证码',
    sentTo: '六位验证码已发送至 {{address}}。',
    label: '验证码',
    sixDigits: '验证码为六位数字。',
    eitherWrong: '验证码或邀请码有误、已使用或已过期。',
    sendAgain: '重新发送',
    sentAgain: '新的验证码已发送。',
  },
  company: {
    title: '创建公司',
    message: '你将成为公司的老板，之后可以邀请员工。',
    ownerName: '你的姓名',
    create: '创建公司',
    another: '再创建一家公司',
    anotherNote: '账目和员工各自独立',
    haveInvite: '已有邀请码？返回登录',
  },
  noCompany: {
    choose: {
      title: '选择公司',
      message: '你登录后获得了新的访问权限。',
    },
    removed: {
      title: '你已无权访问',
      message:
        '{{names}}的老板已将你停用。如有误，请对方重新启用后再登录。草稿仍保存在本机。',
    },
    closed: {
      title: '你需要邀请码',
      message:
        '你不是此服务器上任何公司的员工，且只有老板可以再创建公司。请向老板索取邀请码，或用以前的邮箱或手机号登录。',
    },
    back: '返回登录',
  },
  addAddress: {
    title: '添加邮箱或手机号',
    note: '再次登录无需邀请码',
    message: '添加后，你可以在任何设备上再次登录，无需新的邀请码。',
    action: '添加',
    done: '现在可以用 {{address}} 登录了。',
  },
  join: {
    title: '加入其他公司',
    addressHint: '请填写你登录所用的邮箱或手机号，以便在公司之间切换。',
  },
  signOut: {
    action: '退出登录',
    title: '退出登录？',
    message: '草稿会保留在本机，再次登录后可继续使用。',
    lastOwnerTitle: '请先添加邮箱或手机号',
    lastOwner: '本公司的老板都还没有添加。退出后，可能没有人能再邀请你。',
    needsInvite: '再次登录需要老板发新的邀请码。草稿会保留在本机。',
  },
};
