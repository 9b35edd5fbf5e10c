import type {LedgerEntry} from '@stockslip/core/books/entries';
import type {Side} from '@stockslip/core/documents/types';
import {
  dec,
  max,
  sum,
  ZERO,
  type Decimal,
} from '@stockslip/core/numbers/decimal';
import type {ReportRequest} from '@stockslip/core/reports/request';
import {entriesUpTo, groupBy, type About, type Fact, type Fold} from './source';

interface Move extends Fact {
  about: About & LedgerEntry;
  change: Decimal;
}

/** One partner's or account's moves in the range, with the balances of their day. */
function withBalances(moves: Move[], {from}: ReportRequest): Fact[] {
  const facts: Fact[] = [];
  let balance = ZERO;
  const inOrder = [...moves].sort((a, b) =>
    a.about.date.localeCompare(b.about.date),
  );
  for (const day of groupBy(inOrder, move => move.about.date)) {
    facts.push({about: day[0].about, figures: {opening: balance}});
    balance = balance.plus(sum(day, move => move.change));
    facts.push(...day, {about: day[0].about, figures: {closing: balance}});
  }
  return facts.filter(({about}) => about.date && about.date >= from);
}

function endsOf(moves: Move[], {from}: ReportRequest) {
  const opening = sum(moves, move =>
    move.about.date < from ? move.change : ZERO,
  );
  return {opening, closing: sum(moves, move => move.change)};
}

export const runningDebts =
  (side: Side): Fold =>
  ({books}, request) => {
    const moves = entriesUpTo(books, books.partnerEntries, request)
      .filter(entry => entry.side === side)
      .map(entry => ({
        about: entry,
        change: dec(entry.owed),
        figures: {
          added: entry.billed,
          settled: dec(entry.paid).plus(entry.waived),
        },
      }));
    return {
      facts: groupBy(moves, move => move.about.partnerId).flatMap(ofPartner =>
        withBalances(ofPartner, request),
      ),
      totals: endsOf(moves, request),
    };
  };

export const runningFunds: Fold = ({books}, request) => {
  const moves = entriesUpTo(books, books.accountEntries, request).map(entry => {
    const change = dec(entry.amount);
    return {
      about: entry,
      change,
      figures: {in: max(change, ZERO), out: max(change.neg(), ZERO)},
    };
  });
  const facts = groupBy(moves, move => move.about.accountId).flatMap(
    ofAccount => {
      const within = withBalances(ofAccount, request);
      if (within.length > 0) return within;
      return {
        about: {...ofAccount[0].about, date: request.to},
        figures: endsOf(ofAccount, request),
      };
    },
  );
  return {facts, totals: endsOf(moves, request)};
};
