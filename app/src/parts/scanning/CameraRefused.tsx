import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile} from '../../components/basics/IconTile';
import {Text} from '../../components/basics/Text';
import {Button} from '../../components/buttons/Button';
import {ButtonRow} from '../../components/buttons/ButtonRow';
import {Card} from '../../components/cards/Card';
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
