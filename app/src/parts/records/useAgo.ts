import {useSyncExternalStore} from 'react';
import {useFormat} from '../../hooks/useFormat';

function watchTheClock(check: () => void) {
  const timer = setInterval(check, 10_000);
  return () => clearInterval(timer);
}

/** "2 minutes ago", which stays true on a screen left open. */
export function useAgo(moment?: string | null) {
  const format = useFormat();
  return useSyncExternalStore(
    watchTheClock,
    () => moment && format.ago(moment),
  );
}
