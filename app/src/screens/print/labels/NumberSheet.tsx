import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {Button} from '../../../components/buttons/Button';
import {FormDecimalField} from '../../../components/form/fields';
import {useAppForm} from '../../../components/form/useAppForm';
import {Sheet} from '../../../components/overlays/Sheet';

export interface AskedNumber {
  title: string;
  label: string;
  value: number;
  least: number;
  most: number;
  onChange: (value: number) => void;
}

/** For typing a number that is too far off for its stepper. */
export function NumberSheet({
  title,
  label,
  value,
  least,
  most,
  onChange,
  onClose,
}: AskedNumber & {onClose: () => void}) {
  const {t} = useTranslation();
  const form = useAppForm({
    schema: z.object({count: z.int().min(least).max(most)}),
    defaultValues: {count: value},
    onSubmit({count}) {
      onChange(count);
      onClose();
    },
  });
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={<Button submits label={t('common.done')} onPress={form.submit} />}
    >
      <FormDecimalField
        control={form.control}
        name="count"
        label={label}
        hint={t('labels.range', {least, most})}
        whole
        numeric
        autoFocus
      />
    </Sheet>
  );
}
