import {createContext, useContext} from 'react';
import {palettes, type Scheme} from './colors';

export const SchemeContext = createContext<Scheme>('dark');

export const useScheme = () => useContext(SchemeContext);

/** For whatever takes a colour as a value and not as a class. */
export const useColors = () => palettes[useScheme()];
