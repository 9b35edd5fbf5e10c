import {skipToken} from '@reduxjs/toolkit/query';
import {MOST_NAMED, type OpenBill} from '@stockslip/core/bills/bill';
import {sideOf} from '@stockslip/core/documents/types';
import type {Draft} from '@stockslip/core/drafts/draft';
import {useCallback} from 'react';
import {useListOpenBillsQuery} from '../../../services/billsApi';
import type {Catalogue} from '../../../sync/catalogue';
import {useLiveRead} from '../../../sync/useLiveRead';
import {PARTNERS} from '../../../sync/useSearch';

const NO_BILLS: OpenBill[] = [];

/** The oldest open bills of a draft's partner: the server's, or the device's until it answers and while documents wait here. */
export function useBillsOffered(draft: Draft) {
  const id = draft.partner?.id ?? '';
  const side = sideOf(draft) ?? 'receivable';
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
  const onDevice = kept.stale ? undefined : kept.data;
  const found =
    (onDevice?.waiting && onDevice) ||
    (!asked.error && asked.currentData) ||
    onDevice ||
    asked.currentData;

  const bills = found?.items ?? NO_BILLS;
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
