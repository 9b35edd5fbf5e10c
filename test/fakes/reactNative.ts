import {vi} from 'vitest';

export const Platform = {OS: 'android', Version: 34};
export const Linking = {openSettings: vi.fn(async () => {})};
export const StyleSheet = {absoluteFill: {position: 'absolute', inset: 0}};

const stateListeners = new Set();
export const AppState = {
  currentState: 'active',
  addEventListener(_change, listener) {
    stateListeners.add(listener);
    return {remove: () => stateListeners.delete(listener)};
  },
};

export function moveAppTo(state) {
  AppState.currentState = state;
  stateListeners.forEach(listener => listener(state));
}

export const runOn = (OS, Version = 34) =>
  void Object.assign(Platform, {OS, Version});
