import type {BatchName} from '@stockslip/core/batches/batch';
import {useAppNavigation} from '../../navigation/types';

/** Gives what a tap on a batch does. "No date" leads nowhere. */
export function useOpenRecall() {
  const navigation = useAppNavigation();
  return (productId: string, {expiresOn, lot}: BatchName) =>
    expiresOn
      ? () =>
          navigation.push('Recall', {
            productId,
            // A lot may have come with several dates, and is recalled whole.
            ...(lot ? {lot} : {expiresOn}),
          })
      : undefined;
}
