import {useEffect} from 'react';
import {useDevices} from '../devices/useDevices';

/** Has a browser ask before a reload, or the closing of its tab, loses typed text. */
export function useAskBeforeLeaving(unsaved: boolean | undefined) {
  const {page} = useDevices();
  useEffect(() => {
    if (unsaved) return page?.askBeforeLeaving();
  }, [unsaved, page]);
}
