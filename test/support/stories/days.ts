import {shiftDay} from '@stockslip/core/dates/calendar';

export const FIRST_DAY = '2025-02-20';
export const DAYS = 14;
export const LAST_DAY = shiftDay(FIRST_DAY, DAYS - 1);
