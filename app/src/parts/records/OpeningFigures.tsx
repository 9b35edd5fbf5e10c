import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';
import {useFormat} from '../../hooks/useFormat';
import {useSession} from '../../hooks/useSession';

interface Props {
  hint: string;
  children: ReactNode;
}

/** Fields for opening figures, or, while a period is closed, why there are none. */
export function OpeningFigures({hint, children}: Props) {
  const {t} = useTranslation();
  const format = useFormat();
  const {closedThrough} = useSession().company;
  return (
    <>
      {!closedThrough && children}
      <Text variant="caption">
        {closedThrough
          ? t('lists.openingsLocked', {date: format.date(closedThrough)})
          : hint}
      </Text>
    </>
  );
}
