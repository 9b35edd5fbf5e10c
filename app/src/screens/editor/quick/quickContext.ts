import {createContext} from 'react';
import type {UsualPortions} from './useUsual';

/** What quick entry lists when it opens. */
export type Start = 'products' | 'usual';

interface WaysIn {
  open(start: Start): void;
  /** The partner's usual, for as long as it is worth the room. */
  offered?: UsualPortions;
}

/** Null where the draft has no quick entry. */
export const QuickEntryContext = createContext<WaysIn | null>(null);
