import type {ComponentType} from 'react';

export interface CameraViewProps {
  /** Called several times a second for as long as a code is in view. */
  onRead(code: string): void;
}

export type ScanOutcome = 'accepted' | 'refused';

export interface Scanner {
  /** Fills its parent. Mount it only once the `camera` permission is granted. */
  CameraView: ComponentType<CameraViewProps>;
  /** Tells how a scan went to someone who is looking at the goods, not the screen. */
  feedback(outcome: ScanOutcome): void;
}
