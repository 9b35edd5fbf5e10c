import {dec, fixed, isZero, ZERO} from '../numbers/decimal';
import {hasOtherDates, withDates} from './batches';
import type {Opening, LedgerBalance} from './importer';
import type {Finding} from './remarks';

export const ledgerOf = ({warehouseId, field}: Opening) => warehouseId ?? field;

/** Sums the openings of each ledger, since two places in a file may go to one warehouse. */
export function addUp(openings: Opening[]) {
  if (openings.length < 2) return openings;
  const totals = new Map<string, Opening>();
  for (const opening of openings) {
    const other = totals.get(ledgerOf(opening));
    const total = (part: 'figure' | 'value') =>
      dec(opening[part] ?? ZERO)
        .plus(other?.[part] ?? ZERO)
        .toFixed();
    totals.set(
      ledgerOf(opening),
      other
        ? {
            ...other,
            figure: total('figure'),
            value: total('value'),
            batches:
              other.batches?.concat(opening.batches ?? []) ?? opening.batches,
          }
        : opening,
    );
  }
  return [...totals.values()];
}

/** Whether a figure is what the books began with or hold now, so that passing over it loses nothing. */
function isInBooks(opening: Opening, ledgerBalances: LedgerBalance[]) {
  const booked = ledgerBalances.find(({of}) => of === ledgerOf(opening));
  const figure = dec(opening.figure);
  return (
    figure.eq(booked?.opening ?? ZERO) || figure.eq(booked?.present ?? ZERO)
  );
}

/** The same opening stock at another value: the row's, or else, for stock that is worth 0, that of a new cost price. */
function revalued(
  {of, opening: figure, openingValue}: LedgerBalance,
  given: Opening[],
  newCost = '0',
): Opening | [] {
  if (openingValue === undefined) return [];
  const stated = given.find(
    opening => opening.warehouseId === of && dec(opening.figure).eq(figure),
  )?.value;
  const value = [
    stated,
    isZero(openingValue) && dec(figure).times(newCost),
  ].find(worth => worth && !isZero(worth));
  // A spreadsheet may have kept only the cents of an exported value.
  if (!value || fixed(value, 'amount') === fixed(openingValue, 'amount'))
    return [];
  return {
    field: 'stock',
    warehouseId: of,
    figure,
    value: fixed(value, 'value'),
    valueBefore: openingValue,
  };
}

interface Facts {
  ledgerBalances: LedgerBalance[];
  booksClosed: boolean;
  /** The product's cost price, if the row changes it. */
  newCost?: string;
}

/** The opening figures that a row sets, and why it cannot set any other. */
export function settleOpenings(
  given: Opening[],
  {ledgerBalances, booksClosed, newCost}: Facts,
) {
  const notes: Finding[] = [];
  const passOver = (code: Finding['code'], openings: Opening[]) => {
    const value = openings.map(({figure}) => figure).join('; ');
    if (value) notes.push({code, value});
    return [];
  };

  let openings = given.filter(opening => !isInBooks(opening, ledgerBalances));
  const isTraded = ledgerBalances.some(({traded}) => traded);
  // An opening that was undone leaves entries that come to nothing.
  if (isTraded || ledgerBalances.some(({opening}) => !isZero(opening))) {
    passOver('has_entries', openings);
    // Once stock has moved, a value in the file is today's.
    openings = ledgerBalances.flatMap(booked =>
      revalued(booked, isTraded ? [] : given, newCost),
    );
    if (isTraded || booksClosed) openings = passOver('not_revalued', openings);
    else openings = withDates(openings, given, ledgerBalances);
    const losesDates = (one: Opening) =>
      hasOtherDates(one, ledgerBalances) &&
      !openings.some(set => set.batches && set.warehouseId === one.warehouseId);
    if (given.some(losesDates)) notes.push({code: 'dates_not_set'});
  } else if (booksClosed) openings = passOver('books_closed', openings);
  return {openings, notes};
}
