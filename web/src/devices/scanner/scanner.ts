import type {Scanner, ScanOutcome} from '@stockslip/app/src/devices/scanner';
import {CameraView} from './CameraView';
import {KeyReader} from './KeyReader';

const BEEPS: Record<ScanOutcome, {frequency: number; seconds: number}> = {
  accepted: {frequency: 1800, seconds: 0.06},
  refused: {frequency: 300, seconds: 0.3},
};

let speaker: AudioContext | undefined;

export const scanner: Scanner = {
  CameraView,
  KeyReader,
  // A beep, since computers and Safari cannot vibrate.
  feedback(outcome) {
    const {frequency, seconds} = BEEPS[outcome];
    speaker ??= new AudioContext();
    const tone = new OscillatorNode(speaker, {frequency});
    tone
      .connect(new GainNode(speaker, {gain: 0.1}))
      .connect(speaker.destination);
    tone.start();
    tone.stop(speaker.currentTime + seconds);
  },
};
