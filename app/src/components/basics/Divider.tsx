import {View} from 'react-native';
import {classes} from '../../theme/classes';

export function Divider({className}: {className?: string}) {
  return <View className={classes('h-px bg-line', className)} />;
}
