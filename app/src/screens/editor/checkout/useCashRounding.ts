import {withCashRounding} from '@stockslip/core/drafts/checkout';
import type {Draft} from '@stockslip/core/drafts/draft';
import {useEffect} from 'react';
import {refreshDraft} from '../../../features/drafts/draftActions';
import {useSession} from '../../../hooks/useSession';
import {useAppDispatch} from '../../../store/hooks';
import {useAccounts} from '../../../sync/useLists';

/** Keeps a draft in step with the company's cash rounding. */
export function useCashRounding({id, sendState}: Draft, busy: boolean) {
  const dispatch = useAppDispatch();
  const {company} = useSession();
  const accounts = useAccounts();
  useEffect(() => {
    dispatch(
      refreshDraft(id, draft => withCashRounding(draft, company, accounts)),
    );
  }, [dispatch, id, sendState, busy, company, accounts]);
}
