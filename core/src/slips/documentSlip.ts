import {cashWords} from '../cash/words';
import {byProduct} from '../documents/byProduct';
import {documentTypes} from '../documents/types';
import {reasonFact} from '../losses/words';
import {orderWords} from '../orders/words';
import {blocksOf, gap, row, rule, signature, text, type Slip} from './blocks';
import {cashCountBlocks} from './cashCountBlocks';
import type {SlipContent, TotalRow, Wording} from './content';
import {slipLabels} from './labels';
import type {SlipLabels} from './labels/en';
import {lineBlocks} from './lineBlocks';
import {namedBillRows} from './namedBills';
import {taxRowsOf} from './taxRows';
import {asksForPayment, hasTotal, settlementOf} from './totals';

export const stamp = (words: string) =>
  text(`** ${words} **`, {center: true, bold: true});

export const fact = (label: string, value?: string | null) =>
  value && row(label, value);

const isTaxed = ({taxes = []}: SlipContent) => taxes.length > 0;

export const stamps = (
  {status, refund}: Pick<SlipContent, 'status' | 'refund'>,
  labels: SlipLabels,
  reprint: boolean,
) =>
  blocksOf(
    refund && text(labels.refund, {center: true, bold: true}),
    status === undefined && stamp(labels.draft),
    status === 'voided' &&
      text(labels.voided, {center: true, bold: true, large: true}),
    reprint && stamp(labels.reprint),
  );

function heading(content: SlipContent, {language}: Wording) {
  const labels = slipLabels[language];
  const {warehouseName, toWarehouseName, accountName, toAccountName} = content;
  const destination = toWarehouseName ?? toAccountName;
  // A customer has no use for the name of our warehouse.
  const forCustomer = documentTypes[content.type].side === 'receivable';
  return blocksOf(
    content.number ? row(content.number, content.date) : text(content.date),
    content.partnerName && row(content.partnerName, ''),
    isTaxed(content) && fact(labels.taxNumber, content.partnerTaxNumber),
    fact(labels.reference, content.reference),
    fact(labels.returnOf, content.sourceNumber),
    fact(orderWords[language].order, content.orderNumber),
    destination
      ? blocksOf(
          fact(labels.from, warehouseName ?? accountName),
          fact(labels.to, destination),
        )
      : !forCustomer && fact(labels.warehouse, warehouseName),
  );
}

const figureIn =
  ({format}: Wording) =>
  ({label, amount}: TotalRow) =>
    row(label, format.amount(amount));

/** The tax, and the total. */
export function sumBlocks(content: SlipContent, wording: Wording) {
  const {currency, format, taxName} = wording;
  const labels = slipLabels[wording.language];
  return blocksOf(
    isTaxed(content) &&
      content.taxIncluded &&
      text(labels.pricesInclude(taxName)),
    taxRowsOf(content, wording).map(figureIn(wording)),
    row(`${labels.total} ${currency}`, format.amount(content.total), {
      bold: true,
    }),
  );
}

function totals(content: SlipContent, wording: Wording) {
  const labels = slipLabels[wording.language];
  if (content.cashCount) {
    return [
      row(cashWords[wording.language].account, content.accountName ?? '', {
        bold: true,
      }),
      ...cashCountBlocks(content.total, content.cashCount, wording),
    ];
  }
  if (!hasTotal(content)) {
    return [
      row(labels.products, String(byProduct(content.lines).size), {
        bold: true,
      }),
    ];
  }
  return blocksOf(
    sumBlocks(content, wording),
    settlementOf(content, wording).map(figureIn(wording)),
    isTaxed(content) &&
      asksForPayment(content) &&
      fact(labels.due, content.dueDate),
  );
}

function settled(content: SlipContent, wording: Wording) {
  const bills = namedBillRows(content, wording).map(({label, amount}) =>
    row(label, wording.format.amount(amount), {indent: true}),
  );
  return (
    bills.length > 0 && [
      text(slipLabels[wording.language].settles),
      ...bills,
      rule,
    ]
  );
}

function closing(content: SlipContent, labels: SlipLabels) {
  const {points = 0, note, voidReason} = content;
  const {side, bills} = documentTypes[content.type];
  const walkInSale =
    side === 'receivable' && bills === 1 && !content.partnerName;
  return blocksOf(
    fact(labels.member, content.memberCardNo),
    points !== 0 &&
      row(labels.points, points > 0 ? `+${points}` : String(points)),
    fact(labels.staff, content.salespersonName),
    note && text(`${labels.note}: ${note}`),
    fact(labels.voidedBy, content.voidedByName),
    voidReason && text(voidReason),
    !walkInSale &&
      content.status !== 'voided' && [gap, signature(labels.signed)],
  );
}

/** The slip of any of the document types. Content with no status is a draft, and says so. */
export function documentSlip(
  content: SlipContent,
  wording: Wording,
  {reprint = false} = {},
): Slip {
  const labels = slipLabels[wording.language];
  const lines = lineBlocks(content, wording);
  return {
    title: labels.titles[content.type],
    taxNumber: isTaxed(content) ? content.companyTaxNumber : null,
    blocks: blocksOf(
      stamps(content, labels, reprint),
      heading(content, wording),
      fact(...reasonFact(content, wording.language)),
      rule,
      lines.length > 0 && [...lines, rule],
      totals(content, wording),
      rule,
      settled(content, wording),
      closing(content, labels),
    ),
  };
}
