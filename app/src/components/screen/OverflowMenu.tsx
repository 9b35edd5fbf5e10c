import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tone} from '../../theme/colors';
import type {Action} from '../buttons/action';
import {IconButton} from '../buttons/IconButton';
import {ActionSheet} from '../overlays/ActionSheet';

interface Props {
  title: string;
  actions: Action[];
  tone: Tone;
}

export function OverflowMenu({title, actions, tone}: Props) {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        label={t('common.moreActions')}
        icon="ellipsis-vertical"
        tone={tone}
        size={20}
        onPress={() => setOpen(true)}
      />
      <ActionSheet
        visible={open}
        title={title}
        actions={actions}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
