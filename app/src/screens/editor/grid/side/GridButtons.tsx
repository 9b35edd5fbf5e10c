import {Button} from '../../../../components/buttons/Button';
import {ButtonRow} from '../../../../components/buttons/ButtonRow';
import {useKeys} from '../../../../components/keys/useKeys';
import {useEditorTools} from '../../editorContext';
import type {DraftCommands} from '../../useDraftCommands';
import {useGrid} from '../typing/gridContext';
import {useAfterTyping} from '../useAfterTyping';

interface Props {
  commands: DraftCommands;
  abreast?: boolean;
}

export function GridButtons({commands, abreast}: Props) {
  const {busy} = useEditorTools();
  const grid = useGrid();
  const afterTyping = useAfterTyping();
  const save = afterTyping(commands.save);
  const print = afterTyping(commands.print);
  const {label, onPress} = afterTyping(commands.main);
  const unlessTyping = (command: () => void) => () =>
    !grid.store.get().text && command();

  useKeys({
    'Ctrl+S': save.onPress,
    'Ctrl+P': print.onPress,
    'Ctrl+Z': unlessTyping(() => grid.undo()),
    'Ctrl+Delete': unlessTyping(() => grid.onLine('remove')),
    F2: () => grid.onLine('open'),
  });

  const main = (
    <Button label={label} chord="Ctrl+Enter" busy={busy} onPress={onPress} />
  );
  return (
    <>
      <ButtonRow>
        <Button {...save} variant="secondary" disabled={busy} />
        <Button {...print} variant="secondary" disabled={busy} />
        {abreast && main}
      </ButtonRow>
      {!abreast && main}
    </>
  );
}
