import {useTranslation} from 'react-i18next';
import {Button} from '../../components/buttons/Button';

export function SaveButton({form}: {form: {busy: boolean; submit(): void}}) {
  const {t} = useTranslation();
  return (
    <Button
      submits
      label={t('common.save')}
      busy={form.busy}
      onPress={form.submit}
    />
  );
}
