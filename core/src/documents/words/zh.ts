import type {TypeNames} from './en';

export const typeNames: TypeNames = {
  full: {
    sale: '销售单',
    purchase: '采购单',
    transfer: '同价调拨单',
    sale_return: '销售退货单',
    purchase_return: '采购退货单',
    count: '盘点单',
    write_off: '报损单',
    receipt: '收款单',
    payment: '付款单',
    fund_transfer: '转款单',
    cash_expense: '现金费用单',
    general_expense: '一般费用单',
    cash_count: '现金盘点单',
  },
  short: {
    sale: '销售',
    purchase: '采购',
    transfer: '调拨',
    sale_return: '销售退货',
    purchase_return: '采购退货',
    count: '盘点',
    write_off: '报损',
    receipt: '收款',
    payment: '付款',
    fund_transfer: '转款',
    cash_expense: '现金费用',
    general_expense: '一般费用',
    cash_count: '现金盘点',
  },
};
