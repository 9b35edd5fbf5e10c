import {journalWords} from '@stockslip/core/journal/words';
import type {journal as source} from '../en/journal';
import type {Translation} from '../translation';

export const journal: Translation<typeof source> = {
  title: journalWords.zh.title,
  about: '借贷分录，可导入财务软件',
  forAccountant: '给会计',
  exportNote: '单据和会计分录',
  allDates: '全部日期',
  accounts: '分录科目',
  accountsNote: '各科目的名称',
  accountsHint: '按会计的习惯填写各科目的名称或代码。只影响会计分录。',
  ownerNames: '会计分录使用这些名称，老板可以修改。',
  kinds: {
    books: '账簿',
    money: '现金和银行',
    income: '其他收入',
    expense: '费用',
  },
  name: '分录中的名称',
  nameHint: '留空则使用“{{name}}”。',
};
