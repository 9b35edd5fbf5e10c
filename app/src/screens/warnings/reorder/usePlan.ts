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
  /** An order for it has just been made here. */
  ordered?: true;
}

const countLines = (reorders: Reorder[]) =>
  reorders.reduce((count, {lines}) => count + lines.length, 0);

/** What the server suggests for so many days, with the user's changes. */
export function usePlan(days: number) {
  const {currentData, error, refetch} = useListReordersQuery(
    {query: {days}},
    {refetchOnMountOrArgChange: true},
  );
  const drafts = useAppSelector(selectDrafts);
  const [changes, setChanges] = useState<Record<string, Change>>({});

  const plan = useMemo(() => {
    if (!currentData) return undefined;
    const undrafted = notYetDrafted(currentData.items, drafts);
    const lines = undrafted
      .flatMap(({partnerId, lines}) =>
        lines.map(line => ({partnerId, ...line, ...changes[line.productId]})),
      )
      .filter(line => !line.ordered);
    return {
      reorders: [...groupBy(lines, line => line.partnerId)]
        .map(([partnerId, own]): Reorder => ({partnerId, lines: own}))
        .sort((a, b) => Number(!a.partnerId) - Number(!b.partnerId)),
      drafted: countLines(currentData.items) - countLines(undrafted),
      leftOut: currentData.leftOut ?? 0,
    };
  }, [currentData, drafts, changes]);

  return {
    plan,
    error,
    refetch,
    isChanged: Object.values(changes).some(({ordered}) => !ordered),
    change: (productIds: string[], change: Change) =>
      setChanges(before => ({
        ...before,
        ...Object.fromEntries(
          productIds.map(id => [id, {...before[id], ...change}]),
        ),
      })),
  };
}
