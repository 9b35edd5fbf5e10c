import type {StoredRecord} from '@stockslip/core/records/rules';
import {useState} from 'react';
import type {DefaultValues, FieldValues} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as uuid} from 'uuid';
import type {z} from 'zod';
import {useConfirm} from '../../components/feedback/useConfirm';
import {useAppForm} from '../../components/form/useAppForm';
import {asFailure} from '../../services/failure';

export type NamedRecord = StoredRecord & {name: string};

/** How one kind of record is saved. Both resolve once the change shows on this phone. */
export interface Saver<Fields, Saved> {
  create(fields: Fields & {id: string}): Promise<Saved>;
  update(
    id: string,
    changes: Partial<Fields> | {active: boolean},
  ): Promise<Saved>;
}

/** Creates a record. If an earlier try got through with other values, it changes that one. */
export async function createOnce<Fields, Saved>(
  saver: Saver<Fields, Saved>,
  id: string,
  fields: Fields,
  changes: Partial<Fields> = fields,
) {
  try {
    return await saver.create({...fields, id});
  } catch (error) {
    if (asFailure(error).code !== 'id_reused') throw error;
    return saver.update(id, changes);
  }
}

interface Options<Input extends FieldValues, Fields, Saved> {
  /** The record being changed. With none, the form creates one. */
  id?: string;
  schema: z.ZodType<Fields, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  saver: Saver<NoInfer<Fields>, Saved>;
  /** The records that one with these fields could be taken for. Saving beside one asks first. */
  namesakes?(fields: NoInfer<Fields>): NamedRecord[] | Promise<NamedRecord[]>;
  onSaved(record: Saved): unknown;
}

/** The form that creates a record or changes one. */
export function useRecordForm<
  Input extends FieldValues,
  Fields extends object,
  Saved extends {id: string},
>({
  id,
  schema,
  defaultValues,
  saver,
  namesakes,
  onSaved,
}: Options<Input, Fields, Saved>) {
  const {t} = useTranslation();
  const confirm = useConfirm();
  // A save that seemed to fail may have got through, so a new record keeps one id.
  const [newId] = useState(() => uuid());

  async function approve(fields: Fields, changes: Partial<Fields>) {
    const renamed = !id || 'name' in changes || 'phone' in changes;
    const found = (renamed && (await namesakes?.(fields))) || [];
    const others = found.filter(other => other.id !== (id ?? newId));
    const namesake = others.find(({active}) => active) ?? others[0];
    return (
      !namesake ||
      confirm({
        title: t('records.namesake.title', {name: namesake.name}),
        message: t(
          `records.namesake.${namesake.active ? 'active' : 'inactive'}`,
        ),
        confirmLabel: t('records.namesake.keepBoth'),
        cancelLabel: t('common.keepEditing'),
      })
    );
  }

  const save = (fields: Fields, changes: Partial<Fields>) =>
    id ? saver.update(id, changes) : createOnce(saver, newId, fields, changes);

  return useAppForm({
    schema,
    defaultValues,
    approve,
    onSubmit: (fields, changes) => save(fields, changes).then(onSaved),
  });
}
