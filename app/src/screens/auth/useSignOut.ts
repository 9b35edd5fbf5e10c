import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/useConfirm';
import {selectSession} from '../../features/session/selectors';
import {signOut} from '../../features/session/sessionActions';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

export function useSignOut() {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  // Only a sign-in with an address can list its companies.
  const byInviteOnly = useAppSelector(
    state => selectSession(state)?.companies.length === 0,
  );

  return async () => {
    const agreed = await confirm({
      title: t('auth.signOut.title'),
      message: t(
        byInviteOnly ? 'auth.signOut.needsInvite' : 'auth.signOut.message',
      ),
      confirmLabel: t('auth.signOut.action'),
      destructive: true,
    });
    if (agreed) await dispatch(signOut());
  };
}
