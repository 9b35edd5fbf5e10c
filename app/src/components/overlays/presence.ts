import {createContext} from 'react';

/** Where the screen or sheet around a component stands. A sheet is off screen until its window has opened. */
export const Presence = createContext<'inFront' | 'underSheet' | 'offScreen'>(
  'inFront',
);
