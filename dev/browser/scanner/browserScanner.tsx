import type {
  CameraViewProps,
  Scanner,
} from '@stockslip/app/src/devices/scanner';
import {useEffect} from 'react';
import {lens} from './lens';

function CameraView({onRead}: CameraViewProps) {
  useEffect(() => lens.open(onRead), [onRead]);
  return null;
}

export const browserScanner: Scanner = {
  CameraView,
  feedback: lens.countFeedback,
};
