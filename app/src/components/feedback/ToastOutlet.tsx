import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {Appear} from '../basics/Appear';
import {FeedbackStateContext, useFeedback} from './context';
import {Notice} from './Notice';

interface Props {
  layer?: string;
  position: {top: number} | {bottom: number};
}

export function ToastOutlet({layer, position}: Props) {
  const {dismissToast} = useFeedback();
  const {toast, topLayer} = useContext(FeedbackStateContext);
  // A modal window covers all that is outside it, so only the top one shows the toast.
  if (!toast || layer !== topLayer) return null;

  const {message, tone = 'good', action} = toast;
  const act = () => {
    dismissToast();
    action?.onPress();
  };

  return (
    <Appear
      key={message}
      rise={12}
      style={[styles.toast, position, !action && styles.untouchable]}
    >
      <Notice
        message={message}
        tone={tone}
        action={action && {...action, onPress: act}}
      />
    </Appear>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: 16,
    right: 16,
    borderRadius: 14,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  untouchable: {pointerEvents: 'none'},
});
