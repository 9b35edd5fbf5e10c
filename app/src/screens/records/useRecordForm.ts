import {useRef} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import type {z} from 'zod';
import {useAppForm} from '../../components/form/useAppForm';

/** How one kind of record is saved. Both resolve once the change shows on this phone. */
export interface Saver<Fields, Saved> {
  create(fields: Fields): Promise<Saved>;
  update(
    id: string,
    changes: Partial<Fields> | {active: boolean},
  ): Promise<Saved>;
}

interface Options<Input extends FieldValues, Fields, Saved> {
  /** The record being changed. With none, the form creates one. */
  id?: string;
  schema: z.ZodType<Fields, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  saver: Saver<NoInfer<Fields>, Saved>;
  onSaved(record: Saved): unknown;
}

const changesBetween = <Fields extends object>(
  before: Fields | undefined,
  after: Fields,
) =>
  Object.fromEntries(
    Object.entries(after).filter(
      ([field, value]) =>
        JSON.stringify(value) !==
        JSON.stringify(before?.[field as keyof Fields]),
    ),
  ) as Partial<Fields>;

/** Sends only what was changed here, so that a colleague's change to another field stands. */
export function useRecordForm<
  Input extends FieldValues,
  Fields extends object,
  Saved extends {id: string},
>({id, schema, defaultValues, saver, onSaved}: Options<Input, Fields, Saved>) {
  const opened = useRef(defaultValues);
  // Should `onSaved` fail, saving again must not create the record twice.
  const sent = useRef<{id: string; fields: Fields}>(undefined);

  return useAppForm({
    schema,
    defaultValues,
    async onSubmit(fields) {
      const recordId = sent.current?.id ?? id;
      const before =
        sent.current?.fields ?? schema.safeParse(opened.current).data;
      const record = await (recordId
        ? saver.update(recordId, changesBetween(before, fields))
        : saver.create(fields));
      sent.current = {id: record.id, fields};
      await onSaved(record);
    },
  });
}
