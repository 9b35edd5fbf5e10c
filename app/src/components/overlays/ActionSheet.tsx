import type {ReactNode} from 'react';
import {View} from 'react-native';
import {IconTile} from '../basics/IconTile';
import {Text} from '../basics/Text';
import type {Action} from '../buttons/action';
import {Tap} from '../buttons/Tap';
import {Sheet} from './Sheet';

interface Props {
  visible: boolean;
  title: string;
  actions: Action[];
  onClose: () => void;
  /** Above the actions. */
  children?: ReactNode;
}

export function ActionSheet({actions, children, ...sheet}: Props) {
  return (
    <Sheet {...sheet}>
      {children}
      <View>
        {actions.map(({label, icon, destructive, onPress}) => (
          <Tap
            key={label}
            aria-label={label}
            className="flex-row items-center gap-3 py-2"
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          >
            {icon && (
              <IconTile icon={icon} tone={destructive ? 'bad' : 'accent'} />
            )}
            <Text
              variant="strong"
              tone={destructive ? 'bad' : 'ink'}
              className="flex-1"
            >
              {label}
            </Text>
          </Tap>
        ))}
      </View>
    </Sheet>
  );
}
