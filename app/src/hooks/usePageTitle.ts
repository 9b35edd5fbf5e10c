import {useEffect} from 'react';
import {useDevices} from '../devices/useDevices';

/** Names the browser's tab, and so its bookmarks and history. */
export function usePageTitle(title: string | false) {
  const {page} = useDevices();
  useEffect(() => {
    if (title) page?.setTitle(`${title} · Stockslip`);
  }, [page, title]);
}
