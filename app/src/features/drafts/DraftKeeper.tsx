import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDevices} from '../../devices/useDevices';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useCatalogue} from '../../sync/useCatalogue';
import {loadDrafts, saveAllDrafts} from './draftActions';
import {followNames} from './names';
import {selectDraftsLoad} from './selectors';
import {usePostedElsewhere} from './usePostedElsewhere';

/** Reads the stored drafts, keeps them current, and writes any that are unsaved as the app is left or returned to. */
export function DraftKeeper() {
  const dispatch = useAppDispatch();
  const catalogue = useCatalogue();
  const load = useAppSelector(selectDraftsLoad);
  const {browser} = useDevices();
  usePostedElsewhere();

  useEffect(() => void browser?.askForLastingStorage(), [browser]);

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
