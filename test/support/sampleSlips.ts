import {createFormat} from '@stockslip/app/src/locales/format';
import {documentTypes} from '@stockslip/core/documents/types';
import {emptyDraft} from '@stockslip/core/drafts/draft';
import {createHash} from 'node:crypto';

export const wordingIn = (language, currency = 'USD') => ({
  language,
  currency,
  taxName: 'VAT',
  format: createFormat(language, language, {now: () => new Date()}, currency),
});

export const pageSetup = (changes = {}) => ({
  width: 58,
  charset: 'cp850',
  currency: 'USD',
  language: 'en',
  company: 'Riverside Wholesale',
  header: '',
  footer: '',
  ...changes,
});

export const LONG_NAME =
  'Stone-ground organic wholemeal spelt flour, extra fine, 25 kg';

const goods = [
  {
    productId: 'a',
    name: LONG_NAME,
    unit: 'sack',
    factor: '1.000',
    qty: '12000.500',
    price: '10250.3333',
    discount: '0.125',
    amount: '107632984.17',
  },
  {
    productId: 'b',
    name: 'Crème brûlée à la Peñíscola',
    unit: 'case',
    factor: '24.000',
    qty: '2.000',
    price: '48.0000',
    discount: '0.000',
    amount: '96.00',
  },
  {
    productId: 'c',
    name: '西湖龙井明前特级绿茶（礼盒装）250克，产地杭州',
    unit: '盒',
    factor: '1.000',
    qty: '3.000',
    price: '88.0000',
    discount: '0.000',
    amount: '264.00',
  },
];

const money = [
  {name: 'Électricité et chauffage du dépôt principal', amount: '1250.00'},
  {name: '微信收款', amount: '80.50'},
];

const partner = {
  partnerName: 'Café Müller 海港咖啡 & Söhne Handelsgesellschaft',
};
const trade = {
  ...partner,
  warehouseName: 'Main store',
  accountName: 'Cash',
  lines: goods,
  total: '107633344.17',
  paid: '100.00',
};
const voucher = {
  accountName: 'Cash',
  lines: money,
  total: '1330.50',
  paid: '1330.50',
};

/** A posted document of each type, with long, accented and Chinese names and nine-figure amounts. */
export const sampleDocuments = [
  {
    type: 'sale',
    ...trade,
    waived: '0.17',
    balanceBefore: '312.40',
    balanceAfter: '107633556.40',
    memberCardNo: 'M-0042',
    points: 107633344,
    note: 'Leave at the back door.\n请轻拿轻放',
  },
  {type: 'purchase', ...trade},
  {
    type: 'transfer',
    warehouseName: 'Main store',
    toWarehouseName: 'Almacén del polígono industrial norte 二号仓',
    lines: goods,
    total: '777.77',
  },
  {
    type: 'sale_return',
    ...trade,
    sourceNumber: 'SO202701050003',
    balanceBefore: '312.40',
    balanceAfter: '-107632931.77',
  },
  {
    type: 'purchase_return',
    ...trade,
    status: 'voided',
    voidedByName: 'Inés',
    voidReason: 'Entered twice',
  },
  {
    type: 'count',
    warehouseName: 'Main store',
    lines: [
      {...goods[0], countedQty: '0.000', bookQty: '4.000', qty: '-4.000'},
      {...goods[1], countedQty: '2.000', bookQty: '50.000', qty: '3.000'},
      {...goods[2], countedQty: '9.000', bookQty: '9.000', qty: '0.000'},
      {
        ...goods[1],
        unit: 'pot',
        factor: '1.000',
        countedQty: '5.000',
        qty: null,
      },
    ],
  },
  {
    type: 'write_off',
    warehouseName: 'Main store',
    reason: 'own_use',
    lines: goods,
  },
  {
    type: 'receipt',
    ...partner,
    ...voucher,
    waived: '0.40',
    balanceBefore: '1330.90',
    balanceAfter: '0.00',
  },
  {
    type: 'payment',
    ...partner,
    ...voucher,
    refund: true,
    balanceBefore: '-2000.00',
    balanceAfter: '-669.50',
  },
  {
    type: 'fund_transfer',
    ...voucher,
    toAccountName: '中国工商银行',
    lines: [{name: 'Cash', amount: '1330.50'}],
  },
  {type: 'cash_expense', ...voucher},
  {
    type: 'general_expense',
    ...partner,
    ...voucher,
    paid: '330.50',
    balanceBefore: '0.00',
    balanceAfter: '1000.00',
  },
].map(document => ({
  number: `${documentTypes[document.type].prefix}202701070014`,
  date: '2027-01-07',
  status: 'posted',
  salespersonName: 'Inés',
  total: '0.00',
  paid: '0.00',
  waived: '0.00',
  ...document,
}));

/** As hard to compress as a real id, and the same on every run. */
const idOf = seed =>
  createHash('md5')
    .update(seed)
    .digest('hex')
    .replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');

export const sampleDraft = (lineCount, changes = {}) => ({
  ...emptyDraft({
    id: idOf('draft'),
    type: 'sale',
    owner: {
      server: 'https://shop.example',
      companyId: idOf('company'),
      staffId: idOf('clerk'),
    },
    salesperson: {id: idOf('clerk'), name: 'Inés'},
    savedAt: '2027-01-07T09:00:00.000Z',
  }),
  partner: {id: idOf('partner'), name: 'Harbour Café'},
  warehouse: {id: idOf('warehouse'), name: 'Main store'},
  account: {id: idOf('account'), name: 'Cash'},
  lines: Array.from({length: lineCount}, (_, index) => ({
    id: idOf(`line ${index}`),
    productId: idOf(`product ${index}`),
    code: `P-${index}`,
    name: `${['Arabica beans', 'Crème fraîche', '茉莉花茶'][index % 3]} ${index + 1}`,
    unit: 'bag',
    spec: null,
    baseUnit: 'bag',
    factor: '1',
    barcodes: [{barcode: String(4006381333931 + index * 7919), factor: '1'}],
    qty: '5',
    price: `${index + 18}.50`,
    listPrice: `${index + 18}.50`,
    listedAs: 'retailPrice',
    last: null,
    discount: '0',
    discountedByHand: false,
    bookQty: null,
    priceFactor: null,
    sourceLine: null,
    service: false,
    priceTyped: false,
    taxRate: null,
    followsRate: true,
  })),
  ...changes,
});
