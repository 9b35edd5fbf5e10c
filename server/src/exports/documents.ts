import {lossWords} from '@stockslip/core/losses/words';
import {cardNoOf, type PostedPayment} from '@stockslip/core/payments/payments';
import type {Period} from '@stockslip/core/reports/periods';
import {slipLabels} from '@stockslip/core/slips/labels';
import type {InferResult} from 'kysely';
import {
  contentsOf,
  inCompany,
  yesOrNo,
  type ExportColumn,
  type ExportContext,
} from './sheet';

/** A row for each line of each document, voided ones included, oldest first. A company with no rates has no `taxName`. */
export function documentsSheet(
  {db, companyId, language, words}: ExportContext,
  {from, to}: Period,
  taxName: string | null,
) {
  const {fields, headings} = words;
  const {reason, reasons} = lossWords[language];
  const query = db
    .selectFrom('documents as d')
    .innerJoin('documentLines as l', inCompany('l.documentId', 'd.id'))
    .leftJoin('accounts as a', inCompany('a.id', 'l.accountId'))
    .leftJoin('taxRates as r', inCompany('r.id', 'l.taxRateId'))
    .select([
      'd.number',
      'd.date',
      'd.type',
      'd.status',
      'd.refund',
      'd.reason',
      'd.partnerName',
      'd.warehouseName',
      'd.toWarehouseName',
      'd.accountName',
      'd.toAccountName',
      'd.salespersonName',
      'd.memberCardNo',
      'd.sourceNumber',
      'd.total',
      'd.paid',
      'd.payments',
      'd.cards',
      'd.waived',
      'd.note',
      'd.voidReason',
      'd.reference',
      'd.partnerTaxNumber',
    ])
    .select([
      'l.lineNo',
      'l.memberCardId',
      'l.code',
      'l.name',
      'l.unit',
      'l.factor',
      'l.qty',
      'l.countedQty',
      'l.price',
      'l.priceFactor',
      'l.discount',
      'l.amount',
      'l.damaged',
      'l.net',
      'l.tax',
      'r.name as rateName',
      'r.percent',
      'a.name as lineAccountName',
    ])
    .where('d.companyId', '=', companyId)
    .where('d.date', '>=', from)
    .where('d.date', '<=', to)
    .orderBy('d.date')
    .orderBy('d.seq')
    .orderBy('l.lineNo');

  // A document's own figures stand on its first line only, so that their columns can be summed.
  const once = (row: {lineNo: number}, figure: string) =>
    row.lineNo === 0 ? figure : null;

  const ways = (payments: PostedPayment[]) =>
    payments
      .map(
        ({name, memberCardId, amount}) =>
          `${memberCardId ? slipLabels[language].card(name) : name} ${amount}`,
      )
      .join(' + ');

  const taxColumns: ExportColumn<InferResult<typeof query>[number]>[] = taxName
    ? [
        [headings.net, 'amount', row => row.net],
        [headings.rate, 'text', row => row.rateName],
        [`${taxName} %`, 'qty', row => row.percent],
        [taxName, 'amount', row => row.tax],
        [headings.partnerTaxNumber, 'text', row => row.partnerTaxNumber],
      ]
    : [];

  return contentsOf(db, query, [
    [headings.number, 'text', row => row.number],
    [headings.date, 'date', row => row.date],
    [headings.type, 'text', row => slipLabels[language].titles[row.type]],
    [headings.voided, 'text', row => yesOrNo(words, row.status === 'voided')],
    [headings.partner, 'text', row => row.partnerName],
    [fields.code, 'text', row => row.code],
    [headings.item, 'text', row => row.name],
    [headings.qty, 'qty', row => row.qty],
    [headings.countedQty, 'qty', row => row.countedQty],
    [fields.unit, 'text', row => row.unit],
    [fields.packFactor, 'qty', row => row.factor],
    [headings.price, 'price', row => row.price],
    [fields.discount, 'discount', row => row.discount],
    [headings.amount, 'amount', row => row.amount],
    [headings.total, 'amount', row => once(row, row.total)],
    [headings.paid, 'amount', row => once(row, row.paid)],
    [headings.waived, 'amount', row => once(row, row.waived)],
    [headings.refund, 'text', row => yesOrNo(words, row.refund)],
    [fields.warehouse, 'text', row => row.warehouseName],
    [headings.toWarehouse, 'text', row => row.toWarehouseName],
    [
      headings.account,
      'text',
      row => row.lineAccountName ?? (ways(row.payments) || row.accountName),
    ],
    [headings.toAccount, 'text', row => row.toAccountName],
    [headings.salesperson, 'text', row => row.salespersonName],
    [fields.cardNo, 'text', row => cardNoOf(row, row) ?? row.memberCardNo],
    [headings.source, 'text', row => row.sourceNumber],
    [headings.note, 'text', row => row.note],
    [headings.voidReason, 'text', row => row.voidReason],
    [headings.priceFactor, 'qty', row => row.priceFactor],
    [headings.reference, 'text', row => row.reference],
    ...taxColumns,
    [
      reason,
      'text',
      row =>
        row.damaged ? reasons.damaged : row.reason && reasons[row.reason],
    ],
  ]);
}
