import {useFeedback} from './context';

/** Shows a passing message. Its tone is `good` unless stated. */
export const useToast = () => useFeedback().toast;
