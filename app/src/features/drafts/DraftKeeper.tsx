import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch} from '../../store/hooks';
import {loadDrafts, retryFailedSaves} from './draftActions';

/** Reads the stored drafts, and tries failed saves again as the app is left or returned to. */
export function DraftKeeper() {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(loadDrafts());
    const watching = AppState.addEventListener('change', () =>
      dispatch(retryFailedSaves()),
    );
    return () => watching.remove();
  }, [dispatch]);

  return null;
}
