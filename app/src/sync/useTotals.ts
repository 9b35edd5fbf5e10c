import {useCallback} from 'react';
import {useDebounced} from '../hooks/useDebounced';
import type {Catalogue} from './catalogue';
import {useLiveRead} from './useLiveRead';
import {useFirstPull} from './useSync';
import type {CatalogueTable} from './writes';

/**
 * What all the records that match a filter come to. That reads every one, so it
 * waits for a pause in typing, and until then there is no answer. `tables` and
 * `addUp` must keep their identity between renders.
 */
export function useTotals<Filter, Totals>(
  tables: readonly CatalogueTable[],
  filter: Filter,
  addUp: (catalogue: Catalogue, filter: Filter) => Promise<Totals>,
) {
  const {done} = useFirstPull();
  const asked = JSON.stringify(filter);
  const settled = useDebounced(asked);
  const read = useCallback(
    async (catalogue: Catalogue) =>
      done ? addUp(catalogue, JSON.parse(settled)) : undefined,
    [addUp, done, settled],
  );
  const {data, stale} = useLiveRead(tables, read, true);
  return stale || asked !== settled ? undefined : data;
}
