import {Fragment, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../components/feedback/useToast';
import {useAppSelector} from '../store/hooks';

/** Starts its screens afresh when a role is taken away, since any of them may hold what only that role could see. */
export function WithinRoles({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const toast = useToast();
  const roleLosses = useAppSelector(state => state.session.roleLosses);
  const told = useRef(roleLosses);

  useEffect(() => {
    if (told.current === roleLosses) return;
    told.current = roleLosses;
    toast({tone: 'caution', message: t('staff.yourRolesChanged')});
  }, [roleLosses, t, toast]);

  return <Fragment key={roleLosses}>{children}</Fragment>;
}
