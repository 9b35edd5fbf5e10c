import {vi} from 'vitest';

export const Platform = {OS: 'android', Version: 34};
export const Linking = {openSettings: vi.fn(async () => {})};
export const StyleSheet = {absoluteFill: {position: 'absolute', inset: 0}};

export const runOn = (OS, Version = 34) =>
  void Object.assign(Platform, {OS, Version});
