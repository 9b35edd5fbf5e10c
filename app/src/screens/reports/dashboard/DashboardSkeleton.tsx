import {View} from 'react-native';
import {Skeleton} from '../../../components/states/Skeleton';

const Pair = () => (
  <View className="flex-row gap-3">
    <Skeleton className="h-24 flex-1 rounded-card" />
    <Skeleton className="h-24 flex-1 rounded-card" />
  </View>
);

export const DashboardSkeleton = () => (
  <>
    <Pair />
    <Pair />
    <Skeleton className="h-[70px] rounded-card" />
    <Skeleton className="h-48 rounded-card" />
  </>
);
