import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {IconButton} from '../../components/buttons/IconButton';
import {useAttempt} from '../../hooks/useAttempt';

export function CallButton({phone}: {phone: string | null}) {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const number = phone?.replace(/[^\d+]/g, '');
  if (!number) return null;

  return (
    <IconButton
      label={t('partners.call')}
      icon="call-outline"
      variant="raised"
      tone="accent"
      onPress={() => attempt(() => Linking.openURL(`tel:${number}`))}
    />
  );
}
