import {refuseProblems} from '../api/errors';
import type {EntryConfig} from '../api/records';
import {shiftDay} from '../dates/calendar';
import {documentTotal} from '../documents/amounts';
import type {UnnumberedDocument} from '../documents/document';
import type {DocumentInput} from '../documents/input';
import {shapeProblems} from '../documents/shape';
import type {BookChange, Occasion} from './change';
import {composeDocument} from './compose';
import {checkedBalance, waiveProblems} from './debtChecks';
import {moneyChange} from './money';
import {movementsOf, withStockFigures} from './movements';
import {requireOpenPeriod, todayOf} from './periods';
import {referenceProblems, type Records} from './references';
import {replay, type StockHistory} from './replay';
import {
  refuseOverReturn,
  sourceProblems,
  withSourceDefaults,
  type Source,
} from './returns';
import {
  describeFrom,
  refuseChangedBook,
  refuseOverflow,
  refuseShortage,
} from './stockChecks';

/** All that posting needs to know, read under the locks that keep it true. */
export interface PostingFacts extends Occasion {
  /** This document's place in posting order. */
  seq: number;
  config: Pick<EntryConfig, 'allowNegative' | 'requiredFields'>;
  records: Records;
  source?: Source;
  /** The document's products, with their entries dated after it. */
  stock: StockHistory;
}

/** Checks a post against the books, and turns it into a document and its entries. It stores nothing. */
export function planPost(
  request: DocumentInput,
  facts: PostingFacts,
): {document: UnnumberedDocument; change: BookChange} {
  const {config, records, source, stock, seq} = facts;
  const input = withSourceDefaults(request, source);
  const today = todayOf(facts);
  const date = input.date ?? today;
  const total = documentTotal(input.lines);
  refuseProblems({
    ...(date > today && date > shiftDay(today, 1) && {date: 'future_date'}),
    ...waiveProblems(input.waived, facts),
    ...sourceProblems(input, date, source),
    ...referenceProblems(input, records),
    ...shapeProblems(input, config.requiredFields, total),
  });
  requireOpenPeriod(facts, date);

  const document = composeDocument(input, date, total, facts);
  const describe = describeFrom(records.products);
  if (source) refuseOverReturn(document.lines, source, describe);
  if (date >= today) refuseChangedBook(input, stock.holdings, describe);

  const goods = replay(stock, {
    added: movementsOf(document, seq, records.products, source?.entries),
  });
  if (!config.allowNegative)
    refuseShortage(stock.holdings, goods.holdings, describe);
  refuseOverflow(goods.holdings, input.lines);
  document.lines = withStockFigures(
    document.lines,
    goods.stockEntries.filter(entry => entry.seq === seq),
  );

  const money = moneyChange(document, 1);
  const [debt] = money.partnerEntries;
  const partner = records.partners.get(document.partnerId ?? '');
  if (debt && partner)
    Object.assign(document, checkedBalance(input, debt, partner, facts));

  return {document, change: Object.assign(goods, money)};
}
