import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import {useWide} from '../../hooks/useLayout';
import {Appear} from '../basics/Appear';
import {FeedbackStateContext, useFeedback} from './context';
import {Notice, type NoticeProps} from './Notice';

interface Props {
  layer?: string;
  /** Where a screen has an outlet for each. */
  only?: 'refusals' | 'news';
  position: {top: number} | {bottom: number};
}

/** A refusal lies over the header, since its reason may stand anywhere in the content. What can be tapped stays under the thumb. */
const kindOf = ({tone, action}: NoticeProps) =>
  tone === 'bad' && !action ? 'refusals' : 'news';

export function ToastOutlet({layer, only, position}: Props) {
  const {dismissToast} = useFeedback();
  const {toast, topLayer} = useContext(FeedbackStateContext);
  const wide = useWide();
  // A modal window covers all that is outside it, so only the top one shows the toast.
  if (!toast || layer !== topLayer) return null;
  if (only && only !== kindOf(toast)) return null;

  const {message, tone = 'good', action} = toast;
  const act = () => {
    dismissToast();
    action?.onPress();
  };

  return (
    <Appear
      key={message}
      rise={12}
      style={[
        styles.toast,
        wide ? styles.centred : styles.across,
        position,
        !action && styles.untouchable,
      ]}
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
    borderRadius: 14,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  across: {left: 16, right: 16},
  centred: {alignSelf: 'center', width: 480, maxWidth: '90%'},
  untouchable: {pointerEvents: 'none'},
});
