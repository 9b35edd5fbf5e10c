import {dayIn, shiftDay} from '@stockslip/core/dates/calendar';

/** The date so many days ago, for a company on UTC. */
export const ago = (days: number) => shiftDay(dayIn('UTC', new Date()), -days);
