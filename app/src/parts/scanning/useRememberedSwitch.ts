import {useEffect, useState} from 'react';
import {useDevices} from '../../devices/useDevices';

/** Undefined while it is being read. Storage failures are ignored, since losing the value costs only a tap. */
export function useRememberedSwitch(
  name: 'cameraOpen' | 'inspectByKeyboard',
  atFirst = false,
) {
  const {storage} = useDevices();
  const [on, setOn] = useState<boolean>();
  const key = `scanning:1:${name}`;

  useEffect(() => {
    void storage
      .getItem(key)
      .catch(() => null)
      .then(stored =>
        setOn(chosen => chosen ?? (stored ? stored === 'true' : atFirst)),
      );
  }, [storage, key, atFirst]);

  const choose = (next: boolean) => {
    setOn(next);
    storage.setItem(key, String(next)).catch(() => {});
  };
  return [on, choose] as const;
}
