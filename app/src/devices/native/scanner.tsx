import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import {StyleSheet} from 'react-native';
import {Camera, CameraType, type CodeFormat} from 'react-native-camera-kit';
import type {ReaderProps, Scanner} from '../scanner';
import {KeyReader} from './KeyReader';

// Android and iOS have different names for some of these.
const FORMATS: CodeFormat[] = [
  'ean-13',
  'ean-8',
  'upc-a',
  'upc-e',
  'itf',
  'interleaved-2of5',
  'itf-14',
  'code-128',
  'code-39',
  'code-93',
  'codabar',
  'qr',
  'data-matrix',
];

/** The default, 2 s, also drops a different code shown in that time. */
const MS_BETWEEN_READS = 100;

// The library writes these defaults into its props, which React freezes in debug builds.
const LIBRARY_DEFAULTS = {
  zoom: -1,
  maxZoom: -1,
  faceDetectionThrottleMs: -1,
  iOsDeferredStart: true,
  resetFocusTimeout: 0,
  resetFocusWhenMotionDetected: true,
};

function CameraView({onRead}: ReaderProps) {
  return (
    <Camera
      {...LIBRARY_DEFAULTS}
      style={StyleSheet.absoluteFill}
      cameraType={CameraType.Back}
      resizeMode="cover"
      scanBarcode
      allowedBarcodeTypes={FORMATS}
      scanThrottleDelay={MS_BETWEEN_READS}
      onReadCode={({nativeEvent: {codeStringValue}}) => {
        if (codeStringValue) onRead(codeStringValue);
      }}
    />
  );
}

export const scanner: Scanner = {
  CameraView,
  KeyReader,
  feedback(outcome) {
    const buzz =
      outcome === 'accepted'
        ? impactAsync(ImpactFeedbackStyle.Heavy)
        : notificationAsync(NotificationFeedbackType.Error);
    // Not every device can vibrate, and the screen says the same.
    buzz.catch(() => {});
  },
};
