import type {ExpectedCash} from '@stockslip/core/cash/cashCount';
import {useOnline} from '../../hooks/useOnline';
import {useGetExpectedCashQuery} from '../../services/cashApi';
import {useGetDocumentQuery} from '../../services/documentsApi';

export interface Books {
  /** Absent until the server answers, and once it stops answering. */
  expected?: ExpectedCash;
  /** The device's own balance, with the documents that wait on it, where that stands in for `expected`. */
  onDevice?: string;
  /** Whose cash it is taken to be. */
  holderId?: string | null;
  error?: unknown;
  offline: boolean;
  refetch: () => unknown;
}

export const shouldHold = ({onDevice, expected}: Books) =>
  onDevice ?? expected?.expected;

/** What the account should hold now, or for a correction, where the voided count stood. */
export function useBooks(accountId?: string, replacesId?: string): Books {
  const online = useOnline();
  const now = useGetExpectedCashQuery(
    {params: {id: accountId ?? ''}},
    {skip: !accountId || Boolean(replacesId), refetchOnMountOrArgChange: true},
  );
  const then = useGetDocumentQuery(
    {params: {id: replacesId ?? ''}},
    {skip: !replacesId, refetchOnMountOrArgChange: true},
  );
  const {error, refetch} = replacesId ? then : now;
  const expected = replacesId ? then.currentData?.cashCount : now.currentData;
  return {
    expected: online && !error ? expected : undefined,
    holderId: then.currentData?.salespersonId ?? now.currentData?.holderId,
    error,
    offline: !online,
    refetch,
  };
}
