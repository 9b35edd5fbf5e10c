import {CommonActions, useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useWide} from '../../hooks/useLayout';
import {useStableHandler} from '../../hooks/useStableHandler';

/** Safari throws if a page rewrites its address more than 100 times in 30 seconds. */
const BETWEEN_WRITES_MS = 350;
const NOTHING = {};

/**
 * What a list or report shows: its search, filters, order and open row. These
 * are the screen's params, and a wide window writes them back, and so into its address.
 */
export function useView<View extends object>(params: View | undefined) {
  const navigation = useNavigation();
  const wide = useWide();
  const [view, setView] = useState<Partial<View> | undefined>(params);
  const [seen, setSeen] = useState(params);
  const [written] = useState(() => new WeakSet<object>());
  const writtenAt = useRef(0);

  // The menu, or Back, has opened the screen with other params.
  if (params !== seen) {
    setSeen(params);
    if (!params || !written.has(params)) setView(params);
  }

  useEffect(() => {
    if (params) written.delete(params);
    if (!wide || !view || view === params) return;
    const timer = setTimeout(
      () => {
        writtenAt.current = Date.now();
        written.add(view);
        navigation.dispatch(CommonActions.replaceParams(view));
      },
      Math.max(0, BETWEEN_WRITES_MS - Math.abs(Date.now() - writtenAt.current)),
    );
    return () => clearTimeout(timer);
  }, [wide, view, params, written, navigation]);

  const change = useStableHandler((changes: Partial<View>) =>
    setView(before => ({...before, ...changes})),
  );
  return [view ?? (NOTHING as Partial<View>), change] as const;
}
