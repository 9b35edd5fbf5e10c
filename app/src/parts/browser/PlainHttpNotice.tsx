import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {plainHttpNoted} from '../../features/preferences/preferencesSlice';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {useBrowserStatus} from './useBrowserStatus';

/** Says what HTTPS would add. With `once`, only until the user has closed it. */
export function PlainHttpNotice({once = false}: {once?: boolean}) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const isPlain = useBrowserStatus()?.storage === 'plainHttp';
  const isKnown = useAppSelector(state => state.preferences.knowsPlainHttp);
  if (!isPlain || (once && isKnown)) return null;

  const close = {
    label: t('common.close'),
    onPress: () => dispatch(plainHttpNoted()),
  };
  return (
    <Notice
      message={t('browser.plainHttp')}
      action={once ? close : undefined}
    />
  );
}
