import type {StockEntry} from '@stockslip/core/books/entries';
import {
  BUYING_TYPES,
  COUNTING_TYPES,
  SELLING_TYPES,
  typesBilling,
} from '@stockslip/core/documents/groups';
import {dec, isZero, sum} from '@stockslip/core/numbers/decimal';
import {
  entriesUpTo,
  entriesWithin,
  groupBy,
  type Fact,
  type Fold,
} from './source';

const among = (types: readonly string[]) => (entry: StockEntry) =>
  types.includes(entry.type);
const isSale = among(SELLING_TYPES);
const isBill = among(typesBilling(1));

/** Sold or bought, and below zero on a return. */
const tradedQty = (entry: StockEntry) =>
  dec(entry.givenQty).times(
    String(entry.postingSign * (isBill(entry) ? 1 : -1)),
  );

function sold(entry: StockEntry): Fact {
  const cost = dec(entry.value).plus(entry.correction).neg();
  const profit = dec(entry.net).minus(cost);
  return {
    about: entry,
    figures: {qty: tradedQty(entry), amount: entry.net, cost, profit},
  };
}

const corrected = (entry: StockEntry): Fact => ({
  about: {...entry, isCorrection: true},
  figures: {cost: entry.correction, profit: dec(entry.correction).neg()},
});

const bought = (entry: StockEntry): Fact => ({
  about: entry,
  figures: {qty: tradedQty(entry), amount: entry.net},
});

const moved = (entry: StockEntry): Fact => ({
  about: entry,
  figures: {qty: entry.qty, value: entry.value},
});

/** The entries of those document lines whose `figure` still comes to something. */
const ofLinesWith = (figure: 'qty' | 'correction', entries: StockEntry[]) =>
  groupBy(entries, entry => `${entry.documentId} ${entry.lineNo}`)
    .filter(line => !isZero(sum(line, entry => entry[figure])))
    .flat();

export const profits: Fold = ({books}, request) => {
  const entries = entriesWithin(books, books.stockEntries, request);
  return {
    facts: [
      ...entries.filter(isSale).map(sold),
      ...ofLinesWith('correction', entries).map(corrected),
    ],
  };
};

export const goodsSold: Fold = ({books}, request) => ({
  facts: entriesWithin(books, books.stockEntries, request)
    .filter(isSale)
    .map(sold),
});

export const goodsBought: Fold = ({books}, request) => ({
  facts: entriesWithin(books, books.stockEntries, request)
    .filter(among(BUYING_TYPES))
    .map(bought),
});

export const countDifferences: Fold = ({books}, request) => {
  const counts = entriesWithin(books, books.stockEntries, request).filter(
    among(COUNTING_TYPES),
  );
  return {facts: ofLinesWith('qty', counts).map(moved)};
};

export const stockHeld: Fold = ({books}, request) => ({
  facts: entriesUpTo(books, books.stockEntries, request).map(moved),
});
