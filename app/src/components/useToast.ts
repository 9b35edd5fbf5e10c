import {useFeedback} from './feedback/context';

/** Shows a passing message. Its tone is `good` unless stated. */
export const useToast = () => useFeedback().toast;
