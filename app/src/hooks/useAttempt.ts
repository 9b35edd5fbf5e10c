import {useToast} from '../components/feedback/useToast';
import {useErrorText} from './useErrorText';

/** Runs a task that has no form, and tells in a toast if it fails. */
export function useAttempt() {
  const toast = useToast();
  const errorText = useErrorText();
  return async (task: () => Promise<unknown>) => {
    try {
      await task();
    } catch (error) {
      toast({message: errorText(error), tone: 'bad'});
    }
  };
}
