import type {DefaultValues, FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useRecordForm, type Saver} from '../records/useRecordForm';

export interface EditSheetProps<Fields, Item> {
  /** With none, the sheet creates one. */
  record?: Item;
  saver: Saver<Fields, Item>;
  onClose: () => void;
}

/** The form of a short list's sheet, which closes once it is saved. */
export const useSheetForm = <
  Input extends FieldValues,
  Fields extends object,
  Item extends {id: string},
>(
  {record, saver, onClose}: EditSheetProps<NoInfer<Fields>, Item>,
  schema: z.ZodType<Fields, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) =>
  useRecordForm({
    id: record?.id,
    schema,
    defaultValues,
    saver,
    onSaved: onClose,
  });
