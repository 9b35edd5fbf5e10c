import type {Day} from '@stockslip/core/dates/calendar';
import type {PostedDocument} from '@stockslip/core/documents/document';
import type {AppThunk} from '../store/types';
import {api, query, request} from './api';

// Closing has no hook: it is kept on the device first, by features/closings.
export const {useGetExpectedCashQuery} = api.injectEndpoints({
  endpoints: build => ({
    getExpectedCash: query(build, 'getExpectedCash', ['Documents']),
  }),
});

/** A day's cash counts that are not voided, oldest first. */
export const readCashCounts =
  (day: Day): AppThunk<Promise<PostedDocument[]>> =>
  async dispatch => {
    const wanted = {
      type: 'cash_count',
      status: 'posted',
      from: day,
      to: day,
    } as const;
    const ids: string[] = [];
    let cursor: string | undefined;
    do {
      const page = await dispatch(
        request('listDocuments', {query: {...wanted, cursor}}),
      );
      ids.push(...page.items.map(({id}) => id));
      cursor = page.next ?? undefined;
    } while (cursor);
    return Promise.all(
      ids.reverse().map(id => dispatch(request('getDocument', {params: {id}}))),
    );
  };
