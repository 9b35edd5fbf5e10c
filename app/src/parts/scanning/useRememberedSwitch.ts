import {useEffect, useState} from 'react';
import {useDevices} from '../../devices/useDevices';

/** Off until first turned on, and undefined while it is being read. Storage failures are ignored, since losing the value costs only a tap. */
export function useRememberedSwitch(name: 'cameraOpen' | 'inspectByKeyboard') {
  const {storage} = useDevices();
  const [on, setOn] = useState<boolean>();
  const key = `scanning:1:${name}`;

  useEffect(() => {
    void storage
      .getItem(key)
      .catch(() => null)
      .then(stored => setOn(chosen => chosen ?? stored === 'true'));
  }, [storage, key]);

  const choose = (next: boolean) => {
    setOn(next);
    storage.setItem(key, String(next)).catch(() => {});
  };
  return [on, choose] as const;
}
