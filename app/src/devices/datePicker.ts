import type {ComponentType} from 'react';

/** Dates are calendar dates, as yyyy-MM-dd. */
export interface DatePickerProps {
  value: string;
  min?: string;
  max?: string;
  language: string;
  scheme: 'dark' | 'light';
  labels: {title: string; confirm: string; cancel: string};
  onPick(date: string): void;
  onDismiss(): void;
}

/** A dialog that is open while it is mounted. Unmount it on either callback. */
export type DatePicker = ComponentType<DatePickerProps>;
