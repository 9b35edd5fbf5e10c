import {
  dayIn,
  daysBetween,
  endOfDay,
  shiftDay,
} from '@stockslip/core/dates/calendar';
import {after, DAY, HOUR, MINUTE} from '@stockslip/server/clock';
import {ApiFailure} from '../apiClient';
import type {SettableClock} from '../clock';
import {createCatalogue, readCatalogue} from './catalogue';
import {openCompany, type Target} from './client';
import {createDice} from './dice';
import {DEMO_OWNER} from './logins';
import {openShop} from './shop';
import {trade} from './trade';

const DEMO_COMPANY = 'Riverside Wholesale';

/**
 * Makes the demo company through the API, with its trade up to today. Run
 * again, it changes no record and adds only the days since the last document.
 * The server's clock is turned back meanwhile, so that each is entered on its day.
 */
export async function seedDemo(
  target: Target,
  clock: Pick<SettableClock, 'now' | 'advance'>,
  days = 60,
) {
  const {api, company} = await openCompany(target, DEMO_OWNER.address, {
    name: DEMO_COMPANY,
    currency: 'USD',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ownerName: DEMO_OWNER.name,
  });
  if (company.name !== DEMO_COMPANY) return;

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
    if (!latest) await createCatalogue(api, target);
    const shop = await openShop(target, await readCatalogue(api), () =>
      wind(17 * MINUTE),
    );
    for (let ago = missed; ago >= 0; ago--) {
      const date = shiftDay(today, -ago);
      const age = daysBetween(opened, date);
      const opening = after(endOfDay(timeZone, date), -16 * HOUR);
      wind(opening.getTime() - clock.now().getTime());
      await trade({shop, date, age, dice: createDice(`day ${age}`)});
    }
  } catch (error) {
    // Someone may since have closed the books or changed a setting, and that stands.
    if (!latest || !(error instanceof ApiFailure)) throw error;
    console.warn(`The demo’s trade stops short of today. ${error.message}`);
  } finally {
    wind(behind);
  }
}
