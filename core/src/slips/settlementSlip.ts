import type {CashCount, Counted} from '../cash/cashCount';
import {cashWords} from '../cash/words';
import {isZero} from '../numbers/decimal';
import type {VanSettlement} from '../vans/settlement';
import {
  differenceOf,
  movementsOf,
  staysOf,
  type SheetProduct,
} from '../vans/sheet';
import {vanWords} from '../vans/words';
import {blocksOf, gap, row, rule, signature, text, type Slip} from './blocks';
import {cashCountBlocks} from './cashCountBlocks';
import type {Wording} from './content';
import {fact, stamps} from './documentSlip';
import {slipLabels} from './labels';
import {nameWithSpec} from './lineBlocks';

/** A settlement that is posted, or one that waits on a device and so has no status. */
export type SettlementContent = Pick<
  VanSettlement,
  'date' | 'warehouseName' | 'salespersonName' | 'note'
> &
  Partial<
    Pick<VanSettlement, 'number' | 'status' | 'previous' | 'replacesNumber'>
  > & {
    products: SheetProduct[];
    transfer: {number?: string; warehouseName: string} | null;
    cash?: {number?: string; accountName: string; counted: string} & (
      CashCount | Counted
    );
  };

export type QtyText = (product: SheetProduct, qty: string) => string;

function productBlocks(
  product: SheetProduct,
  {language}: Wording,
  qtyText: QtyText,
) {
  const words = vanWords[language];
  const figure = (label: string, qty: string, bold = false) =>
    row(label, qtyText(product, qty), {indent: true, bold});
  const {expected, counted, unit} = product;
  const difference = differenceOf(product);
  const stays = staysOf(product);
  return blocksOf(
    row(nameWithSpec(product), unit, {bold: true}),
    movementsOf(product).map(each => figure(words[each.figure], each.qty)),
    figure(words.expected, expected),
    counted
      ? figure(words.counted, counted)
      : row(words.notCounted, '', {indent: true}),
    difference && figure(words[difference.kind], difference.qty, true),
    stays && !isZero(stays) && figure(words.stays, stays),
  );
}

export function settlementSlip(
  content: SettlementContent,
  wording: Wording,
  {qtyText, reprint = false}: {qtyText: QtyText; reprint?: boolean},
): Slip {
  const {number, date, products, transfer, cash, note} = content;
  const words = vanWords[wording.language];
  const labels = slipLabels[wording.language];
  return {
    title: words.title,
    blocks: blocksOf(
      stamps(content, labels, reprint),
      number ? row(number, date) : text(date),
      row(words.van, content.warehouseName),
      row(words.driver, content.salespersonName),
      fact(words.since, content.previous?.number),
      fact(words.replaces, content.replacesNumber),
      rule,
      products.flatMap(product => productBlocks(product, wording, qtyText)),
      rule,
      row(labels.products, String(products.length)),
      row(words.differing, String(products.filter(differenceOf).length), {
        bold: true,
      }),
      fact(words.backTo, transfer?.warehouseName),
      fact(labels.titles.transfer, transfer?.number),
      rule,
      cash && [
        row(cashWords[wording.language].account, cash.accountName, {
          bold: true,
        }),
        ...blocksOf(fact(labels.titles.cash_count, cash.number)),
        ...cashCountBlocks(cash.counted, {...cash, handsIn: true}, wording),
        rule,
      ],
      note && text(`${labels.note}: ${note}`),
      content.status !== 'voided' && [
        gap,
        signature(words.driver),
        gap,
        signature(words.checker),
      ],
    ),
  };
}
