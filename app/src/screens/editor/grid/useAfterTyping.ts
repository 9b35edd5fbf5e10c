import {useTranslation} from 'react-i18next';
import type {Action} from '../../../components/buttons/action';
import {useFeedback} from '../../../components/feedback/context';
import {useEditorTools} from '../editorContext';
import {useGrid} from './typing/gridContext';

/** Gives the function that holds a command, such as Post, until all that was typed is in the draft or has been let go. */
export function useAfterTyping() {
  const {t} = useTranslation();
  const {toast, confirm} = useFeedback();
  const {busy} = useEditorTools();
  const {store, after} = useGrid();
  const {get, set} = store;

  async function isAllIn() {
    const {faults, leftOut, text} = get();
    const [fault] = faults;
    if (fault) set({cursor: {row: fault.row, column: fault.column}});
    if (fault || text.trim()) {
      const message = fault
        ? t('desk.grid.correctFirst', {text: fault.text})
        : t('desk.grid.addFirst', {text});
      store.focus();
      toast({message, tone: 'caution'});
      return false;
    }
    if (leftOut.length === 0) return true;
    const drop = await confirm({
      title: t('desk.grid.leftOut', {count: leftOut.length}),
      message: t('desk.grid.without.message'),
      confirmLabel: t('desk.grid.without.action'),
    });
    if (drop) set({leftOut: []});
    return drop;
  }

  return (command: Action): Action => ({
    ...command,
    onPress() {
      // Later keys wait for a post, so that none changes or repeats it.
      if (!busy) after(async () => (await isAllIn()) && command.onPress());
    },
  });
}
