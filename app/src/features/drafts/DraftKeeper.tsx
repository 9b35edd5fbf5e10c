import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch} from '../../store/hooks';
import {loadDrafts, saveAllDrafts} from './draftActions';

/** Reads the stored drafts, and writes any that are unsaved as the app is left or returned to. */
export function DraftKeeper() {
  const dispatch = useAppDispatch();

  useEffect(() => {
    void dispatch(loadDrafts());
    const watching = AppState.addEventListener('change', () =>
      dispatch(saveAllDrafts()),
    );
    return () => watching.remove();
  }, [dispatch]);

  return null;
}
