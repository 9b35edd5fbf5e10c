import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Pulse} from '../states/Skeleton';

const BARS = ['flex-1', 'flex-[3]', 'flex-1', 'flex-1'];

export function TableSkeleton() {
  const {t} = useTranslation();
  return (
    <Pulse>
      <View accessible role="progressbar" aria-label={t('common.loading')}>
        {Array.from({length: 8}, (_, row) => (
          <View key={row} className="h-[50px] flex-row items-center gap-8 px-4">
            {BARS.map((share, bar) => (
              <View
                key={bar}
                className={`h-3.5 rounded-lg bg-muted/20 ${share}`}
              />
            ))}
          </View>
        ))}
      </View>
    </Pulse>
  );
}
