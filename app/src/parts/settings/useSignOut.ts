import {useTranslation} from 'react-i18next';
import {useConfirm} from '../../components/feedback/useConfirm';
import {selectSession} from '../../features/session/selectors';
import {signOut} from '../../features/session/sessionActions';
import {useAppDispatch, useAppSelector} from '../../store/hooks';

/** An owner who could not sign in again is offered `addAddress` instead, if it is given. */
export function useSignOut(addAddress?: () => void) {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const session = useAppSelector(selectSession);
  const byInviteOnly = session?.address === null;

  if (addAddress && session?.mustAddAddress) {
    return async () => {
      const agreed = await confirm({
        title: t('auth.signOut.lastOwnerTitle'),
        message: t('auth.signOut.lastOwner'),
        confirmLabel: t('auth.addAddress.action'),
      });
      if (agreed) addAddress();
    };
  }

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
