import {draftSchema} from '@stockslip/core/drafts/draft';
import {useEffect, useLayoutEffect} from 'react';
import {useDevices} from '../../devices/useDevices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {draftEvents} from './draftsReducer';
import {selectDraftEntry} from './selectors';

/** A draft is stored only once it is changed. Until then, a browser's tab carries it over a reload, and for Back and Forward. */
export function useKeptOverReload(id: string) {
  const {page} = useDevices();
  const dispatch = useAppDispatch();
  const untouched = useAppSelector(state => {
    const entry = page && selectDraftEntry(state, id);
    return entry?.save === 'untouched' ? entry.draft : undefined;
  });
  const isChanged = useAppSelector(state => {
    const entry = page && selectDraftEntry(state, id);
    return Boolean(entry && entry.save !== 'untouched');
  });

  useLayoutEffect(() => {
    const carried = page?.carried();
    if (!carried) return;
    const {data: draft} = draftSchema.safeParse(JSON.parse(carried));
    if (draft?.id === id) dispatch(draftEvents.opened(draft));
  }, [page, id, dispatch]);

  useEffect(() => {
    if (untouched) page?.carry(JSON.stringify(untouched));
    else if (isChanged) page?.carry(null);
  }, [page, untouched, isChanged]);
}
