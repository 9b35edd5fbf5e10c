import {dayIn} from '@stockslip/core/dates/calendar';
import {useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useDevices} from '../devices/useDevices';
import {useSession} from './useSession';

function watchTheClock(check: () => void) {
  const timer = setInterval(check, 60_000);
  const waking = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
}

/** The date in the company's time zone. A screen left open moves on after midnight. */
export function useToday() {
  const {clock} = useDevices();
  const {timeZone} = useSession().company;
  return useSyncExternalStore(watchTheClock, () =>
    dayIn(timeZone, clock.now()),
  );
}
