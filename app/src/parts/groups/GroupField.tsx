import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {FieldProps} from '../../components/inputs/Field';
import {PickerField} from '../../components/inputs/PickerField';
import {useProductGroups} from '../../sync/useProductGroups';
import {GroupPicker} from './GroupPicker';

interface Props extends FieldProps {
  value: string | null | undefined;
  onChange: (groupId: string | null) => void;
}

export function GroupField({value, onChange, ...field}: Props) {
  const {t} = useTranslation();
  const {labelOf} = useProductGroups();
  const [open, setOpen] = useState(false);
  return (
    <>
      <PickerField
        {...field}
        value={labelOf(value)}
        placeholder={t('groups.noGroup')}
        onPress={() => setOpen(true)}
      />
      <GroupPicker
        visible={open}
        value={value ?? null}
        others={[{value: null, label: t('groups.noGroup')}]}
        onPick={onChange}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
