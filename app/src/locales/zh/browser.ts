import type {browser as source} from '../en/browser';
import type {Translation} from '../translation';

export const browser: Translation<typeof source> = {
  invited: '你已登录，又打开了一个邀请。',
  update: {
    ready: 'Stockslip 有新版本了。',
    action: '更新',
    otherTabs: '请先关闭 Stockslip 的其他标签页。',
  },
  drafts: {
    evictable:
      '空间不足或长期未用时，浏览器可能清除草稿和尚未发送的日结。请尽快过账，或在浏览器菜单中安装 Stockslip。',
    plainHttp:
      '未启用 HTTPS，空间不足或长期未用时，浏览器可能清除草稿和尚未发送的日结。请尽快过账。',
  },
  plainHttp:
    '此服务器未启用 HTTPS，连接未加密。启用后还可以离线打开、用摄像头扫码，并使用蓝牙和 USB 打印机。',
};
