import {useSession} from '../../hooks/useSession';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectLetterhead} from './letterhead';
import {
  letterheadChanged,
  printSettingsChanged,
  type Letterhead,
  type PrintSettings,
} from './printSettingsReducer';

export function usePrintSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(state => state.printSettings);
  const change = (changes: Partial<PrintSettings>) =>
    void dispatch(printSettingsChanged(changes));
  return [settings, change] as const;
}

/** The header and footer that this phone prints for the user's company. */
export function useLetterhead() {
  const dispatch = useAppDispatch();
  const companyId = useSession().company.id;
  const letterhead = useAppSelector(state =>
    selectLetterhead(state, companyId),
  );
  const change = (changes: Partial<Letterhead>) =>
    void dispatch(letterheadChanged({companyId, ...letterhead, ...changes}));
  return [letterhead, change] as const;
}
