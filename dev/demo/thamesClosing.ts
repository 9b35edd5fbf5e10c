import {dec, max, ZERO} from '@stockslip/core/numbers/decimal';
import {randomUUID} from 'node:crypto';
import type {ApiClient} from '../apiClient';
import {named} from './catalogue';
import type {DemoDay} from './days';

const FLOAT = '100';

/** The till is counted each evening, and is now and then a little out. Once a week the takings are banked. */
export async function closeThamesTill(
  api: ApiClient,
  {date, age, dice}: DemoDay,
) {
  const {items: accounts} = await api.listAccounts();
  const [till, bank] = [named(accounts, 'Cash'), named(accounts, 'Bank')];
  if (!till?.active || !bank?.active) return;

  const out = dice.chance(0.2)
    ? dice.draw(['-2.00', '-0.50', '0.20'], 1)[0]!
    : ZERO;
  const counted = max(dec(till.balance ?? ZERO).plus(out), ZERO);
  const takings = max(counted.minus(FLOAT).round(-1, 0), ZERO);
  await api.closeDay({
    body: {
      id: randomUUID(),
      date,
      accountId: till.id,
      counted: counted.toFixed(),
      banked: age % 7 === 1 ? takings.toFixed() : '0',
      toAccountId: bank.id,
    },
  });
}
