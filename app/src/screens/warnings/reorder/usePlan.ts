import {skipToken} from '@reduxjs/toolkit/query';
import {groupBy} from '@stockslip/core/collections/groups';
import type {Reorder} from '@stockslip/core/warnings/reorders';
import {useMemo, useState} from 'react';
import {selectDrafts} from '../../../features/drafts/selectors';
import {useListReordersQuery} from '../../../services/warningsApi';
import {useAppSelector} from '../../../store/hooks';
import {notYetDrafted} from './toOrder';

/** What the user has changed of one product's line. */
interface Change {
  qty?: string;
  partnerId?: string;
}

const countLines = (reorders: Reorder[]) =>
  reorders.reduce((count, {lines}) => count + lines.length, 0);

/**
 * What the server suggests for so many days, with the user's changes. Orders may be made
 * while it is `paused`, so it is then asked for afresh, and an older answer is never shown.
 */
export function usePlan(days: number, paused: boolean) {
  const {currentData, error, isFetching, refetch} = useListReordersQuery(
    paused ? skipToken : {query: {days}},
    {refetchOnMountOrArgChange: true},
  );
  const fresh = isFetching || error ? undefined : currentData;
  const drafts = useAppSelector(selectDrafts);
  const [changes, setChanges] = useState<Record<string, Change>>({});

  const plan = useMemo(() => {
    if (!fresh) return undefined;
    const undrafted = notYetDrafted(fresh.items, drafts);
    const lines = undrafted.flatMap(({partnerId, lines}) =>
      lines.map(line => ({partnerId, ...line, ...changes[line.productId]})),
    );
    return {
      reorders: [...groupBy(lines, line => line.partnerId)]
        .map(([partnerId, own]): Reorder => ({partnerId, lines: own}))
        .sort((a, b) => Number(!a.partnerId) - Number(!b.partnerId)),
      drafted: countLines(fresh.items) - lines.length,
      leftOut: fresh.leftOut ?? 0,
      isChanged: lines.some(line => line.productId in changes),
    };
  }, [fresh, drafts, changes]);

  return {
    plan,
    error: isFetching ? undefined : error,
    refetch: () => paused || refetch(),
    change: (productId: string, change: Change) =>
      setChanges(before => ({
        ...before,
        [productId]: {...before[productId], ...change},
      })),
  };
}
