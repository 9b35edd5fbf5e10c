import {View} from 'react-native';
import type {Tone} from '../../theme/colors';
import type {IconName} from '../basics/Icon';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import type {Action} from '../buttons/action';
import {Button} from '../buttons/Button';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  /** The first is the main one. */
  actions?: (Action & {busy?: boolean})[];
}

export function EmptyState({icon, tone, title, message, actions = []}: Props) {
  return (
    <View className="w-full max-w-[440px] grow items-center justify-center gap-3 self-center px-6 py-3">
      <IconTile icon={icon} tone={tone} size="lg" />
      <Text
        role="heading"
        aria-level={2}
        variant="title"
        className="text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text tone="muted" className="text-center">
          {message}
        </Text>
      ) : null}
      <View className="mt-2 gap-3 self-stretch">
        {actions.map((action, index) => (
          <Button
            key={action.label}
            {...action}
            variant={index === 0 ? 'primary' : 'secondary'}
          />
        ))}
      </View>
    </View>
  );
}
