import {useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import {v4 as uuid} from 'uuid';
import type {z} from 'zod';
import {useAppForm} from '../../components/form/useAppForm';
import {asFailure} from '../../services/failure';

/** How one kind of record is saved. Both resolve once the change shows on this phone. */
export interface Saver<Fields, Saved> {
  create(fields: Fields & {id: string}): Promise<Saved>;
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

/** The form that creates a record or changes one. */
export function useRecordForm<
  Input extends FieldValues,
  Fields extends object,
  Saved extends {id: string},
>({id, schema, defaultValues, saver, onSaved}: Options<Input, Fields, Saved>) {
  // A save that seemed to fail may have got through, so a new record keeps one id.
  const [newId] = useState(() => uuid());

  async function save(fields: Fields, changes: Partial<Fields>) {
    if (id) return saver.update(id, changes);
    try {
      return await saver.create({...fields, id: newId});
    } catch (error) {
      if (asFailure(error).code !== 'id_reused') throw error;
      return saver.update(newId, changes);
    }
  }

  return useAppForm({
    schema,
    defaultValues,
    onSubmit: (fields, changes) => save(fields, changes).then(onSaved),
  });
}
