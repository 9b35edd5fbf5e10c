import {skipToken} from '@reduxjs/toolkit/query';
import {MOST_NAMED} from '@stockslip/core/bills/bill';
import {sideOf} from '@stockslip/core/documents/types';
import {lessCollected} from '@stockslip/core/drafts/bills';
import {isWaiting, type Draft} from '@stockslip/core/drafts/draft';
import {useCallback, useMemo} from 'react';
import {selectDrafts} from '../../../features/drafts/selectors';
import {useListOpenBillsQuery} from '../../../services/billsApi';
import {useAppSelector} from '../../../store/hooks';
import type {Catalogue} from '../../../sync/catalogue';
import {useLiveRead} from '../../../sync/useLiveRead';
import {PARTNERS} from '../../../sync/useSearch';

/** The oldest open bills of a draft's partner: the server's, or until it answers those kept on the device. */
export function useBillsOffered(draft: Draft) {
  const id = draft.partner?.id ?? '';
  const side = sideOf(draft) ?? 'receivable';
  const drafts = useAppSelector(selectDrafts);
  const asked = useListOpenBillsQuery({
    params: {id},
    query: {side, limit: MOST_NAMED},
  });
  const kept = useLiveRead(
    PARTNERS,
    useCallback(
      (catalogue: Catalogue) => catalogue.bills(id, side),
      [id, side],
    ),
  );
  const found =
    (!asked.error && asked.currentData) ||
    (!kept.stale && kept.data) ||
    asked.currentData;

  const bills = useMemo(
    () =>
      lessCollected(
        found?.items ?? [],
        drafts.filter(
          other =>
            isWaiting(other) &&
            other.id !== draft.id &&
            other.partner?.id === id &&
            sideOf(other) === side,
        ),
      ),
    [found, drafts, draft.id, id, side],
  );
  const unlisted = found ? found.totals.count - found.items.length : 0;
  return {bills, unlisted};
}

/** Asks the server among the bills that were too many to list. */
export const useUnlistedBills = (
  draft: Draft,
  search: false | '' | {q: string} | {amount: string},
) =>
  useListOpenBillsQuery(
    search && draft.partner
      ? {
          params: {id: draft.partner.id},
          query: {...search, side: sideOf(draft)},
        }
      : skipToken,
  ).currentData?.items;
