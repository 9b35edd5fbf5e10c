import {Icon} from '../basics/Icon';
import {Text} from '../basics/Text';
import {Card} from '../cards/Card';
import type {Action} from './action';

/** One of a row of things that can be done with what a screen shows. */
export function ActionTile({label, icon, destructive, onPress}: Action) {
  return (
    <Card
      flush
      label={label}
      onPress={onPress}
      className="flex-1 items-center gap-1 px-1.5 py-3"
    >
      {icon && (
        <Icon name={icon} size={22} tone={destructive ? 'bad' : 'accent'} />
      )}
      <Text
        variant="small"
        tone={destructive ? 'bad' : 'ink'}
        className="text-center"
      >
        {label}
      </Text>
    </Card>
  );
}
