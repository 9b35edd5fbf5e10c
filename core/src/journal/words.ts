import type {Language} from '../text/languages';
import type {BookAccount} from './accounts';

const en = {
  title: 'Journal',
  headings: {
    date: 'Date',
    number: 'Number',
    account: 'Account',
    partner: 'Partner',
    debit: 'Debit',
    credit: 'Credit',
  },
  /** In place of a number, on the two entries that are not documents. */
  entries: {opening: 'Opening', rounding: 'Rounding'},
  accounts: (tax: string): Record<BookAccount, string> => ({
    receivables: 'Accounts receivable',
    payables: 'Accounts payable',
    stock: 'Stock',
    sales: 'Sales',
    cost: 'Cost of sales',
    salesTax: `${tax} on sales`,
    purchasesTax: `${tax} on purchases`,
    stockLosses: 'Stock losses',
    roundedOff: 'Rounded off',
    cashShort: 'Cash short or over',
    opening: 'Opening balances',
    stockRounding: 'Rounding differences',
  }),
};

export const journalWords: Record<Language, typeof en> = {
  en,
  es: {
    title: 'Libro diario',
    headings: {
      date: 'Fecha',
      number: 'Número',
      account: 'Cuenta',
      partner: 'Contacto',
      debit: 'Debe',
      credit: 'Haber',
    },
    entries: {opening: 'Apertura', rounding: 'Redondeo'},
    accounts: tax => ({
      receivables: 'Clientes',
      payables: 'Proveedores',
      stock: 'Existencias',
      sales: 'Ventas',
      cost: 'Coste de ventas',
      salesTax: `${tax} repercutido`,
      purchasesTax: `${tax} soportado`,
      stockLosses: 'Mermas',
      roundedOff: 'Redondeos',
      cashShort: 'Diferencias de caja',
      opening: 'Saldos iniciales',
      stockRounding: 'Diferencias de valoración',
    }),
  },
  zh: {
    title: '会计分录',
    headings: {
      date: '日期',
      number: '单号',
      account: '科目',
      partner: '往来单位',
      debit: '借方',
      credit: '贷方',
    },
    entries: {opening: '期初', rounding: '尾差'},
    accounts: tax => ({
      receivables: '应收账款',
      payables: '应付账款',
      stock: '库存商品',
      sales: '主营业务收入',
      cost: '主营业务成本',
      salesTax: `${tax}（销项）`,
      purchasesTax: `${tax}（进项）`,
      stockLosses: '存货损失',
      roundedOff: '抹零',
      cashShort: '现金长短款',
      opening: '期初余额',
      stockRounding: '计价尾差',
    }),
  },
};
