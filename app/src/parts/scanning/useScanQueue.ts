import {useCallback, useRef} from 'react';
import {useFeedback} from '../../components/feedback/context';
import {useDevices} from '../../devices/useDevices';
import {useErrorText} from '../../hooks/useErrorText';
import {useStableHandler} from '../../hooks/useStableHandler';
import type {ScanHandler, ScanReply} from './scanReply';

/**
 * Handles scans one at a time and in order, with feedback for each and the reason
 * for a refusal. With `announce`, a toast also tells of each that was accepted.
 */
export function useScanQueue(onScan: ScanHandler, {announce = false} = {}) {
  const {scanner} = useDevices();
  const {toast, dismissToast} = useFeedback();
  const errorText = useErrorText();
  const refusalShown = useRef(false);

  const handle = useStableHandler(async (code: string) => {
    let reply: ScanReply;
    try {
      reply = await onScan(code);
    } catch (error) {
      reply = {outcome: 'refused', message: errorText(error)};
    }
    scanner.feedback(reply.outcome);

    // If its toast stayed up, the last refusal would seem to be about this scan.
    if (refusalShown.current) dismissToast();
    refusalShown.current = reply.outcome === 'refused' && reply.message !== '';
    if (refusalShown.current) {
      toast({message: reply.message, action: reply.action, tone: 'bad'});
    } else if (announce && reply.message) {
      toast({message: reply.message, tone: 'good'});
    }
    return reply;
  });

  const queue = useRef<Promise<unknown>>(Promise.resolve());
  return useCallback(
    (code: string) => {
      const reply = queue.current.then(() => handle(code));
      queue.current = reply;
      return reply;
    },
    [handle],
  );
}
