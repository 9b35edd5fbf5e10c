import {useTranslation} from 'react-i18next';
import {useFeedback} from '../../../components/feedback/context';
import type {GridStore} from './typing/state';

/** Gives the check, before the draft goes anywhere, that all that was typed is in it or has been let go. */
export function useAllIn(store: GridStore) {
  const {t} = useTranslation();
  const {toast, confirm} = useFeedback();
  const {get, set} = store;

  return async () => {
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
  };
}
