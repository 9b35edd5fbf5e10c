import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {ProgressBar} from '../../components/basics/ProgressBar';
import {Text} from '../../components/basics/Text';
import {useFormat} from '../../hooks/useFormat';
import {useSyncStatus} from '../../sync/useSync';

/** Shows only while a large catalogue is coming onto the phone. */
export function SyncProgress() {
  const {t} = useTranslation();
  const format = useFormat();
  const {progress} = useSyncStatus();
  if (progress === null) return null;

  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-3">
        <Text variant="caption" className="flex-1">
          {t('lists.pulling')}
        </Text>
        <Text variant="caption">{format.percent(progress.toFixed(2))}</Text>
      </View>
      <ProgressBar label={t('lists.pulling')} value={progress} />
    </View>
  );
}
