// react-native-background-timer and expo-keep-awake, after their native modules.
export const power = {keptRunning: false, screenTags: new Set()};

export default {
  start: () => void (power.keptRunning = true),
  stop: () => void (power.keptRunning = false),
  setTimeout: (act, ms) => setTimeout(act, ms),
  clearTimeout: timer => clearTimeout(timer),
};

export const activateKeepAwakeAsync = async tag =>
  void power.screenTags.add(tag);
export const deactivateKeepAwake = async tag =>
  void power.screenTags.delete(tag);
