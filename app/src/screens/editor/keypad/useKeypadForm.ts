import {useCallback, useRef, useState} from 'react';
import type {DefaultValues, Path, PathValue} from 'react-hook-form';
import type {z} from 'zod';
import {useAppForm} from '../../../components/form/useAppForm';
import {useTypedFigures} from '../../../components/inputs/useTypedFigures';
import {useProblemText} from '../../../hooks/useErrorText';
import {afterKey, type Key} from './keys';

export interface KeypadField {
  label: string;
  value: string;
  active: boolean;
  error?: string;
  onFocus(): void;
  onChangeText(text: string): void;
  onSubmitEditing(): void;
}

interface Options<Texts, Figures> {
  schema: z.ZodType<Figures, Texts>;
  /** Written with a point, whatever the user's decimal sign. */
  defaultValues: NoInfer<Texts>;
  first: NoInfer<Path<Texts>>;
  /** Every field is an amount of two decimals. */
  money?: boolean;
  onSubmit(figures: Figures): void;
}

/** A form of figures that share one keypad. The first key in a field replaces what it held. */
export function useKeypadForm<Texts extends Record<string, string>, Figures>({
  schema,
  defaultValues,
  first,
  money,
  onSubmit,
}: Options<Texts, Figures>) {
  const inputFor = useTypedFigures(money);
  const problemText = useProblemText();
  const form = useAppForm({
    schema,
    defaultValues: defaultValues as DefaultValues<Texts>,
    onSubmit,
  });
  const {getValues, setValue} = form;
  const {isSubmitted} = form.formState;
  const texts = form.watch();
  const [active, setActive] = useState(first);
  const replacing = useRef(true);
  const [typedIn, setTypedIn] = useState<Record<string, boolean>>({});

  const set = useCallback(
    (name: Path<Texts>, text: string, byUser = false) => {
      replacing.current = !byUser;
      setTypedIn(was => ({...was, [name]: byUser}));
      setValue(name, text as PathValue<Texts, Path<Texts>>, {
        shouldDirty: true,
        shouldValidate: isSubmitted,
      });
    },
    [setValue, isSubmitted],
  );

  const onKey = useCallback(
    (key: Key) => {
      const text: string = replacing.current ? '' : getValues(active);
      set(active, afterKey(text, key), true);
    },
    [active, getValues, set],
  );

  const field = (
    name: Path<Texts>,
    label: string,
    shown: string = texts[name] ?? '',
  ): KeypadField => ({
    label,
    active: name === active,
    ...inputFor(name, {
      value: shown,
      inMoney: money || name === 'price',
      keyed: name === active && !replacing.current,
      error: problemText(
        form.getFieldState(name, form.formState).error?.message,
      ),
      onChange(figure, text) {
        // The keypad may go on from a decimal sign that a keyboard typed.
        set(name, /^\d+[.,]$/.test(text) ? `${figure}.` : figure, true);
      },
    }),
    onFocus() {
      if (name !== active) replacing.current = true;
      setActive(name);
    },
    onSubmitEditing: form.submit,
  });

  return {
    field,
    set,
    onKey,
    submit: form.submit,
    unsaved: form.unsaved,
    texts,
    /** The fields whose text is the user's own, even if it is what they held. */
    typedIn,
  };
}
