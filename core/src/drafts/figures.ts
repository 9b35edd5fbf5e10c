import {lineAmount} from '../documents/amounts';
import {perRecord} from '../documents/header';
import {priceDocument} from '../documents/pricing';
import {documentTypes} from '../documents/types';
import {dec, fixed, ZERO, type Decimal} from '../numbers/decimal';
import type {Partner} from '../records/schemas';
import type {Draft, GoodsLine, MoneyLine} from './draft';
import {ratesOn} from './lineRates';
import {oncePerLine} from './oncePerLine';
import {linesToPost} from './partialDelivery';
import {howPaid, paymentFigures} from './payment';
import {returnFigures} from './returnFigures';
import {statedAmong, stillStated} from './statedTaxes';

const amountOf = oncePerLine(lineAmount);

/** Null unless the draft is a linked return. */
export const sharesOf = oncePerLine(
  ({sourceTally, lines}: Draft) =>
    sourceTally && returnFigures(sourceTally, lines),
);

/** What a line of that draft will be booked at. */
export const amountOn = (draft: Draft, line: GoodsLine) =>
  sharesOf(draft)?.amounts.get(line.id) ?? amountOf(line);

/** Nobody is there to owe the rest of a walk-in sale, so it starts as paid. */
export const isPaidInFull = ({paid, partner}: Draft) =>
  paid === 'full' || (paid === null && !partner);

export const moneyRequest = ({
  amount,
  category,
  account,
  card,
  taxRate,
}: MoneyLine) => ({
  amount,
  categoryId: category?.id,
  accountId: account?.id,
  memberCardId: card?.id,
  taxRateId: taxRate?.id,
});

export function priceDraft(draft: Draft, lines = linesToPost(draft)) {
  const document = {
    type: draft.type,
    ...perRecord('Id', record => draft[record]?.id),
    paid: isPaidInFull(draft) ? 'full' : (draft.paid ?? '0'),
    ...howPaid(draft),
    waived: draft.waived,
    taxIncluded: draft.taxIncluded,
    taxes: ratesOn(lines, draft.moneyLines).map(({id, name, percent}) => ({
      taxRateId: id,
      name,
      percent,
    })),
    lines: [
      ...lines.map(line => ({
        amount: amountOn(draft, line),
        taxRateId: line.taxRate?.id,
      })),
      ...draft.moneyLines.map(moneyRequest),
    ],
  };
  const workedOut = priceDocument(document, draft.sourceTally);
  const stated = stillStated(draft, workedOut.taxes);
  if (stated.length === 0) return workedOut;
  const taxes = document.taxes.map(rate => ({
    ...rate,
    tax: stated.find(({taxRateId}) => taxRateId === rate.taxRateId)?.tax,
  }));
  return priceDocument({...document, taxes});
}

/** Corrects the tax to a supplier's invoice. `taxes` is by rate id, and a rate that it leaves out is worked out. */
export const setStatedTaxes = (
  draft: Draft,
  taxes: Readonly<Record<string, string>>,
): Draft => ({
  ...draft,
  statedTaxes: statedAmong(
    priceDraft({...draft, statedTaxes: []}).taxes,
    draft.taxIncluded,
    rate => taxes[rate.taxRateId] ?? rate.tax,
  ),
});

/** A draft's goods and sums as they would be posted, a partial inspection applied. */
export function draftFigures(draft: Draft) {
  const lines = linesToPost(draft);
  const pricing = priceDraft(draft, lines);
  const {net, tax, taxes, total, paid, waived, waivedShare, owed} = pricing;
  const stated = stillStated(draft, taxes);
  return {
    lines,
    shares: sharesOf(draft),
    net: fixed(net, 'amount'),
    tax: fixed(tax, 'amount'),
    taxes,
    /** The supplier's figures that stand among `taxes`. */
    stated,
    /** One of them was entered for other lines than these, and no longer counts. */
    statedLapsed: stated.length < draft.statedTaxes.length,
    total: fixed(total, 'amount'),
    paid: fixed(paid, 'amount'),
    waived: fixed(waived, 'amount'),
    waivedShare,
    ...paymentFigures(draft, pricing),
    owed: fixed(owed, 'amount'),
  };
}
export type DraftFigures = ReturnType<typeof draftFigures>;

/** What posting would take out of each account, by the account's id. */
export function outgoings(draft: Draft) {
  const taken = new Map<string, Decimal>();
  if (documentTypes[draft.type].money !== 'out') return taken;
  for (const {accountId, amount} of priceDraft(draft).payments) {
    if (accountId && amount.lt(ZERO))
      taken.set(accountId, (taken.get(accountId) ?? ZERO).minus(amount));
  }
  return taken;
}

/** What a sale would leave of its customer's credit limit; below zero, by how much it passes it. */
export function creditLeft(
  {type}: Draft,
  {owed}: DraftFigures,
  {creditLimit, receivable}: Partner,
) {
  const {side, bills} = documentTypes[type];
  if (side !== 'receivable' || bills !== 1 || !creditLimit || !receivable)
    return undefined;
  return dec(creditLimit).minus(receivable).minus(owed);
}
