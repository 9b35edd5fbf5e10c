import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/choices/Chip';
import {useEditor} from '../editorContext';
import {DamagedSheet} from './DamagedSheet';

/** On a sales return that has goods. */
export function DamagedChip() {
  'use memo';
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const goods = useEditor().draft.lines.filter(line => !line.service);
  if (goods.length === 0) return null;
  const marked = goods.some(line => line.damaged);

  return (
    <>
      <Chip
        label={t(marked ? 'losses.reasons.damaged' : 'losses.damaged.chip')}
        icon={marked ? 'checkmark' : undefined}
        selected={marked}
        onPress={() => setOpen(true)}
      />
      {open && <DamagedSheet goods={goods} onClose={() => setOpen(false)} />}
    </>
  );
}
