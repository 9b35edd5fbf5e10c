import {zodResolver} from '@hookform/resolvers/zod';
import {problemOf} from '@stockslip/core/checks/problems';
import {useState} from 'react';
import {
  get,
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type {z} from 'zod';
import {useErrorText} from '../../hooks/useErrorText';
import {asFailure, type Failure} from '../../services/failure';
import {useToast} from '../feedback/useToast';

interface Options<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** A last question. On a no, the form stays as it is. */
  approve?: (values: Output, changes: Partial<Output>) => Promise<boolean>;
  /**
   * What it throws is shown: beside the fields that it names, or else in a toast.
   * An edit sends only `changes`, so that a colleague's change to another field stands.
   */
  onSubmit: (values: Output, changes: Partial<Output>) => unknown;
  /** Puts a failure beside a field, in this form's own words. */
  explain?: (failure: Failure) => Partial<Record<Path<Input>, string>> | void;
}

/** A save that seemed to fail may have got through, so a field that was once sent changed is always sent. */
function changeTracker(opened: FieldValues) {
  const changed = new Set<string>();
  return <Output>(entered: FieldValues, values: Output) => {
    for (const [field, value] of Object.entries(entered))
      if (JSON.stringify(value) !== JSON.stringify(opened[field]))
        changed.add(field);
    return Object.fromEntries(
      [...changed].map(field => [field, values[field as keyof Output]]),
    ) as Partial<Output>;
  };
}

export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  approve,
  onSubmit,
  explain,
}: Options<Input, Output>) {
  const toast = useToast();
  const errorText = useErrorText();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, {error: problemOf}),
    defaultValues,
  });
  const [changesIn] = useState(() => changeTracker(defaultValues));

  const showRefusal = (error: unknown) => {
    const failure = asFailure(error);
    const problems: Record<string, string | undefined> =
      explain?.(failure) ??
      (failure.code === 'duplicate'
        ? {[failure.field]: errorText(failure)}
        : (failure.fields ?? {}));
    const inForm = Object.entries(problems).filter(
      ([path]) => get(form.getValues(), path) !== undefined,
    );

    inForm.forEach(([path, message], index) =>
      form.setError(path as Path<Input>, {message}, {shouldFocus: index === 0}),
    );
    if (inForm.length === 0) toast({message: errorText(error), tone: 'bad'});
  };

  const save = form.handleSubmit(async values => {
    try {
      const changes = changesIn(form.getValues(), values);
      if (approve && !(await approve(values, changes))) return;
      await onSubmit(values, changes);
      form.reset(form.getValues(), {keepErrors: true});
    } catch (error) {
      showRefusal(error);
    }
  });

  const {isDirty, isSubmitting} = form.formState;
  return {
    ...form,
    submit: async () => {
      if (!isSubmitting) await save();
    },
    busy: isSubmitting,
    // Not while saving, so that `onSubmit` can leave the screen without a question.
    unsaved: isDirty && !isSubmitting,
  };
}
