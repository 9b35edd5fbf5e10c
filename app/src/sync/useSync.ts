import {useSyncExternalStore} from 'react';
import {usePuller} from './useCatalogue';

/** Gives a function that brings the copy up to date. It never rejects. */
export const usePull = () => usePuller().pull;

export function useSyncStatus() {
  const {subscribe, status} = usePuller();
  return useSyncExternalStore(subscribe, status);
}

/** Until the first pull has ended, a record that is missing may just not have arrived. */
export function useFirstPull() {
  const {subscribe, status} = usePuller();
  const done = useSyncExternalStore(subscribe, () => !!status().pulledAt);
  const error = useSyncExternalStore(subscribe, () =>
    status().pulledAt ? undefined : status().error,
  );
  return {done, error};
}

/** Whether nothing more is on its way, last prices included. */
export function useCopyIsWhole() {
  const {subscribe, status} = usePuller();
  return useSyncExternalStore(
    subscribe,
    () => status().pulledAt !== null && status().progress === null,
  );
}

/** Gives a function that waits for a save and puts its record in the copy, where it shows at once. */
export const useStoreSaved = () => usePuller().storeSaved;
