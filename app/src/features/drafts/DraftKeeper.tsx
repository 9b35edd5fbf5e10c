import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';
import {loadDrafts, saveAllDrafts} from './draftActions';
import {followNames} from './names';
import {selectDraftsLoad} from './selectors';

/** Reads the stored drafts, keeps their names current, and writes any that are unsaved as the app is left or returned to. */
export function DraftKeeper() {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const load = useAppSelector(selectDraftsLoad);

  useEffect(() => {
    void dispatch(loadDrafts());
    const watching = AppState.addEventListener('change', () =>
      dispatch(saveAllDrafts()),
    );
    return () => watching.remove();
  }, [dispatch]);

  useEffect(
    () => dispatch(followNames(catalogue)),
    [dispatch, catalogue, load],
  );

  return null;
}
