import {areNamesakes} from '@stockslip/core/records/namesakes';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {
  useRecordForm,
  type NamedRecord,
  type Saver,
} from '../../parts/records/useRecordForm';

export interface EditSheetProps<Fields, Item> {
  /** With none, the sheet creates one. */
  record?: Item;
  /** The whole list. */
  records: Item[];
  saver: Saver<Fields, Item>;
  onClose: () => void;
}

/** The form of a short list's sheet, which closes once it is saved. */
export const useSheetForm = <
  Input extends FieldValues,
  Fields extends {name: string},
  Item extends NamedRecord,
>(
  {record, records, saver, onClose}: EditSheetProps<NoInfer<Fields>, Item>,
  schema: z.ZodType<Fields, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
) =>
  useRecordForm({
    id: record?.id,
    schema,
    defaultValues,
    saver,
    namesakes: fields => records.filter(other => areNamesakes(fields, other)),
    onSaved: onClose,
  });
