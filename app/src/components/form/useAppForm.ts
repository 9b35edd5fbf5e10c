import {zodResolver} from '@hookform/resolvers/zod';
import {problemOf} from '@stockslip/core/api/errors';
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
import {useToast} from '../useToast';

interface Options<Input extends FieldValues, Output> {
  schema: z.ZodType<Output, Input>;
  defaultValues: NoInfer<DefaultValues<Input>>;
  /** What it throws is shown: beside the fields that it names, or else in a toast. */
  onSubmit: (values: Output) => unknown;
  /** Puts a failure beside a field, in this form's own words. */
  explain?: (failure: Failure) => Partial<Record<Path<Input>, string>> | void;
}

export function useAppForm<Input extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
  explain,
}: Options<Input, Output>) {
  const toast = useToast();
  const errorText = useErrorText();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema, {error: problemOf}),
    defaultValues,
  });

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
      await onSubmit(values);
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
