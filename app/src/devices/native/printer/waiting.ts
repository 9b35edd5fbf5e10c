import {Platform} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';

/** Android stops React Native's own timers when the app leaves the screen, even in mid-slip. Gives a way to cancel. */
export function after(ms: number, act: () => void) {
  if (Platform.OS === 'android') {
    const timer = BackgroundTimer.setTimeout(act, ms);
    return () => BackgroundTimer.clearTimeout(timer);
  }
  const timer = setTimeout(act, ms);
  return () => clearTimeout(timer);
}

/** Resolves after that long, or as soon as the signal is aborted. */
export function pause(ms: number, signal?: AbortSignal) {
  return new Promise<void>(resolve => {
    const finish = () => {
      cancel();
      signal?.removeEventListener('abort', finish);
      resolve();
    };
    const cancel = after(signal?.aborted ? 0 : ms, finish);
    signal?.addEventListener('abort', finish);
  });
}

/** Both Bluetooth libraries have calls that may never settle. */
export function within<T>(ms: number, work: Promise<T>) {
  return new Promise<T>((resolve, reject) => {
    const cancel = after(ms, () => reject(new Error(`No answer in ${ms} ms`)));
    work.then(resolve, reject).finally(cancel);
  });
}
