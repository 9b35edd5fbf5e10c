import type {orders as source} from '../en/orders';
import type {Translation} from '../translation';

export const orders: Translation<typeof source> = {
  title: '订单',
  kinds: {
    customer: '客户订单',
    supplier: '供应商订单',
  },
  dueDate: '交货日期',
  saved: '已保存为订单 {{number}}',
  overCreditLimit: '超出客户的信用额度。请先收款，或询问老板。',
  driver: {
    label: '送货员',
  },
};
