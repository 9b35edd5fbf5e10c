// Where a step leaves a dated product's batches, given where they stood. Like the model, it shares no code with the product.
import {least, millionths, sumOf} from './arithmetic';
import {unitsOf} from './records';

/** Batches are quantities by expiry date. This one sorts first. */
export const NO_DATE = '';

export const SHORT = 'batch_short';
export const EXPIRED = 'expired_stock';

const datesOf = batches => Object.keys(batches).sort();
const add = (batches, date, qty) =>
  (batches[date] = (batches[date] ?? 0n) + qty);

export const asBatches = (rows = []) =>
  rows.reduce((batches, {expiresOn, qty}) => {
    add(batches, expiresOn ?? NO_DATE, millionths(qty));
    return batches;
  }, {});

/** Takes by soonest expiry. What no batch covers takes "no date" below zero. */
function take(batches, units, mayTake = _date => true) {
  const taken = {};
  for (const date of datesOf(batches).filter(mayTake)) {
    taken[date] = batches[date] > 0n ? least(batches[date], units) : 0n;
    units -= taken[date];
  }
  add(taken, NO_DATE, units);
  for (const date in taken) add(batches, date, -taken[date]);
  return taken;
}

/** "No date" is below zero only while the stock is, so the soonest batches make it good. */
function evenedOut(batches) {
  const owed = -(batches[NO_DATE] ?? 0n);
  if (owed > 0n) {
    batches[NO_DATE] = 0n;
    take(batches, owed);
  }
  return batches;
}

/** Lines that name a batch go first, so that the others cannot take it from under them. */
function leave(batches, lines, {type, date, waitedSeconds}) {
  const taken = {};
  const isGood = day => type !== 'sale' || day === NO_DATE || day >= date;
  for (const line of lines.filter(one => one.expiresOn)) {
    add(taken, line.expiresOn, unitsOf(line));
    if (add(batches, line.expiresOn, -unitsOf(line)) < 0n) return SHORT;
  }
  if (!waitedSeconds && !Object.keys(taken).every(isGood)) return EXPIRED;
  const units = sumOf(lines.filter(one => !one.expiresOn).map(unitsOf));
  const held = days => sumOf(days.map(day => batches[day]).filter(q => q > 0n));
  const good = least(units, held(datesOf(batches).filter(isGood)));
  if (good < units && good < held(datesOf(batches)) && !waitedSeconds)
    return EXPIRED;
  for (const part of [take(batches, good, isGood), take(batches, units - good)])
    for (const day in part) add(taken, day, part[day]);
  return taken;
}

function count(batches, lines, book) {
  if (lines.some(line => line.expiresOn)) {
    for (const date in batches) batches[date] = 0n;
    for (const line of lines)
      add(batches, line.expiresOn ?? NO_DATE, unitsOf(line));
    return;
  }
  const surplus = sumOf(lines.map(unitsOf)) - book;
  if (surplus > 0n) add(batches, NO_DATE, surplus);
  else take(batches, -surplus);
}

/**
 * One product's batches by warehouse after a post with no link, or else why it
 * is refused. No later count may have a say in it. `book` is the stock at its place in time.
 */
export function afterPost(before, post, lines, book) {
  const after = structuredClone(before);
  const batches = after[post.warehouseId];
  if (post.type === 'count') count(batches, lines, book);
  else if (post.type === 'purchase' || post.type === 'sale_return') {
    for (const line of lines.filter(one => !one.damaged))
      add(batches, line.expiresOn ?? NO_DATE, unitsOf(line));
  } else {
    const taken = leave(batches, lines, post);
    if (typeof taken === 'string') return taken;
    for (const date in post.toWarehouseId ? taken : {})
      add(after[post.toWarehouseId], date, taken[date]);
  }
  Object.values(after).forEach(evenedOut);
  return after;
}

/** The same, after these changes by warehouse and date are made (1n), or undone by a void (-1n). */
export function afterChanges(before, changes, way) {
  const after = structuredClone(before);
  for (const at in changes)
    for (const date in changes[at]) {
      const left = add(after[at], date, way * changes[at][date]);
      if (date !== NO_DATE && left < 0n) return SHORT;
    }
  Object.values(after).forEach(evenedOut);
  return after;
}

export function changesBetween(before, after) {
  const changes = structuredClone(after);
  for (const at in before)
    for (const date in before[at]) add(changes[at], date, -before[at][date]);
  return changes;
}
