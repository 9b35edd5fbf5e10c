import type {ReaderProps, Scanner} from '@stockslip/app/src/devices/scanner';
import {KeyReader} from '@stockslip/web/src/devices/scanner/KeyReader';
import {useEffect} from 'react';
import {lens} from './lens';

function CameraView({onRead}: ReaderProps) {
  useEffect(() => lens.open(onRead), [onRead]);
  return null;
}

export const browserScanner: Scanner = {
  CameraView,
  KeyReader,
  feedback: lens.countFeedback,
};
