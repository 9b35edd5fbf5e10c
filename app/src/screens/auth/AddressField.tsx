import type {Control, FieldValues, Path} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../components/form/fields';

interface Props<Values extends FieldValues> {
  control: Control<Values>;
  name: Path<Values>;
  hint: string;
  onSubmitEditing: () => void;
}

/** Where a sign-in code is to be sent. */
export function AddressField<Values extends FieldValues>(props: Props<Values>) {
  const {t} = useTranslation();
  return (
    <FormTextField
      {...props}
      label={t('auth.address.label')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
    />
  );
}
