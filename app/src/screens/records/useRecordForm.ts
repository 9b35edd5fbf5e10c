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

const changesFrom = <Fields extends object>(
  versions: (Fields | undefined)[],
  latest: Fields,
) =>
  Object.fromEntries(
    Object.entries(latest).filter(([field, value]) =>
      versions.some(
        version =>
          JSON.stringify(value) !==
          JSON.stringify(version?.[field as keyof Fields]),
      ),
    ),
  ) as Partial<Fields>;

/** Sends only what was changed here, so that a colleague's change to another field stands. */
export function useRecordForm<
  Input extends FieldValues,
  Fields extends object,
  Saved extends {id: string},
>({id, schema, defaultValues, saver, onSaved}: Options<Input, Fields, Saved>) {
  // A save that seemed to fail may have got through. So a new record keeps one
  // id, and the server may hold any version that was sent.
  const [{newId, versions}] = useState(() => ({
    newId: uuid(),
    versions: id ? [schema.safeParse(defaultValues).data] : [],
  }));

  async function save(fields: Fields) {
    const changes = changesFrom(versions, fields);
    versions.push(fields);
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
    onSubmit: fields => save(fields).then(onSaved),
  });
}
