import type {desk as source} from '../en/desk';
import type {Translation} from '../translation';

export const desk: Translation<typeof source> = {
  search: {
    title: '查找',
    prompt: '查找商品、往来单位或单据',
    field: '名称、编码、单号或页面',
    results: '查找结果',
    noDocuments: '服务器恢复响应后才能查找单据。',
  },
  unknown: {
    screen: '未找到',
    title: '此地址没有对应的页面',
    message: '请检查链接是否完整、有无输错。',
  },
  refused: {
    screen: '无权访问',
    title: '你的角色不能打开此页面',
    message: '老板可以在“设置”中更改你的角色。',
  },
  goHome: '返回首页',
  latestDocuments: '最新单据',
};
