import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import type {PermissionState} from '../../devices/permissions';
import {useDevices} from '../../devices/useDevices';

/** Asks at once, and notices a permission given in the phone's settings. `state` is undefined until the first answer. */
export function useCameraPermission() {
  const {permissions} = useDevices();
  const [state, setState] = useState<PermissionState>();

  const ask = useCallback(() => {
    permissions.request('camera').then(setState, () => setState('denied'));
  }, [permissions]);

  useEffect(() => {
    ask();
    const returning = AppState.addEventListener('change', async appState => {
      if (appState !== 'active') return;
      if ((await permissions.check('camera')) === 'granted')
        setState('granted');
    });
    return () => returning.remove();
  }, [ask, permissions]);

  return {state, ask};
}
