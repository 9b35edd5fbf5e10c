import {
  dayIn,
  daysBetween,
  endOfDay,
  shiftDay,
} from '@stockslip/core/dates/calendar';
import {after, DAY, HOUR, MINUTE} from '@stockslip/server/clock';
import {ApiFailure, type ApiClient} from '../apiClient';
import type {SettableClock} from '../clock';
import {openCompany, type Target} from './client';
import {createDice, type Dice} from './dice';
import type {DemoLogin} from './logins';

export type DemoClock = Pick<SettableClock, 'now' | 'advance'>;

export interface DemoDay {
  date: string;
  /** Days since the company opened. */
  age: number;
  /** Every day but today has run to its evening. */
  isOver?: boolean;
  dice: Dice;
}

export interface Demo {
  name: string;
  currency: string;
  owner: DemoLogin;
  createRecords(api: ApiClient, target: Target): Promise<void>;
  /** Gives the function that trades for a day. */
  open(
    api: ApiClient,
    target: Target,
    onPost: () => void,
  ): Promise<(day: DemoDay) => Promise<unknown>>;
}

/**
 * Makes a demo company through the API, with its trade up to today. Run
 * again, it changes no record and adds only the days since the last document.
 * The server's clock is turned back meanwhile, so that each is entered on its day.
 */
export async function tradeUpToToday(
  {name, currency, owner, createRecords, open}: Demo,
  target: Target,
  clock: DemoClock,
  days: number,
) {
  const {api, company} = await openCompany(target, owner.address, {
    name,
    currency,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ownerName: owner.name,
  });
  if (company.name !== name) return;

  const {timeZone} = company;
  const {
    items: [latest],
  } = await api.listDocuments({query: {limit: 1}});
  const today = dayIn(timeZone, clock.now());
  const opened = shiftDay(
    latest ? dayIn(timeZone, new Date(company.createdAt)) : today,
    -days,
  );
  const missed = latest
    ? Math.min(daysBetween(latest.date, today) - 1, days)
    : days;
  if (missed < 0) return;

  let behind = 0;
  /** Never past the true time. */
  function wind(ms: number) {
    const step = Math.min(ms, behind);
    clock.advance(step);
    behind -= step;
  }

  try {
    wind(-(missed + 1) * DAY);
    if (!latest) await createRecords(api, target);
    const trade = await open(api, target, () => wind(17 * MINUTE));
    for (let ago = missed; ago >= 0; ago--) {
      const date = shiftDay(today, -ago);
      const age = daysBetween(opened, date);
      const opening = after(endOfDay(timeZone, date), -16 * HOUR);
      wind(opening.getTime() - clock.now().getTime());
      await trade({date, age, isOver: ago > 0, dice: createDice(`day ${age}`)});
    }
  } catch (error) {
    // Someone may since have closed the books or changed a setting, and that stands.
    if (!latest || !(error instanceof ApiFailure)) throw error;
    console.warn(`The demo’s trade stops short of today. ${error.message}`);
  } finally {
    wind(behind);
  }
}
