import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from '../cards/Card';
import {Pulse} from './Skeleton';

export function ListSkeleton({rows = 5}: {rows?: number}) {
  const {t} = useTranslation();
  return (
    <Pulse>
      <View
        accessible
        role="progressbar"
        aria-label={t('common.loading')}
        className="gap-3"
      >
        {Array.from({length: rows}, (_, row) => (
          <Card key={row} className="flex-row items-center gap-2.5">
            <View className="h-10 w-10 rounded-xl bg-muted/20" />
            <View className="flex-1 gap-2">
              <View className="h-3.5 w-3/4 rounded-lg bg-muted/20" />
              <View className="h-3 w-1/3 rounded-lg bg-muted/20" />
            </View>
            <View className="h-5 w-12 rounded-lg bg-muted/20" />
          </Card>
        ))}
      </View>
    </Pulse>
  );
}
