import type {ComponentProps, ReactNode} from 'react';
import {Sheet} from '../../components/overlays/Sheet';
import {SaveButton} from './SaveButton';

interface Props {
  title: string;
  form: ComponentProps<typeof SaveButton>['form'] & {unsaved: boolean};
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, which is open while it is mounted. */
export function FormSheet({form, ...sheet}: Props) {
  return (
    <Sheet
      {...sheet}
      visible
      unsaved={form.unsaved}
      footer={<SaveButton form={form} />}
    />
  );
}
