import {impactAsync, notificationAsync} from 'expo-haptics';
import {expect, test, vi} from 'vitest';
import {render} from '../../../../test/support/render';
import {scanner} from './scanner';

vi.mock('react-native', () => import('../../../../test/fakes/reactNative'));
vi.mock(
  'react-native-camera-kit',
  () => import('../../../../test/fakes/cameraKit'),
);
vi.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {Heavy: 'heavy'},
  NotificationFeedbackType: {Error: 'error'},
  impactAsync: vi.fn().mockRejectedValue(new Error('No vibrator')),
  notificationAsync: vi.fn().mockResolvedValue(),
}));

const camera = (onRead = () => {}) =>
  render(scanner.CameraView, {onRead}).propsOf('camera');

test('the camera leans on no default that the library would lose', () => {
  expect(camera().lostDefaults).toEqual([]);
});

test('it reads often enough for a held code never to seem gone', () => {
  expect(camera().scanThrottleDelay).toBeLessThan(200);
});

test('it passes on codes, but not one that holds no text', () => {
  const onRead = vi.fn();
  const {onReadCode} = camera(onRead);
  for (const codeStringValue of ['036000291452', null, ''])
    onReadCode({nativeEvent: {codeStringValue}});
  expect(onRead.mock.calls).toEqual([['036000291452']]);
});

test('a refusal feels different, and a phone that cannot vibrate carries on', () => {
  scanner.feedback('accepted');
  scanner.feedback('refused');
  expect(impactAsync).toHaveBeenCalledExactlyOnceWith('heavy');
  expect(notificationAsync).toHaveBeenCalledExactlyOnceWith('error');
});
