import {waitedSeconds} from '@stockslip/core/drafts/stamp';
import type {Found} from '@stockslip/core/vans/sheet';
import {useState} from 'react';
import {useDevices} from '../../devices/useDevices';
import {useSession} from '../../hooks/useSession';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {productCounted, tallyCleared, type Tally} from './vanTalliesSlice';

/** An older count was given up, and the van may have been out since. */
const KEPT_MS = 4 * 60 * 60 * 1000;

const NOTHING: Tally['found'] = {};

/** The user's count of a van, or of a settlement that they are correcting. */
export function useTally(subjectId: string) {
  const dispatch = useAppDispatch();
  const {clock} = useDevices();
  const key = `${useSession().staff.id} ${subjectId}`;
  const [openedAt, setOpenedAt] = useState(() => clock.now());
  const stored = useAppSelector(state => state.vanTallies.byKey[key]);
  const isFresh =
    stored && openedAt.getTime() - Date.parse(stored.startedAt) < KEPT_MS;
  const startedAt = isFresh ? stored.startedAt : openedAt.toISOString();

  return {
    found: isFresh ? stored.found : NOTHING,
    seconds: () => waitedSeconds({waitingSince: startedAt}, clock.now()) ?? 0,
    enter: (productId: string, found: Found) =>
      dispatch(productCounted({key, startedAt, productId, found})),
    clear() {
      dispatch(tallyCleared(key));
      setOpenedAt(clock.now());
    },
  };
}
