import {useState} from 'react';
import {useDebounced} from '../../../hooks/useDebounced';

/** A handheld scanner's keys come closer together than this. */
const KEY_GAP_MS = 30;

/**
 * What to search for: a first key at once, and the rest when the keys pause. An
 * emptied field starts no search, since the line just added should be drawn first.
 */
export function useSought(query: string) {
  const settled = useDebounced(query, KEY_GAP_MS);
  const [sought, setSought] = useState(query);
  const due = query.length === 1 || (query !== '' && query === settled);
  if (due && query !== sought) setSought(query);
  return sought;
}
