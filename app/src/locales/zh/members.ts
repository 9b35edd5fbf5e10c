import type {members as source} from '../en/members';
import type {Translation} from '../translation';

export const members: Translation<typeof source> = {
  one: '会员',
  new: '新建会员',
  edit: '编辑会员',
  create: '新建会员卡',
  choose: '选择会员卡',
  search: '卡号、电话或姓名',
  none: '还没有会员',
  noneHint: '会员卡让老顾客享受折扣，每次消费还能积分。',
  unknownCard: '没有与 {{code}} 匹配的会员卡。',
  cardNo: '卡号',
  holder: '持卡人',
  phone: '电话',
  level: '等级',
  levelExample: '例如：金卡',
  discount: '优惠比例',
  off: '优惠 {{percent}}',
  details: '详细信息',
  points: '积分',
  pointsUnit_other: '积分',
  balance: '余额',
  adjust: {
    title: '调整余额',
    add: '增加',
    take: '扣减',
    amount: '金额',
    now: '当前余额为 {{amount}}。',
    note: '原因',
    done: '余额已调整为 {{amount}}。',
  },
};
