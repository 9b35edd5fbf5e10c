import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName} from '../components/basics/Icon';
import {Text} from '../components/basics/Text';
import type {Action} from '../components/buttons/action';
import {Tap} from '../components/buttons/Tap';
import {useToast} from '../components/feedback/useToast';
import {isAccepted} from '../features/drafts/postOutcome';
import {
  selectPostingRun,
  selectSendable,
  selectTroubled,
  type Queued,
} from '../features/waiting/selectors';
import {usePostWaiting} from '../features/waiting/usePostWaiting';
import {useOnline} from '../hooks/useOnline';
import {useAppNavigation} from '../navigation/types';
import {screenOf, useWaitingClosing} from '../parts/cash/useWaitingClosing';
import {useAppSelector} from '../store/hooks';
import {BAR_TEXT_SCALE} from '../theme/fonts';

interface StripProps {
  icon: IconName;
  tone: 'bad' | 'caution' | 'accent';
  message: string;
  action?: Action;
}

function Strip({icon, tone, message, action}: StripProps) {
  return (
    <View
      role="status"
      className="min-h-11 flex-row items-center gap-2.5 border-b border-line bg-raised px-4"
    >
      <Icon name={icon} tone={tone} />
      <Text
        variant="strong"
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
        className="flex-1 py-1.5"
      >
        {message}
      </Text>
      {action && (
        <Tap
          onPress={action.onPress}
          className="max-w-[45%] items-end justify-center"
        >
          <Text
            weight="bold"
            tone="accent"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            className="text-right"
          >
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

function Offer({queue}: {queue: Queued[]}) {
  const {t} = useTranslation();
  const toast = useToast();
  const {post} = usePostWaiting();

  async function postNow() {
    let posted = 0;
    await post(queue, (_, outcome) => {
      if (isAccepted(outcome)) posted++;
    });
    toast({
      message: t('drafts.postedSome', {posted, all: queue.length}),
      tone: posted === queue.length ? 'good' : 'caution',
    });
  }

  return (
    <Strip
      icon="cloud-upload-outline"
      tone="caution"
      message={t('waiting.bar.waits', {count: queue.length})}
      action={{label: t('waiting.bar.post'), onPress: postNow}}
    />
  );
}

/** Stands under the header of the screen in front: that an update is needed, what waits to be posted, or else what was not accepted. */
export function WaitingBar() {
  const {t} = useTranslation();
  const navigation = useAppNavigation();
  const closings = useWaitingClosing();
  const {name, params} = useRoute();
  const online = useOnline();
  const tooOld = useAppSelector(state => state.session.tooOld);
  const run = useAppSelector(selectPostingRun);
  const openId = params && 'draftId' in params ? params.draftId : undefined;
  const sendable = useAppSelector(selectSendable);
  const troubled = useAppSelector(selectTroubled).filter(({draft, closing}) =>
    closing ? name !== screenOf(closing) : draft?.id !== openId,
  );

  if (tooOld) {
    return (
      <Strip
        icon="alert-circle"
        tone="caution"
        message={t(`errors.codes.${tooOld}_too_old`)}
      />
    );
  }
  // Drafts says all of this in its own rows and button.
  if (name === 'Drafts' && !troubled.some(({closing}) => closing)) return null;
  if (run) {
    return (
      <Strip
        icon="cloud-upload-outline"
        tone="accent"
        message={t('waiting.bar.posting', {at: run.done + 1, all: run.all})}
      />
    );
  }
  const waits = sendable.some(
    ({closing}) => !closing || name !== screenOf(closing),
  );
  if (online && waits && name !== 'Drafts') return <Offer queue={sendable} />;
  if (troubled.length === 0) return null;

  const closing = troubled.find(one => one.closing)?.closing;
  return (
    <Strip
      icon="alert-circle"
      tone="bad"
      message={t('waiting.bar.troubled', {count: troubled.length})}
      action={{
        label: t('waiting.bar.see'),
        onPress: () =>
          closing ? closings.open(closing) : navigation.navigate('Drafts'),
      }}
    />
  );
}
