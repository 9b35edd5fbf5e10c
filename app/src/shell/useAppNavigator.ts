import {useCallback, useEffect, useState} from 'react';

type Loaded = Partial<typeof import('./AppNavigator')> & {error?: unknown};

/** Loads the screens behind Sign-in, so that a browser shows Sign-in without waiting for them. */
export function useAppNavigator() {
  const [loaded, setLoaded] = useState<Loaded>({});
  const load = useCallback(
    () => import('./AppNavigator').then(setLoaded, error => setLoaded({error})),
    [],
  );
  useEffect(() => void load(), [load]);
  return {...loaded, retry: load};
}
