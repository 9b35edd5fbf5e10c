import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Card} from '../../components/cards/Card';
import type {CameraFailure} from '../../devices/scanner';
import {useDevices} from '../../devices/useDevices';

interface Props {
  /** `denied` is a phone's refusal, which its settings can lift. */
  cause: CameraFailure | 'denied';
  onRetry: () => void;
}

export function CameraRefused({cause, onRetry}: Props) {
  const {t} = useTranslation();
  const {permissions} = useDevices();
  const curable = cause !== 'missing' && cause !== 'insecure';

  return (
    <Card className="gap-3">
      <View role="alert" className="flex-row gap-3">
        <IconTile icon="videocam-off-outline" tone="caution" />
        <View className="flex-1 pr-8">
          <Text variant="strong">{t(`scanning.${cause}.title`)}</Text>
          <Text variant="caption">{t(`scanning.${cause}.message`)}</Text>
        </View>
      </View>
      {curable && (
        <ButtonRow>
          <Button
            label={t('common.retry')}
            variant="secondary"
            onPress={onRetry}
          />
          {cause === 'denied' && (
            <Button
              label={t('scanning.openSettings')}
              onPress={() => permissions.openSettings?.()}
            />
          )}
        </ButtonRow>
      )}
    </Card>
  );
}
