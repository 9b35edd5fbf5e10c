import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** Keeps the status bar's white signs readable on a screen that has no header. */
export function StatusBarGround() {
  return (
    <View className="bg-primary" style={{height: useSafeAreaInsets().top}} />
  );
}
