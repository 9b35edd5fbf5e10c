import type {DocumentType} from '@stockslip/core/documents/types';
import {bodies} from './bodies';
import type {Choose} from './chooser';
import {DAYS} from './days';

const TYPES = [
  ...Object.keys(bodies).filter(type => type !== 'cash_count'),
  'purchase',
  'purchase',
  'purchase',
  'sale',
  'sale',
  'sale',
  'sale_return',
  'purchase_return',
] as DocumentType[];

export interface Pace {
  types: DocumentType[];
  /** One of a source's several returns may be voided, so the story cannot be retold. */
  voidsPieces?: boolean;
  /** How many days after the first a step is dated. */
  dayOf(choose: Choose, index: number): number;
}

export const inNoOrder: Pace = {
  types: TYPES,
  dayOf: choose => choose.below(DAYS),
};

/** Five steps a day, a quarter of them back-dated, so that replays stay short however long the story. */
export const dayByDay: Pace = {
  types: TYPES,
  voidsPieces: true,
  dayOf: (choose, index) =>
    Math.floor(index / 5) - (choose.below(4) ? 0 : 1 + choose.below(5)),
};

/** Mostly sales of one date, which queue for one account and one counter. */
export const inARush: Pace = {
  types: ['purchase', 'sale', 'sale', 'sale'],
  dayOf: (_, index) => Math.floor(index / 100),
};

/** Few bills, each returned bit by bit. */
export const backAndForth: Pace = {
  types: ['sale', 'purchase'].flatMap(type => [
    type,
    ...Array(6).fill(`${type}_return`),
  ]),
  voidsPieces: true,
  dayOf: choose => 3 + choose.below(3),
};
