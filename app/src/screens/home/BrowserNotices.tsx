import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {selectHasWaiting} from '../../features/waiting/selectors';
import {useAppNavigation} from '../../navigation/types';
import {EvictionNotice} from '../../parts/browser/EvictionNotice';
import {PlainHttpNotice} from '../../parts/browser/PlainHttpNotice';
import {useBrowserStatus} from '../../parts/browser/useBrowserStatus';
import {useAppSelector} from '../../store/hooks';
import {UpdateNotice} from './UpdateNotice';

/** What Home has to say only in a browser. */
export function BrowserNotices() {
  const {t} = useTranslation();
  const {navigate} = useAppNavigation();
  const isInvited = Boolean(useBrowserStatus()?.inviteCode);
  const hasWaiting = useAppSelector(selectHasWaiting);

  return (
    <>
      {isInvited && (
        <Notice
          message={t('browser.invited')}
          action={{
            label: t('auth.invite.join'),
            onPress: () => navigate('JoinCompany'),
          }}
        />
      )}
      <UpdateNotice />
      <PlainHttpNotice once />
      {hasWaiting && <EvictionNotice />}
    </>
  );
}
