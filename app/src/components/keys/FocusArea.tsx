import {useContext, useEffect, useRef} from 'react';
import {View, type ViewProps} from 'react-native';
import type {Keys} from '../../devices/keys';
import {useDevices} from '../../devices/useDevices';
import {useWide} from '../../hooks/useLayout';
import {Presence} from '../overlays/presence';

interface Props extends ViewProps {
  /** The focus starts in its first field. */
  field?: boolean;
}

/** A view that takes the keyboard's focus whenever its screen or sheet comes to the front of a wide window. */
export function FocusArea({field, ...view}: Props) {
  const {keys} = useDevices();
  return keys ? (
    <Focusing {...view} keys={keys} field={field} />
  ) : (
    <View {...view} />
  );
}

function Focusing({keys, field, ...view}: Props & {keys: Keys}) {
  const area = useRef<View>(null);
  const wide = useWide();
  const due = useContext(Presence) === 'inFront' && wide;
  useEffect(() => {
    if (due && area.current) keys.focusWithin(area.current, {field});
  }, [due, field, keys]);
  return <View {...view} ref={area} tabIndex={-1} />;
}
