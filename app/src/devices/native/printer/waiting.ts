import {Platform} from 'react-native';
import BackgroundTimer from 'react-native-background-timer';
import {plainTimer, waitingBy} from '../../printing/waiting';

// Android stops React Native's own timers when the app leaves the screen, even in mid-slip.
export const waiting = waitingBy((ms, act) => {
  if (Platform.OS !== 'android') return plainTimer(ms, act);
  const timer = BackgroundTimer.setTimeout(act, ms);
  return () => BackgroundTimer.clearTimeout(timer);
});

export const {pause, withTimeout} = waiting;
