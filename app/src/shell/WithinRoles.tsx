import {Fragment, useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../components/feedback/useToast';
import {useAppSelector} from '../store/hooks';

/** Starts its screens afresh when a role is taken away, since any of them may hold what only that role could see. */
export function WithinRoles({children}: {children: ReactNode}) {
  const {t} = useTranslation();
  const toast = useToast();
  const narrowings = useAppSelector(state => state.session.narrowings);
  const told = useRef(narrowings);

  useEffect(() => {
    if (told.current === narrowings) return;
    told.current = narrowings;
    toast({tone: 'caution', message: t('staff.yourRolesChanged')});
  }, [narrowings, t, toast]);

  return <Fragment key={narrowings}>{children}</Fragment>;
}
