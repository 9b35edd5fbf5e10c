import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {AccessibilityInfo} from 'react-native';
import {
  FeedbackContext,
  FeedbackStateContext,
  type Feedback,
  type FeedbackState,
} from './context';
import type {NoticeProps} from './Notice';

/** Good news needs only a glance. A problem or an offer stays until it can have been read. */
function readingTime({message, tone = 'good', action}: NoticeProps) {
  if (tone === 'good' && !action) return 2500;
  return (action ? 6000 : 2500) + message.length * 40;
}

/** Holds the current toast and question, which outlast the screen that raised them. */
export function FeedbackProvider({children}: {children: ReactNode}) {
  const [toast, setToast] = useState<FeedbackState['toast']>();
  const [question, setQuestion] = useState<FeedbackState['question']>();
  const [layers, setLayers] = useState<string[]>([]);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    // The next one may have been raised, and not yet drawn.
    const expire = () => setToast(now => (now === toast ? undefined : now));
    const timer = setTimeout(expire, readingTime(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  const feedback = useMemo<Feedback>(
    () => ({
      toast: setToast,
      dismissToast: () => setToast(undefined),
      confirm: asked =>
        new Promise(resolve => {
          const answer = (yes: boolean) => {
            setQuestion(undefined);
            resolve(yes);
          };
          setQuestion({...asked, answer});
        }),
      openLayer: id => {
        setLayers(open => [...open, id]);
        return () => setLayers(open => open.filter(other => other !== id));
      },
    }),
    [],
  );

  const topLayer = layers.at(-1);
  const state = useMemo(
    () => ({toast, question, topLayer}),
    [toast, question, topLayer],
  );

  return (
    <FeedbackContext value={feedback}>
      <FeedbackStateContext value={state}>{children}</FeedbackStateContext>
    </FeedbackContext>
  );
}
