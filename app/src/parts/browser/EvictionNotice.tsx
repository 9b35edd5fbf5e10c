import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Notice} from '../../components/feedback/Notice';
import {selectHasUnposted} from '../../features/waiting/selectors';
import {useAppSelector} from '../../store/hooks';
import {useBrowserStatus} from './useBrowserStatus';

/** Shown while there are drafts or closings that the browser has not promised to keep. */
export function EvictionNotice({className}: {className?: string}) {
  const {t} = useTranslation();
  const storage = useBrowserStatus()?.storage ?? 'lasting';
  const hasUnposted = useAppSelector(selectHasUnposted);
  if (storage === 'lasting' || !hasUnposted) return null;
  return (
    <View className={className}>
      <Notice tone="caution" message={t(`browser.drafts.${storage}`)} />
    </View>
  );
}
