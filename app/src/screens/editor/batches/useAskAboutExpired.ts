import {receivedExpired} from '@stockslip/core/drafts/batchLines';
import type {Draft} from '@stockslip/core/drafts/draft';
import {someNames} from '../../../hooks/someNames';
import {useExpiryEntry} from '../../../parts/batches/useExpiryEntry';

/** Before a purchase is posted, asks about past dates that were scanned, pasted or typed into the grid. */
export function useAskAboutExpired() {
  const {today, confirmPast} = useExpiryEntry();
  return async (draft: Draft) => {
    const lines = receivedExpired(draft, today);
    const [first, second] = lines;
    const names = someNames([...new Set(lines.map(line => line.name))]);
    return !first || confirmPast(names, second ? undefined : first.expiresOn);
  };
}
