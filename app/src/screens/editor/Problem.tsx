import {useTranslation} from 'react-i18next';
import {Text} from '../../components/basics/Text';

interface Props {
  message: string | undefined;
  /** The field's name, where the message does not stand directly under it. */
  label?: string;
}

export function Problem({message, label}: Props) {
  const {t} = useTranslation();
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" weight="semibold" tone="bad">
      {label ? t('editor.labelled', {label, value: message}) : message}
    </Text>
  );
}
