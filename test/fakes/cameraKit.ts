// react-native-camera-kit, after Camera.ios.tsx.
import {createElement} from 'react';

export const CameraType = {Back: 'back'};

const DEFAULTED = [
  'zoom',
  'maxZoom',
  'scanThrottleDelay',
  'faceDetectionThrottleMs',
  'iOsDeferredStart',
  'allowedBarcodeTypes',
  'resetFocusTimeout',
  'resetFocusWhenMotionDetected',
];

/** It assigns its defaults to frozen props, where they are lost. */
export const Camera = props =>
  createElement('camera', {
    ...props,
    lostDefaults: DEFAULTED.filter(name => props[name] === undefined),
  });
