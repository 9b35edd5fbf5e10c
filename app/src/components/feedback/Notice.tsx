import {View} from 'react-native';
import {classes, toneClasses} from '../../theme/classes';
import {Icon, type IconName} from '../basics/Icon';
import {Text} from '../basics/Text';
import type {Action} from '../buttons/action';
import {Tap} from '../buttons/Tap';

const icons = {
  good: 'checkmark-circle',
  bad: 'alert-circle',
  caution: 'warning',
  accent: 'information-circle',
} satisfies Record<string, IconName>;

const ONE_GLANCE = 60;

export interface NoticeProps {
  message: string;
  tone?: keyof typeof icons;
  action?: Action;
}

export function Notice({message, tone = 'accent', action}: NoticeProps) {
  return (
    <View
      role="alert"
      className="flex-row items-center gap-2.5 overflow-hidden rounded-control border border-line bg-raised pr-3.5"
    >
      <View className={classes('w-1 self-stretch', toneClasses[tone].fill)} />
      <Icon name={icons[tone]} tone={tone} />
      <Text
        variant={message.length > ONE_GLANCE ? 'body' : 'strong'}
        className="flex-1 py-3.5"
      >
        {message}
      </Text>
      {action && (
        <Tap onPress={action.onPress} className="max-w-[40%] justify-center">
          <Text weight="bold" tone="accent" className="text-right">
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}
