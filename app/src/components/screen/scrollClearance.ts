import {createContext} from 'react';

/** The room that scrolling content leaves at its end, for the home bar. */
export const ScrollClearance = createContext(16);
