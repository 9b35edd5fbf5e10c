import type {PostedDocument} from '../documents/document';
import {priceDocument} from '../documents/pricing';
import {documentTypes, sideOf} from '../documents/types';
import {reasonFact} from '../losses/words';
import {dec, ZERO} from '../numbers/decimal';
import {orderWords} from '../orders/words';
import type {TotalRow} from '../slips/content';
import {changeAndCardRows, paidRows, waivedRows} from '../slips/paymentRows';
import {namedBillRows} from '../slips/namedBills';
import {rateText} from '../slips/taxRows';
import {asksForPayment, hasTotal} from '../slips/totals';
import {cashCountSheet} from './cashCount';
import {documentLines} from './documentLines';
import {
  labelled,
  present,
  type Labelled,
  type PrintedTable,
  type Printout,
} from './printout';
import {printedTitle} from './titles';
import {partyOf, type PrintoutWording} from './wording';

const isForCustomer = (document: PostedDocument) =>
  sideOf(document) === 'receivable';

function factsOf(
  document: PostedDocument,
  {language, words, slip, report, format}: PrintoutWording,
  withDueDate: boolean,
) {
  const {dueDate, warehouseName, accountName} = document;
  const forCustomer = isForCustomer(document);
  const destination = document.toWarehouseName ?? document.toAccountName;
  return present<Labelled>(
    labelled(report.subjects.date, format.date(document.date)),
    withDueDate &&
      dueDate && {label: words.due, value: format.date(dueDate), strong: true},
    labelled(
      forCustomer ? words.yourReference : words.reference,
      document.reference,
    ),
    labelled(
      forCustomer ? words.forInvoice : slip.returnOf,
      document.sourceNumber,
    ),
    labelled(words.replaces, document.replacesNumber),
    labelled(orderWords[language].order, document.orderNumber),
    labelled(slip.member, document.memberCardNo),
    destination
      ? labelled(slip.from, warehouseName ?? accountName)
      : labelled(slip.warehouse, !forCustomer && warehouseName),
    labelled(slip.to, destination),
    labelled(...reasonFact(document, language)),
    labelled(slip.staff, !forCustomer && document.salespersonName),
  );
}

export function taxByRate(
  {taxes}: Pick<PostedDocument, 'taxes'>,
  wording: PrintoutWording,
): PrintedTable {
  const {words, taxName, format} = wording;
  return {
    columns: [
      {heading: words.rate, kind: 'main'},
      {heading: words.net, kind: 'figure'},
      {heading: taxName, kind: 'figure'},
    ],
    rows: taxes.map(rate => [
      rateText(rate, wording),
      format.amount(rate.net),
      format.amount(rate.tax),
    ]),
  };
}

function billsSettled(
  document: PostedDocument,
  wording: PrintoutWording,
): PrintedTable | undefined {
  const {slip, report, format} = wording;
  const rows = namedBillRows(document, wording);
  if (rows.length === 0) return undefined;
  return {
    columns: [
      {heading: slip.settles, kind: 'main'},
      {heading: report.figures.amount, kind: 'figure'},
    ],
    rows: rows.map(({label, amount}) => [label, format.amount(amount)]),
  };
}

function sumsOf(document: PostedDocument, wording: PrintoutWording) {
  const {words, slip, report, format, taxName} = wording;
  const {bills} = documentTypes[document.type];
  const {net, tax, total, paid, payments} = document;
  const taxed = document.taxes.length > 0;
  const sum = (label: string, amount: string) => ({
    label,
    value: format.amount(amount),
  });
  const sums = (rows: TotalRow[]) =>
    rows.map(({label, amount}) => sum(label, amount));
  const {owed} = priceDocument(document);
  // Where nothing is left to settle, it is the total that the reader looks for.
  const open = document.status === 'posted' && owed.gt(ZERO);
  return {
    breakdown: taxed ? taxByRate(document, wording) : undefined,
    totals: present(
      taxed && sum(words.net, net),
      taxed && sum(taxName, tax),
      open
        ? sum(report.total, total)
        : {label: report.total, value: format.money(total), strong: true},
      ...sums(waivedRows(document, slip)),
      bills &&
        payments.length === 0 &&
        sum(bills === 1 ? slip.paid : slip.refunded, paid),
      ...sums(payments.length > 0 ? paidRows(document, slip) : []),
      ...sums(changeAndCardRows(document, slip)),
      open && {
        label: bills === 1 ? words.toPay : slip.credited,
        value: format.money(owed),
        strong: true,
      },
    ),
  };
}

function balanceText(
  document: PostedDocument,
  {words, format}: PrintoutWording,
) {
  const {balanceAfter, status} = document;
  if (!balanceAfter || status === 'voided' || !isForCustomer(document))
    return '';
  const balance = dec(balanceAfter);
  return (balance.lt(ZERO) ? words.credit : words.balance)(
    format.money(balance.abs()),
  );
}

/** Any type of document as a full page. As a delivery note, a sale shows its goods and no money. */
export function documentPrintout(
  document: PostedDocument,
  wording: PrintoutWording,
  deliveryNote = false,
): Printout {
  const {company, language, words, slip, report} = wording;
  const {number, companyName, partnerName} = document;
  const side = sideOf(document);
  const withMoney = hasTotal(document) && !deliveryNote;
  const unpaid = withMoney && asksForPayment(document);
  // A document from before the company's details were kept takes today's.
  const asPosted = companyName && {
    name: companyName,
    address: document.companyAddress,
    taxNumber: document.companyTaxNumber,
  };
  const [partnerLabel = report.subjects.partner] = present(
    deliveryNote && words.deliverTo,
    document.type === 'sale' && words.billTo,
    side && report.partners[side],
  );

  return {
    language,
    title: printedTitle(document, language, deliveryNote),
    subtitle: number,
    stamp: document.status === 'voided' ? slip.voided : undefined,
    company: partyOf({...company, ...asPosted}, wording),
    partner: partnerName
      ? {
          label: partnerLabel,
          ...partyOf(
            {
              name: partnerName,
              address: document.partnerAddress,
              taxNumber: document.partnerTaxNumber,
            },
            wording,
          ),
        }
      : undefined,
    facts: factsOf(document, wording, unpaid),
    lines: documentLines(document, wording, withMoney),
    sequel: billsSettled(document, wording),
    ...(withMoney ? sumsOf(document, wording) : {totals: []}),
    ...cashCountSheet(document, wording),
    remark:
      withMoney && document.taxIncluded && document.taxes.length > 0
        ? words.pricesInclude(wording.taxName)
        : undefined,
    notes: present(
      labelled(slip.note, document.note),
      labelled(
        slip.voidedBy,
        present(document.voidedByName, document.voidReason).join(report.colon),
      ),
      labelled(
        words.howToPay,
        unpaid &&
          isForCustomer(document) &&
          company.paymentDetails &&
          `${company.paymentDetails}\n${words.quote(number)}`,
      ),
    ),
    blanks: deliveryNote
      ? [words.receivedBy, slip.signed, report.subjects.date]
      : [],
    footer: withMoney ? balanceText(document, wording) : '',
  };
}
