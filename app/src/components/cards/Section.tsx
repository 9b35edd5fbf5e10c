import type {ReactNode} from 'react';
import {View} from 'react-native';
import {Text} from '../basics/Text';
import type {Action} from '../buttons/action';
import {Tap} from '../buttons/Tap';

interface Props {
  title: string;
  action?: Action;
  children?: ReactNode;
}

export function Section({title, action, children}: Props) {
  return (
    <View className="mt-1 gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Text role="heading" aria-level={2} variant="label" className="shrink">
          {title}
        </Text>
        {action && (
          <Tap
            onPress={action.onPress}
            className="-my-2.5 items-end justify-center"
          >
            <Text variant="caption" weight="semibold" tone="accent">
              {action.label}
            </Text>
          </Tap>
        )}
      </View>
      {children}
    </View>
  );
}
