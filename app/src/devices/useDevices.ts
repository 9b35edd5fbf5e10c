import {createContext, useContext} from 'react';
import type {Devices} from './devices';

export const DevicesContext = createContext<Devices | null>(null);

export function useDevices(): Devices {
  const devices = useContext(DevicesContext);
  if (!devices) {
    throw new Error('useDevices() needs a DevicesContext above it.');
  }
  return devices;
}
