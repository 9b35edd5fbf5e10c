import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Action} from '../../components/action';
import {IconButton} from '../../components/IconButton';
import {SyncProgress} from './SyncProgress';

interface Props {
  /** The search field. */
  children: ReactNode;
  create?: Action;
}

export function PickerToolbar({children, create}: Props) {
  return (
    <>
      <View className="flex-row items-center gap-2.5">
        <View className="flex-1">{children}</View>
        {create && <IconButton {...create} icon="add" variant="raised" />}
      </View>
      <SyncProgress />
    </>
  );
}
