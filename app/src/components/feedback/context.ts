import {createContext, useContext} from 'react';
import type {NoticeProps} from './Notice';

export interface Question {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export interface Feedback {
  toast: (toast: NoticeProps) => void;
  dismissToast: () => void;
  confirm: (question: Question) => Promise<boolean>;
  /** Puts a modal window on top, until the returned function is called. */
  openLayer: (id: string) => () => void;
}

export interface FeedbackState {
  toast?: NoticeProps;
  question?: Question & {answer: (yes: boolean) => void};
  /** Undefined while no modal window covers the app's own. */
  topLayer?: string;
}

export const FeedbackContext = createContext<Feedback | null>(null);
export const FeedbackStateContext = createContext<FeedbackState>({});

export function useFeedback() {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('FeedbackProvider is missing');
  return feedback;
}
