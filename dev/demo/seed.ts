import {dayIn, daysBetween, shiftDay} from '@stockslip/core/dates/calendar';
import {ApiFailure} from '../apiClient';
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
 */
export async function seedDemo(
  target: Target,
  {days = 60, now = new Date()} = {},
) {
  const {api, company} = await openCompany(target, DEMO_OWNER.address, {
    name: DEMO_COMPANY,
    currency: 'USD',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    ownerName: DEMO_OWNER.name,
  });
  if (company.name !== DEMO_COMPANY) return;

  const {
    items: [latest],
  } = await api.listDocuments({query: {limit: 1}});
  if (!latest) await createCatalogue(api, target);

  const today = dayIn(company.timeZone, now);
  const opened = shiftDay(
    latest ? dayIn(company.timeZone, new Date(company.createdAt)) : today,
    -days,
  );
  const missed = latest
    ? Math.min(daysBetween(latest.date, today) - 1, days)
    : days;
  const shop = openShop(api, await readCatalogue(api));
  try {
    for (let ago = missed; ago >= 0; ago--) {
      const date = shiftDay(today, -ago);
      const age = daysBetween(opened, date);
      await trade({shop, date, age, dice: createDice(`day ${age}`)});
    }
  } catch (error) {
    // Someone may since have closed the books or changed a setting, and that stands.
    if (!latest || !(error instanceof ApiFailure)) throw error;
    console.warn(`The demo’s trade stops short of today. ${error.message}`);
  }
}
