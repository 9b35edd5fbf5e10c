import {useEffect, useState} from 'react';
import {useDevices} from '../../devices/useDevices';

const KEY = 'scanning:1:cameraOpen';

// At worst the user taps the camera's button once more.
const ignore = () => {};

/** Whether the camera is open, as the user last left it on any screen. */
export function useCameraLeftOpen() {
  const {storage} = useDevices();
  const [open, setOpen] = useState<boolean>();

  useEffect(() => {
    storage
      .getItem(KEY)
      .then(stored => setOpen(chosen => chosen ?? stored === 'true'), ignore);
  }, [storage]);

  const choose = (next: boolean) => {
    setOpen(next);
    storage.setItem(KEY, String(next)).catch(ignore);
  };
  return [open ?? false, choose] as const;
}
