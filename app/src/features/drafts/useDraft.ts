import {useAppSelector} from '../../store/hooks';
import {selectDraft} from './selectors';

export const useDraft = (id: string) =>
  useAppSelector(state => selectDraft(state, id));
