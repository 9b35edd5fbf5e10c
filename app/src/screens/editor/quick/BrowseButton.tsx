import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../components/buttons/Button';
import {IconButton} from '../../../components/buttons/IconButton';
import {QuickEntryContext} from './quickContext';

/** Opens quick entry, where the draft has it. */
export function BrowseButton({worded}: {worded?: boolean}) {
  'use memo';
  const {t} = useTranslation();
  const ways = useContext(QuickEntryContext);
  if (!ways) return null;

  const button = {
    label: t('quick.browse'),
    icon: 'grid-outline',
    onPress: () => ways.open('products'),
  } as const;
  return worded ? (
    <Button {...button} variant="ghost" chord="F3" className="-my-1" />
  ) : (
    <IconButton {...button} variant="raised" tone="accent" />
  );
}
