import {useIsFocused} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {DropTarget} from '../../devices/files';
import {useDevices} from '../../devices/useDevices';

export type DropState = 'impossible' | 'ready' | 'hovering';

/** Takes a file that is dropped on the window, while the screen is in front and `wanted` holds. */
export function useFileDrop(
  take: DropTarget['onDrop'],
  wanted: boolean,
): DropState {
  const {watchDrops} = useDevices().files;
  const open = useIsFocused() && wanted;
  const [hovering, onHover] = useState(false);
  const onDrop = useEffectEvent(take);

  useEffect(
    () => (open ? watchDrops?.({onHover, onDrop}) : undefined),
    [open, watchDrops],
  );

  if (!open || !watchDrops) return 'impossible';
  return hovering ? 'hovering' : 'ready';
}
