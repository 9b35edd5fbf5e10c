import {useWindowDimensions, View} from 'react-native';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import type {DraftCommands} from './useDraftCommands';

/** The least width, at the usual text size, in which three worded buttons fit in any language. */
const WIDE = 350;

interface Props {
  commands: DraftCommands;
  busy: boolean;
}

export function EditorButtons({commands: {save, print, main}, busy}: Props) {
  const {width, fontScale} = useWindowDimensions();
  return (
    <View className="flex-row flex-wrap items-center gap-2.5">
      <Button {...save} variant="secondary" disabled={busy} className="grow" />
      {width / fontScale >= WIDE ? (
        <Button
          {...print}
          variant="secondary"
          disabled={busy}
          className="grow"
        />
      ) : (
        <IconButton
          {...print}
          icon="print-outline"
          variant="raised"
          disabled={busy}
        />
      )}
      <Button
        label={main.label}
        onPress={main.onPress}
        busy={busy}
        className="grow-[20] basis-24"
      />
    </View>
  );
}
