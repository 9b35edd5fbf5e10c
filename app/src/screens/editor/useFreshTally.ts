import {skipToken} from '@reduxjs/toolkit/query/react';
import type {Draft} from '@stockslip/core/drafts/draft';
import {withTally} from '@stockslip/core/drafts/returns';
import {useEffect} from 'react';
import type {DraftEdit} from '../../features/drafts/draftActions';
import {useListReturnableQuery} from '../../services/documentsApi';

/** Keeps a linked return in step with the other returns of its source, on which its shares depend. */
export function useFreshTally(
  {source, sendState}: Draft,
  busy: boolean,
  edit: (change: DraftEdit) => void,
) {
  // An edit would take a waiting draft out of Post all.
  const id = sendState === 'unsent' && !busy ? source?.id : undefined;
  const {currentData, isFetching, isError} = useListReturnableQuery(
    id ? {params: {id}} : skipToken,
  );
  const tally = isFetching || isError ? undefined : currentData?.tally;

  useEffect(() => {
    if (id && tally) edit(draft => withTally(draft, id, tally));
  }, [edit, id, tally]);
}
