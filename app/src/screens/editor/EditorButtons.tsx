import {View} from 'react-native';
import {Button} from '../../components/Button';
import type {DraftCommands} from './useDraftCommands';

interface Props {
  commands: DraftCommands;
  busy: boolean;
}

export function EditorButtons({commands: {save, print, main}, busy}: Props) {
  return (
    <View className="flex-row flex-wrap gap-2.5">
      <Button {...save} variant="secondary" disabled={busy} className="grow" />
      <Button {...print} variant="secondary" disabled={busy} className="grow" />
      <Button
        label={main.label}
        onPress={main.onPress}
        busy={busy}
        className="grow-[20] basis-24"
      />
    </View>
  );
}
