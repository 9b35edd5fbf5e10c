import type {GivenStep} from '@stockslip/core/bulk/steps';
import {useRef, useState} from 'react';
import {v4 as uuid} from 'uuid';
import {useErrorText} from '../../hooks/useErrorText';
import {useApplyBulkChangeMutation} from '../../services/bulkApi';
import {asFailure} from '../../services/failure';
import {usePull} from '../../sync/useSync';

/** Sends the steps that are shown. If someone was quicker, `showAgain` fetches the figures as they now are. */
export function useApplySteps(
  showAgain: () => unknown,
  onApplied: (id: string) => void,
) {
  const pull = usePull();
  const errorText = useErrorText();
  const [send, {isLoading}] = useApplyBulkChangeMutation();
  const [failure, setFailure] = useState<string>();
  // The same steps go under the same id, so a second tap after a lost reply changes nothing twice.
  const tried = useRef<{id: string; sent: string}>(undefined);

  async function apply(steps: GivenStep[]) {
    const sent = JSON.stringify(steps);
    if (tried.current?.sent !== sent) tried.current = {id: uuid(), sent};
    const {id} = tried.current;
    setFailure(undefined);
    const {error} = await send({body: {id, steps}});
    if (error) {
      setFailure(errorText(error));
      if (asFailure(error).code === 'changed_meanwhile') showAgain();
      return;
    }
    tried.current = undefined;
    void pull();
    onApplied(id);
  }

  return {apply, busy: isLoading, failure};
}
