import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button} from '../../components/Button';
import {ButtonRow} from '../../components/ButtonRow';
import {Card} from '../../components/Card';
import {IconTile} from '../../components/IconTile';
import {Text} from '../../components/Text';
import {useDevices} from '../../devices/useDevices';

interface Props {
  /** The phone has no camera, so no setting would help. */
  missing: boolean;
  onRetry: () => void;
}

export function CameraRefused({missing, onRetry}: Props) {
  const {t} = useTranslation();
  const {permissions} = useDevices();
  const cause = missing ? 'missing' : 'denied';

  return (
    <Card className="gap-3">
      <View role="alert" className="flex-row gap-3">
        <IconTile icon="videocam-off-outline" tone="caution" />
        <View className="flex-1 pr-8">
          <Text variant="strong">{t(`scanning.${cause}.title`)}</Text>
          <Text variant="caption">{t(`scanning.${cause}.message`)}</Text>
        </View>
      </View>
      {!missing && (
        <ButtonRow>
          <Button
            label={t('common.retry')}
            variant="secondary"
            onPress={onRetry}
          />
          <Button
            label={t('scanning.openSettings')}
            onPress={() => permissions.openSettings()}
          />
        </ButtonRow>
      )}
    </Card>
  );
}
