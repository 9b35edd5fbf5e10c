import {lackingBooks} from '@stockslip/core/drafts/count';
import type {Draft} from '@stockslip/core/drafts/draft';
import {isCount} from '@stockslip/core/drafts/lines';
import {useEffect} from 'react';
import {fetchEarlierBooks} from '../../features/drafts/countBooks';
import {useOnline} from '../../hooks/useOnline';
import {asQueryResult} from '../../services/api';
import {useAppDispatch} from '../../store/hooks';

/** A count of an earlier day takes a line at once, and its book quantity when the server has given it. */
export function useEarlierBooks(draft: Draft) {
  const {id, type, date, warehouse, waitingSince} = draft;
  const dispatch = useAppDispatch();
  const online = useOnline();
  const asks = online && isCount(type) && date && !waitingSince;
  const lacking = asks ? lackingBooks(draft).join() : '';

  useEffect(() => {
    // A line with no book quantity can still be posted.
    if (lacking) void asQueryResult(dispatch(fetchEarlierBooks(id)));
  }, [dispatch, id, date, warehouse, lacking]);
}
