import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Card} from './Card';
import {Skeleton} from './Skeleton';

export function ListSkeleton({rows = 5}: {rows?: number}) {
  const {t} = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3"
    >
      {Array.from({length: rows}, (_, row) => (
        <Card key={row} className="flex-row items-center gap-2.5">
          <Skeleton className="h-10 w-10 rounded-xl" />
          <View className="flex-1 gap-2">
            <Skeleton className="h-3.5 w-3/4" />
            <Skeleton className="h-3 w-1/3" />
          </View>
          <Skeleton className="h-5 w-12" />
        </Card>
      ))}
    </View>
  );
}
