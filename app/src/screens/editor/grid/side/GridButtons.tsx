import {View} from 'react-native';
import type {Action} from '../../../../components/buttons/action';
import {Button} from '../../../../components/buttons/Button';
import {ButtonRow} from '../../../../components/buttons/ButtonRow';
import {useKeys} from '../../../../components/keys/useKeys';
import {useEditorTools} from '../../editorContext';
import type {DraftCommands} from '../../useDraftCommands';
import {useGrid} from '../typing/gridContext';
import {useAllIn} from '../useAllIn';

interface Props {
  commands: DraftCommands;
  abreast: boolean;
}

export function GridButtons({commands: {save, print, main}, abreast}: Props) {
  const {busy} = useEditorTools();
  const grid = useGrid();
  const {get} = grid.store;
  const isAllIn = useAllIn(grid.store);

  // Later keys wait for the post, so that none changes or repeats it.
  const press = (action: Action) => () => {
    if (!busy) grid.after(async () => (await isAllIn()) && action.onPress());
  };
  const unlessTyping = (command: () => void) => () => !get().text && command();
  const remove = unlessTyping(() => grid.onLine('remove'));

  useKeys({
    'Ctrl+S': press(save),
    'Ctrl+P': press(print),
    'Ctrl+Z': unlessTyping(() => grid.undo()),
    'Ctrl+Delete': remove,
    F2: () => grid.onLine('open'),
  });

  const lesser = (action: Action) => (
    <Button
      {...action}
      variant="secondary"
      disabled={busy}
      onPress={press(action)}
    />
  );
  return (
    <View
      className={
        abreast ? 'flex-row gap-2.5 px-3.5 pb-3.5' : 'gap-2.5 px-3.5 pb-3.5'
      }
    >
      <View className={abreast ? 'flex-1' : undefined}>
        <ButtonRow>
          {lesser(save)}
          {lesser(print)}
        </ButtonRow>
      </View>
      <Button
        label={main.label}
        chord="Ctrl+Enter"
        busy={busy}
        onPress={press(main)}
        className={abreast ? 'flex-1' : undefined}
      />
    </View>
  );
}
