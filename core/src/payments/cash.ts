import {hasNoCents} from '../numbers/currencies';
import {dec, type Decimal, type DecimalSource} from '../numbers/decimal';

/** With this step nothing is rounded. */
export const EVERY_CENT = '0.01';

export const CASH_STEPS = [
  EVERY_CENT,
  ...'0.05 0.10 0.20 0.25 0.50 1.00 5.00 10.00 50.00 100.00'.split(' '),
];

export interface CashSettings {
  currency: string;
  cashStep?: string | null;
}

/** The step that the owner chose, or else the currency's smallest unit. */
export const cashStepOf = ({cashStep, currency}: CashSettings) =>
  cashStep ?? (hasNoCents(currency) ? '1.00' : EVERY_CENT);

export const toNearestStep = (amount: Decimal, step: DecimalSource) =>
  amount.div(step).round(0).times(dec(step));

const CASH_WORDS =
  /\b(cash|till|register|drawer|float|safe|caja|efectivo)|现金|現金|钱箱|收银|备用金/i;
const BANK_WORDS =
  /bank|banco|card|tarjeta|ahorro|\bapp\b|银行|卡|微信|支付宝/i;

/** Whether a new account is taken to hold notes and coins, unless its maker says. */
export const soundsLikeCash = (name: string) =>
  CASH_WORDS.test(name) && !BANK_WORDS.test(name);
