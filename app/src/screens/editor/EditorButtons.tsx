import {useTextRoom} from '../../components/basics/useTextRoom';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {IconButton} from '../../components/buttons/IconButton';
import type {DraftCommands} from './useDraftCommands';

/** The least width, at the usual text size, in which three worded buttons fit in any language. */
const ROOM_FOR_THREE = 350;

interface Props {
  commands: DraftCommands;
  busy: boolean;
}

export function EditorButtons({commands: {save, print, main}, busy}: Props) {
  const worded = useTextRoom() >= ROOM_FOR_THREE;
  return (
    <ButtonRow>
      <Button {...save} variant="secondary" disabled={busy} />
      {worded ? (
        <Button {...print} variant="secondary" disabled={busy} />
      ) : (
        <IconButton
          {...print}
          icon="print-outline"
          variant="raised"
          disabled={busy}
        />
      )}
      <Button label={main.label} onPress={main.onPress} busy={busy} />
    </ButtonRow>
  );
}
