import {createContext, use, useSyncExternalStore} from 'react';
import type {Grid} from './grid';
import type {LineRules} from './rules';
import type {GridState} from './state';

export type OpenGrid = Grid & Pick<LineRules, 'offers' | 'choices'>;

export const GridContext = createContext<OpenGrid | null>(null);

export const useGrid = () => use(GridContext)!;

/** Redraws only when what is selected changes. */
export function useGridState<Value>(select: (state: GridState) => Value) {
  const {store} = useGrid();
  return useSyncExternalStore(store.subscribe, () => select(store.get()));
}
